import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array/difference';
import { sortBy } from 'es-toolkit/array/sortBy';
import { selectLiveGames, selectWaitingCount } from '@/features/ludo/slice';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

export function useLobby() {
  const { ludo, uid } = useSession();
  const isFocused = useIsFocused();
  // Out of sight it stands still, or it would be drawn again ahead of every move on the board.
  const liveGames = useLiveState(
    selectLiveGames,
    (shown, latest) => !isFocused || shown === latest,
  );

  // A game that leaves the live ones may have become a result.
  const results = useQuery({
    queryKey: ['ludo', 'results', liveGames?.map(({ id }) => id).sort()],
    queryFn: ludo.results,
    enabled: liveGames !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const live = sortBy(liveGames ?? [], ['state', 'id']);
  const invites = live
    .filter((game) => game.state === 'inviting')
    .filter(({ pendingIds }) => pendingIds.includes(uid));
  return { invites, inProgress: difference(live, invites), results };
}

/** Invites to answer, and games in which it is one's turn. */
export function useLudoBadge(): number {
  const { uid } = useSession();
  return useLiveState((state) => selectWaitingCount(state, uid));
}
