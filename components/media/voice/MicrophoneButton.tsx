import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { noop } from 'es-toolkit/function/noop';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui';
import type { VoiceRecorderControls } from '@/hooks/media/useVoiceRecorder';

const HOLD_MS = 250;
const CANCEL_DISTANCE = 96;
const LOCK_DISTANCE = 64;

export function MicrophoneButton({ recorder }: { recorder: VoiceRecorderControls }) {
  const { phase, isAvailable, hold, endHold, showHint } = recorder;
  const isHeld = phase === 'held';
  const holding = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(hold)
    .onUpdate(({ translationX, translationY }) => {
      if (translationX < -CANCEL_DISTANCE) endHold('cancel');
      else if (translationY < -LOCK_DISTANCE) endHold('lock');
    })
    // When the system takes the touch away, the note is neither sent nor lost.
    .onEnd((_event, wasLifted) => endHold(wasLifted ? 'send' : 'lock'));

  return (
    <GestureDetector gesture={holding}>
      <View collapsable={false}>
        <IconButton
          icon={isAvailable ? Mic : MicOff}
          label={isAvailable ? 'Record voice note' : 'Voice notes are off'}
          variant={isHeld ? 'danger' : isAvailable ? 'soft' : 'neutral'}
          tone={isAvailable ? undefined : 'muted'}
          className={isHeld ? 'active:opacity-100' : undefined}
          onPress={showHint}
          // Having a long press keeps the end of a hold from counting as a tap.
          onLongPress={noop}
          delayLongPress={HOLD_MS}
        />
      </View>
    </GestureDetector>
  );
}
