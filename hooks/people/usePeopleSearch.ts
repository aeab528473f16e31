import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array/difference';
import { delay } from 'es-toolkit/promise/delay';
import { peopleApi } from '@/domain/people/api';
import { searchKeysFor } from '@/domain/people/search';
import { selectBlockedIds } from '@/features/people/slice';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

const TYPING_PAUSE = 200;

/** The last answer stays while the next is on its way. None is kept, since a block may follow it. */
export function usePeopleSearch(text: string) {
  const { call, people } = useSession();
  const blockedIds = useLiveState(selectBlockedIds);
  const isLongEnough = searchKeysFor(text).length > 0;

  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['people', 'search', text.trim()],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE, { signal });
      const found = await call(peopleApi.search, { text });
      people.learn(found);
      return found.map(({ uid }) => uid);
    },
    // Coming back to the screen asks again.
    enabled: useIsFocused() && isLongEnough,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const uids = difference(data ?? [], blockedIds);
  const isSearching = !data || (isPlaceholderData && uids.length === 0);
  return { isLongEnough, isSearching, uids, error, retry: refetch };
}
