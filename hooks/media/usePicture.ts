import { useEffect, useState } from 'react';
import { fileNameFor } from '@/domain/media/formats';
import type { Showable, Visual } from '@/domain/media/types';
import { useSession } from '../useSession';
import { useMediaUri } from './useMediaUri';

/** The first frame of a local video. It is deleted again, since the video may be a FutureLock's. */
function useLocalStill(videoUri: string | null) {
  const { adapters, media, randomId } = useSession();
  const [still, setStill] = useState<{ videoUri: string; uri: string }>();

  useEffect(() => {
    if (!videoUri) return;
    const making = adapters.pictures
      .stillOf(videoUri)
      .then((frame) => media.drafts.moveIn(fileNameFor(randomId(), 'photo'), frame));
    // Without a frame, the placeholder stays.
    making.then((uri) => setStill({ videoUri, uri })).catch(() => undefined);
    return () => void making.then(adapters.files.discard).catch(() => undefined);
  }, [adapters, media, randomId, videoUri]);

  return still && still.videoUri === videoUri ? ({ kind: 'photo', uri: still.uri } as const) : null;
}

/** A photo, or a video's first frame. */
export function usePicture(media: Showable<Visual>) {
  const localVideo = media.kind === 'video' && 'uri' in media ? media.uri : null;
  const localStill = useLocalStill(localVideo);
  return useMediaUri(
    localVideo ? localStill : media,
    media.kind === 'video' ? 'stillOf' : 'locate',
  );
}
