import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { fileNameFor, FORMATS } from '@/domain/media/formats';
import type { Showable, Visual } from '@/domain/media/types';
import { useSession } from '../useSession';
import { useShowError } from '../useShowError';

/** Hands a file to the system's share sheet, fetching it first if it was only streamed. */
export function useShareMedia() {
  const { adapters, media } = useSession();
  const showError = useShowError();
  const [progress, setProgress] = useState<number | null>(null);
  const fetching = useRef<AbortController>(null);
  useEffect(() => () => fetching.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    async mutationFn(file: Showable<Visual>) {
      fetching.current = new AbortController();
      setProgress(0);
      const transfer = { signal: fetching.current.signal, onProgress: setProgress };
      const uri = 'uri' in file ? file.uri : await media.download(file, transfer);
      setProgress(null);
      await adapters.shareSheet.share({
        uri,
        contentType: FORMATS[file.kind].contentType,
        name: fileNameFor(`Morrow ${file.kind}`, file.kind),
      });
    },
    onError: (error) => fetching.current?.signal.aborted || showError(error),
  });

  return {
    share: (file: Showable<Visual>) => isPending || mutate(file),
    progress: isPending ? progress : null,
    cancel: () => fetching.current?.abort(),
  };
}
