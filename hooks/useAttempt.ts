import { useToast } from './useOverlays';
import { useShowError } from './useShowError';

/** Sees a piece of work through, and tells the member if it fails, or with `done` if it succeeds. */
export function useAttempt() {
  const toast = useToast();
  const showError = useShowError();

  return (work: Promise<unknown>, done?: string) =>
    work.then(() => {
      if (done) toast(done, 'success');
    }, showError);
}
