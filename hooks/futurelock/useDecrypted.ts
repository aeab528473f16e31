import { noop } from 'es-toolkit/function/noop';
import { useEffect, useState } from 'react';
import type { Attachment } from '@/domain/futurelock/lock';
import type { Local, Visual } from '@/domain/media/types';
import { describeError } from '@/domain/refusal';
import { useSession } from '../useSession';

type Decrypted =
  | { kind: 'loading'; progress: number }
  | { kind: 'ready'; media: Local<Visual> }
  | { kind: 'failed'; message: string };

const STARTING: Decrypted = { kind: 'loading', progress: 0 };

/** A readable copy of the first attachment given, which is deleted when the component goes. */
export function useDecrypted(given: Attachment) {
  const { adapters, futureLocks, reportError } = useSession();
  const [attempt, setAttempt] = useState({ attachment: given });
  const [state, setState] = useState<Decrypted>(STARTING);

  useEffect(() => {
    const download = new AbortController();
    const decrypting = futureLocks.attachments.decrypt(attempt.attachment, {
      signal: download.signal,
      onProgress: (progress) => setState({ kind: 'loading', progress }),
    });
    decrypting.then(
      (media) => setState({ kind: 'ready', media }),
      (error: unknown) => {
        if (download.signal.aborted) return;
        reportError(error);
        setState({ kind: 'failed', message: describeError(error) });
      },
    );
    return () => {
      download.abort();
      decrypting.then(({ uri }) => adapters.files.discard(uri), noop).catch(reportError);
    };
  }, [adapters, attempt, futureLocks, reportError]);

  function retry() {
    setState(STARTING);
    setAttempt({ ...attempt });
  }

  return { state, retry };
}
