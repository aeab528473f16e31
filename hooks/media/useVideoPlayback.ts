import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { voicePlayback } from '@/services/media/voicePlayback';

const PROGRESS_INTERVAL = 100;

export interface PlaybackOptions {
  paused?: boolean;
  /** Called once, when it can first play. */
  onReady?: () => void;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  onEnd?: () => void;
}

export function useVideoPlayback(
  uri: string,
  onFailed: () => void,
  { paused, onReady, onProgress, onEnd }: PlaybackOptions,
) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [isReady, setIsReady] = useState(false);
  if (status === 'readyToPlay' && !isReady) setIsReady(true);

  const reportReady = useEffectEvent(() => onReady?.());
  const reportFailure = useEffectEvent(onFailed);
  const reportProgress = useEffectEvent(() =>
    onProgress?.(player.currentTime / player.duration || 0),
  );
  useEventListener(player, 'playToEnd', () => onEnd?.());

  useEffect(() => {
    if (isReady) reportReady();
  }, [isReady]);

  useEffect(() => {
    if (status === 'error') reportFailure();
  }, [status]);

  useEffect(() => {
    if (!isReady) return;
    if (paused) return void player.pause();
    voicePlayback.stop();
    player.play();
    const timer = setInterval(() => reportProgress(), PROGRESS_INTERVAL);
    return () => clearInterval(timer);
  }, [player, isReady, paused]);

  return { player, isWaiting: !isReady || status === 'loading' };
}
