import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import { selectIsForeground } from '@/features/device/slice';
import { lastStill } from '@/features/ludo/scene';
import { selectClip } from '@/features/ludo/slice';
import type { Playing } from '@/features/ludo/table';
import { captureStill } from '@/services/ludo/captureStill';
import { useAttempt } from '../useAttempt';
import { useLiveState } from '../useLiveState';
import { useToast } from '../useOverlays';
import { useSession } from '../useSession';

/** Takes a still of the stage each time its tokens come to rest, so a wait adds nothing to the clip. */
export function useRecording(
  { game: { id: gameId }, scene }: Playing,
  stage: RefObject<View | null>,
) {
  const { ludo, reportError } = useSession();
  const attempt = useAttempt();
  const toast = useToast();
  const isOn = useLiveState((state) => Boolean(selectClip(state, gameId)?.isRecording));
  const isFocused = useIsFocused();
  const isForeground = useLiveState(selectIsForeground);

  const isFilming = isOn && isFocused && isForeground;
  const { playerIds, tokens, state } = lastStill(scene);
  const picture = `${state} ${playerIds.map((uid) => tokens[uid])}`;

  const takeStill = useEffectEvent(async (signal: AbortSignal) => {
    let canGoOn = state === 'active';
    await ludo.recorder
      .addStill(gameId, () =>
        signal.aborted || !stage.current ? null : captureStill(stage.current),
      )
      .catch((error) => {
        if (signal.aborted) return;
        canGoOn = false;
        reportError(error);
        toast("Recording stopped: the board couldn't be saved.", 'error');
      });
    if (!canGoOn) await ludo.recorder.setRecording(gameId, false);
  });

  useEffect(() => {
    if (!isFilming) return;
    // A slow phone skips a still that is out of date, and so never falls behind the game.
    const current = new AbortController();
    takeStill(current.signal).catch(reportError);
    return () => current.abort();
  }, [isFilming, picture, reportError]);

  return { isOn, isFilming, toggle: () => attempt(ludo.recorder.setRecording(gameId, !isOn)) };
}
