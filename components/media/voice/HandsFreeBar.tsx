import { range } from 'es-toolkit/math/range';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { MAX_VOICE_SEC } from '@/domain/media/limits';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';
import { useObservable } from '@/hooks/useObservable';
import { RecordingTime } from './RecordingTime';
import { BARS, Waveform } from './Waveform';

export function HandsFreeBar({ recorder }: { recorder: VoiceRecorderControls }) {
  const { seconds, levels } = useObservable(recorder.meter);
  const latest = range(-BARS, 0).map((back) => levels.at(back) ?? 0);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton icon={Trash} label="Delete recording" tone="danger" onPress={recorder.cancel} />
      <RecordingTime seconds={seconds} stopped={recorder.phase === 'stopped'} />
      <View className="flex-1">
        {seconds < MAX_VOICE_SEC ? (
          <Waveform levels={latest} tone="accent" />
        ) : (
          <Text role="alert" variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {`${MAX_VOICE_SEC / 60} min is the limit`}
          </Text>
        )}
      </View>
      <IconButton
        icon={SendHorizontal}
        label="Send voice note"
        variant="primary"
        onPress={recorder.send}
      />
    </View>
  );
}
