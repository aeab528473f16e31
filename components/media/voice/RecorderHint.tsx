import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const HINT = 'Hold to record, or tap Start';

export function RecorderHint({ recorder }: { recorder: VoiceRecorderControls }) {
  useAnnouncement(HINT);
  return (
    <View className="flex-row items-center pr-11">
      <Touchable
        aria-label={`${HINT}. Close hint`}
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3 pr-1"
        onPress={recorder.cancel}
      >
        <Icon icon={X} tone="muted" size={18} />
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
          className="flex-1 text-left"
        >
          {HINT}
        </Text>
      </Touchable>
      <Button
        label="Start"
        aria-label="Start recording hands-free"
        variant="plain"
        size="small"
        onPress={recorder.startHandsFree}
      />
    </View>
  );
}
