import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function RecorderHint({ recorder }: { recorder: VoiceRecorderControls }) {
  useAnnouncement('Hold to record, or choose Start.');
  return (
    <View className="flex-row items-center pr-11">
      <Touchable
        aria-label="Close hint"
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3"
        onPress={recorder.cancel}
      >
        <Icon icon={X} tone="muted" size={18} />
        <Text
          variant="note"
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
          className="flex-1 text-right"
        >
          Hold to record, or
        </Text>
      </Touchable>
      <Button
        label="Start"
        aria-label="Start recording hands-free"
        variant="plain"
        size="small"
        className="pl-1.5 pr-3"
        onPress={recorder.startHandsFree}
      />
    </View>
  );
}
