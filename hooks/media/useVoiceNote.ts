import { useState } from 'react';
import { idOf } from '@/domain/media/keys';
import { notDuringCall } from '@/domain/media/refusals';
import type { Showable, Voice } from '@/domain/media/types';
import { selectIsInCall } from '@/features/call/slice';
import { voicePlayback } from '@/services/media/voicePlayback';
import { useAppNavigation } from '../useAppNavigation';
import { useSelected } from '../useSelected';
import { useSession } from '../useSession';
import { useMediaUri } from './useMediaUri';
import { useShowError } from '../useShowError';

export function useVoiceNote(note: Showable<Voice>) {
  const id = idOf(note);
  const { signal, store } = useSession();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const { uri, error, retry, markBroken } = useMediaUri(note);
  const playback = useSelected(voicePlayback, (open) => (open?.id === id ? open : null));
  // It names its note, since a list hands this row to another one as it scrolls.
  const [cue, setCue] = useState<{ id: string; positionSec: number }>();
  const positionSec = playback?.positionSec ?? (cue?.id === id ? cue.positionSec : 0);

  /** A note plays on when it scrolls out of sight, and ends with its screen. */
  function stopWithScreen() {
    const { stop } = voicePlayback;
    const removers = [
      navigation.addListener('blur', stop),
      navigation.addListener('beforeRemove', stop),
    ];
    signal.addEventListener('abort', stop);
    return () => {
      removers.forEach((remove) => remove());
      signal.removeEventListener('abort', stop);
    };
  }

  function play() {
    if (!uri) return;
    if (selectIsInCall(store.getState())) return showError(notDuringCall());
    setCue(undefined);
    voicePlayback
      .play({ id, uri, fromSec: positionSec, onFailed: markBroken, whileOpen: stopWithScreen })
      .catch(showError);
  }

  return {
    isLoading: !uri && !error,
    error,
    retry,
    isPlaying: playback?.isPlaying ?? false,
    positionSec,
    /** Only the note that is open has one. */
    rate: playback?.rate,
    play,
    pause: voicePlayback.pause,
    nextRate: voicePlayback.nextRate,
    seekTo: (seconds: number) =>
      playback
        ? void voicePlayback.seekTo(seconds).catch(showError)
        : setCue({ id, positionSec: seconds }),
  };
}
