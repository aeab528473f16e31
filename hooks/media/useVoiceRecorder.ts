import { useAudioRecorder } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { notDuringCall } from '@/domain/media/refusals';
import type { Local, Voice } from '@/domain/media/types';
import { selectIsInCall } from '@/features/call/slice';
import { createVoiceRecording, VOICE_QUALITY } from '@/services/media/voiceRecording';
import { createObservable } from '@/utils/observable';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useLiveState } from '../useLiveState';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';
import { usePermission } from './usePermission';
import { useShowError } from '../useShowError';

/** A `stopped` note records no more, and waits to be sent or deleted. */
type Phase = 'idle' | 'hint' | 'held' | 'handsFree' | 'stopped';

export function useVoiceRecorder(onRecorded: (note: Local<Voice>) => void) {
  const { adapters, media, reportError } = useSession();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const isInCall = useLiveState(selectIsInCall);
  const microphone = usePermission('microphone');
  const recorder = useAudioRecorder(VOICE_QUALITY);
  const [recording] = useState(() => createVoiceRecording(recorder, adapters.files));
  // A gesture's events can come faster than React draws, and each must see what the last one did.
  const [phase] = useState(() => createObservable<Phase>('idle'));
  const shownPhase = useObservable(phase);
  const [isFinishing, setIsFinishing] = useState(false);
  const needsNoFinger = shownPhase === 'handsFree' || shownPhase === 'stopped';
  useDiscardGuard(needsNoFinger, 'Discard this voice note?');
  const isAvailable = media.isSetUp && !microphone.isBlocked;

  function fail(error: unknown) {
    phase.set('idle');
    showError(error);
  }

  function stop() {
    if (phase.get() !== 'held' && phase.get() !== 'handsFree') return;
    phase.set('stopped');
    recording.stop().catch(fail);
  }

  function start(as: Phase) {
    if (isInCall) return fail(notDuringCall());
    phase.set(as);
    void impactAsync();
    recording.start(stop).catch(fail);
  }

  const interrupt = useEffectEvent(stop);
  useEffect(() => navigation.addListener('blur', () => interrupt()), [navigation]);
  useEffect(() => {
    if (isInCall) interrupt();
  }, [isInCall]);
  useEffect(() => () => void recording.cancel().catch(reportError), [recording, reportError]);

  function send() {
    setIsFinishing(true);
    phase.set('idle');
    void recording
      .finish()
      .then((note) => (note ? onRecorded(note) : phase.get() === 'idle' && phase.set('hint')), fail)
      .finally(() => setIsFinishing(false));
  }

  function cancel() {
    phase.set('idle');
    recording.cancel().catch(reportError);
  }

  function lock() {
    Keyboard.dismiss();
    phase.set('handsFree');
  }

  return {
    phase: shownPhase,
    needsNoFinger,
    holdsNote: needsNoFinger || isFinishing,
    meter: recording.meter,
    isAvailable,
    send,
    cancel,
    showHint: () => phase.get() === 'idle' && phase.set('hint'),
    hold() {
      if (isAvailable && microphone.isGranted) return start('held');
      // The system's prompt takes the finger away, so this hold records nothing.
      phase.set('hint');
      if (isAvailable) microphone.request().catch(fail);
    },
    endHold(outcome: 'send' | 'cancel' | 'lock') {
      if (phase.get() === 'held') ({ send, cancel, lock })[outcome]();
    },
    startHandsFree() {
      Keyboard.dismiss();
      microphone
        .request()
        .then((isGranted) => isGranted && phase.get() === 'hint' && start('handsFree'), fail);
    },
  };
}

export type VoiceRecorderControls = ReturnType<typeof useVoiceRecorder>;
