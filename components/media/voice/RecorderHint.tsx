import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function RecorderHint({ recorder }: { recorder: VoiceRecorderControls }) {
  useAnnouncement('Hold to record, or choose Start to record hands-free.');
  return (
    <View className="flex-row items-center gap-1 pr-12">
      <IconButton icon={X} label="Close hint" tone="muted" onPress={recorder.cancel} />
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        numberOfLines={2}
        className="flex-1"
      >
        Hold to record, or
      </Text>
      <Button
        label="Start"
        aria-label="Start recording hands-free"
        variant="soft"
        size="small"
        onPress={recorder.startHandsFree}
      />
    </View>
  );
}
