import { useQuery } from '@tanstack/react-query';
import { selectPerson } from '@/features/people/slice';
import { useIsOnline } from '../useIsOnline';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** A profile, fetched anew. `person` is missing only until one never seen before has arrived. */
export function useProfile(uid: string) {
  const { people } = useSession();
  const person = useLiveState((state) => selectPerson(state, uid));
  const { error, refetch } = useQuery({
    queryKey: ['people', 'profile', uid, useIsOnline()],
    queryFn: () => people.fetch(uid),
  });
  return { person, error, retry: refetch };
}
