import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isBlank } from '@/domain/text';
import { useConnections } from '../people/useConnections';
import { useAttempt } from '../useAttempt';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';

/** The chats that take messages: the recent ones, or those whose name matches. */
export function useForwardTargets(query: string) {
  const { chat } = useSession();
  const attempt = useAttempt();
  const connectedIds = new Set(useConnections().map(({ uid }) => uid));
  const recent = useObservable(chat.inbox).chats;
  const isSearching = !isBlank(query);
  const { data: found = recent } = useQuery({
    queryKey: ['chat', 'named', query],
    queryFn: () => chat.searchChats(query),
    enabled: isSearching,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    chats: (isSearching ? found : recent).filter(({ peerId, isMember }) =>
      peerId ? connectedIds.has(peerId) : isMember,
    ),
    loadMore: () => attempt(chat.inbox.loadMore()),
  };
}
