import { describeError } from '@/domain/refusal';
import { useClient } from './useClient';
import { useToast } from './useOverlays';

/** Sees a piece of work through, and tells the member if it fails, or with `done` if it succeeds. */
export function useAttempt() {
  const { reportError } = useClient();
  const toast = useToast();

  return (work: Promise<unknown>, done?: string) =>
    work.then(
      () => {
        if (done) toast(done, 'success');
      },
      (error: unknown) => {
        reportError(error);
        toast(describeError(error), 'error');
      },
    );
}
