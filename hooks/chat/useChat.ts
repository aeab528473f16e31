import type { Chat } from '@/domain/chat/conversation';
import {
  selectIsBlocked,
  selectIsConnected,
  selectKnowsConnections,
} from '@/features/people/slice';
import { usePeople } from '../people/usePerson';
import { useLiveState } from '../useLiveState';
import { useObservable } from '../useObservable';
import { useSelected } from '../useSelected';
import { useSession } from '../useSession';

export function useChat(conversationId: string) {
  return useObservable(useSession().chat.chat(conversationId));
}

/** A chat changes with every message and keystroke, so most parts follow one field of it. */
export function useChatField<Field extends keyof Chat>(conversationId: string, field: Field) {
  return useSelected(useSession().chat.chat(conversationId), (chat) => chat?.[field]);
}

export function useChatPresence(conversationId: string) {
  return useSelected(useSession().chat.chat(conversationId), (chat) => {
    if (chat === undefined) return 'loading';
    return chat ? 'present' : 'missing';
  });
}

export function useChatTitle({ name, peerId }: Partial<Pick<Chat, 'name' | 'peerId'>>): string {
  const [peer] = usePeople(peerId ? [peerId] : []);
  return peer?.displayName ?? name ?? '';
}

export type ClosedReason = 'outsideGroup' | 'blocked' | 'disconnected';

/** Why a chat takes nothing new, or null if it does. */
export function useClosedReason(conversationId: string): ClosedReason | null {
  const peerId = useChatField(conversationId, 'peerId');
  const isMember = useChatField(conversationId, 'isMember');

  return useLiveState((state) => {
    if (!peerId) return isMember ? null : 'outsideGroup';
    if (selectIsBlocked(state, peerId)) return 'blocked';
    return selectKnowsConnections(state) && !selectIsConnected(state, peerId)
      ? 'disconnected'
      : null;
  });
}

export function useUnreadChats(): number {
  return useSelected(useSession().chat.totals, ({ unreadChats }) => unreadChats);
}
