import { useToast } from './useOverlays';
import { describeError } from '@/domain/refusal';
import { useClient } from './useClient';

/** Tells the member of an error, and reports it if it is a fault. */
export function useShowError() {
  const { reportError } = useClient();
  const toast = useToast();
  return (error: unknown) => {
    reportError(error);
    toast(describeError(error), 'error');
  };
}
