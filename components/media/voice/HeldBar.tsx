import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useObservable } from '@/hooks/useObservable';
import { RecordingTime } from './RecordingTime';

export function HeldBar({ meter }: Pick<VoiceRecorderControls, 'meter'>) {
  const { seconds } = useObservable(meter);
  return (
    <View className="flex-row items-center gap-1 pl-3 pr-12">
      <RecordingTime seconds={seconds} />
      <View className="flex-1 items-center">
        <View className="flex-row items-center">
          <Icon icon={ChevronLeft} size={16} />
          <Text variant="label" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            Slide to cancel
          </Text>
        </View>
        <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          or up to lock
        </Text>
      </View>
    </View>
  );
}
