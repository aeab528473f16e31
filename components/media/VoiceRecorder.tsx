import { useEffect } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/ui';
import type { Local, Voice } from '@/domain/media/types';
import { useVoiceRecorder } from '@/hooks/media/useVoiceRecorder';
import { NotSetUpBanner } from './NotSetUpBanner';
import { PermissionBanner } from './PermissionBanner';
import { HandsFreeBar } from './voice/HandsFreeBar';
import { HeldBar } from './voice/HeldBar';
import { MicrophoneButton } from './voice/MicrophoneButton';
import { RecorderHint } from './voice/RecorderHint';

interface Props {
  onRecorded: (note: Local<Voice>) => void;
  /** Tells whether it holds a note, which unmounting it would delete. */
  onHoldsNote: (holdsNote: boolean) => void;
}

/** The microphone at the end of a composer's row. While in use it covers the rest of that row. */
export function VoiceRecorder({ onRecorded, onHoldsNote }: Props) {
  const recorder = useVoiceRecorder(onRecorded);
  const { phase, isAvailable, needsNoFinger, holdsNote } = recorder;
  const isExplaining = phase === 'hint' && !isAvailable;

  useEffect(() => onHoldsNote(holdsNote), [onHoldsNote, holdsNote]);

  return (
    <>
      {needsNoFinger && <View className="size-11" />}
      {phase !== 'idle' && !isExplaining && (
        <View
          accessibilityViewIsModal={needsNoFinger}
          className="absolute inset-0 justify-center bg-card px-1"
        >
          {phase === 'hint' && <RecorderHint recorder={recorder} />}
          {phase === 'held' && <HeldBar meter={recorder.meter} />}
          {needsNoFinger && <HandsFreeBar recorder={recorder} />}
        </View>
      )}
      {!needsNoFinger && <MicrophoneButton recorder={recorder} />}
      <Sheet visible={isExplaining} title="Voice notes" onClose={recorder.cancel}>
        <NotSetUpBanner />
        <PermissionBanner kind="microphone" />
      </Sheet>
    </>
  );
}
