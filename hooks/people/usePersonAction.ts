import { useMutation } from '@tanstack/react-query';
import { peopleApi } from '@/domain/people/api';
import { describeError } from '@/domain/refusal';
import { useIsOnline } from '../useIsOnline';
import { useToast } from '../useOverlays';
import { useSession } from '../useSession';

type PersonAction = 'request' | 'accept' | 'decline' | 'cancel' | 'remove' | 'block' | 'unblock';

/** A success shows through the listeners, and a refusal as a toast. */
export function usePersonAction(action: PersonAction, uid: string) {
  const { call } = useSession();
  const isOnline = useIsOnline();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    // A list reuses its rows, and a new key keeps one person's spinner from showing on the next.
    mutationKey: ['people', action, uid],
    mutationFn: () => call(peopleApi[action], { uid }),
    onError: (error) => toast(describeError(error), 'error'),
  });
  return { run: () => mutate(), isPending, isDisabled: isPending || !isOnline };
}
