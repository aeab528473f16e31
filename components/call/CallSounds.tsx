import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import type { CallPhase } from '@/domain/call/phase';
import { selectIsForeground } from '@/features/device/slice';
import { useClient } from '@/hooks/useClient';
import { useLiveState } from '@/hooks/useLiveState';

const RING = require('@/assets/tones/ring.wav');
const RINGBACK = require('@/assets/tones/ringback.wav');
const BUSY = require('@/assets/tones/busy.wav');
const VIBRATION = [0, 1000, 1000];

function Tone({ source }: { source: number }) {
  // Otherwise iOS would shut the audio session, which the call shares, when the tone stops.
  const player = useAudioPlayer(source, { keepAudioSessionActive: true });
  const { isLoaded } = useAudioPlayerStatus(player);
  useEffect(() => {
    if (isLoaded) Object.assign(player, { loop: true }).play();
  }, [player, isLoaded]);
  return null;
}

function Ringing() {
  const { reportError } = useClient();
  const [heedsSilentMode, setHeedsSilentMode] = useState(false);

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'doNotMix' }).then(
      () => setHeedsSilentMode(true),
      reportError,
    );
    Vibration.vibrate(VIBRATION, true);
    return () => Vibration.cancel();
  }, [reportError]);

  return heedsSilentMode && <Tone source={RING} />;
}

export function CallSounds({ phase }: { phase: CallPhase }) {
  const isForeground = useLiveState(selectIsForeground);
  // In the background it is the notification that rings.
  if (phase === 'incoming') return isForeground && <Ringing />;
  if (phase === 'calling') return <Tone key={phase} source={RINGBACK} />;
  if (phase === 'busy') return <Tone key={phase} source={BUSY} />;
  return null;
}
