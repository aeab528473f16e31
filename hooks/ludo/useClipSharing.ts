import { useState } from 'react';
import { selectClip } from '@/features/ludo/slice';
import type { ClipJob } from '@/services/ludo/clipEncoder';
import { useAction } from '../useAction';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** While `job` is set, the screen must show the clip encoder with it. */
export function useClipSharing(gameId: string) {
  const { ludo, adapters } = useSession();
  const isRecorded = useLiveState((state) => Boolean(selectClip(state, gameId)?.stillCount));
  const [job, setJob] = useState<ClipJob>();
  const [progress, setProgress] = useState(0);

  function encode(frames: string[]) {
    setProgress(0);
    return new Promise<string>((resolve, reject) =>
      setJob({ frames, onProgress: setProgress, resolve, reject }),
    ).finally(() => setJob(undefined));
  }

  const share = useAction(async () => {
    const uri = await ludo.recorder.videoOf(gameId, encode);
    await adapters.shareSheet.share({ uri, contentType: 'video/mp4', name: 'Ludo.mp4' });
  });

  return { isRecorded, job, progress, share };
}

export type ClipSharing = ReturnType<typeof useClipSharing>;
