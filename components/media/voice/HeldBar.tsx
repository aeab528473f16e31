import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useObservable } from '@/hooks/useObservable';
import { RecordingTime } from './RecordingTime';

export function HeldBar({ meter }: Pick<VoiceRecorderControls, 'meter'>) {
  const { seconds } = useObservable(meter);
  return (
    <View className="flex-row items-center gap-2 pl-3 pr-14">
      <RecordingTime seconds={seconds} />
      <View className="flex-1 flex-row items-center justify-center">
        <Icon icon={ChevronLeft} tone="muted" size={18} />
        <Text variant="note" tone="muted" maxFontSizeMultiplier={1.4} className="shrink">
          Slide to cancel
        </Text>
      </View>
    </View>
  );
}
