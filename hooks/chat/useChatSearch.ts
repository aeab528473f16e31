import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { delay } from 'es-toolkit/promise/delay';
import type { Chat } from '@/domain/chat/conversation';
import type { BareMessage } from '@/domain/chat/message';
import { useSession } from '../useSession';

const TYPING_PAUSE = 120;

type SearchItem =
  | { kind: 'title'; key: string }
  | { kind: 'chat'; key: string; chat: Chat }
  | { kind: 'hit'; key: string; message: BareMessage };

function section(title: string, items: SearchItem[]): SearchItem[] {
  return items.length > 0 ? [{ kind: 'title', key: title }, ...items] : [];
}

/** Searches one conversation's messages, or else all chats and messages. */
export function useChatSearch(query: string, conversationId?: string) {
  const session = useSession();

  return useQuery({
    queryKey: ['chat', 'search', conversationId, query],
    async queryFn({ signal }) {
      await delay(TYPING_PAUSE, { signal });
      const [chats, messages] = await Promise.all([
        conversationId ? [] : session.chat.searchChats(query),
        session.chat.searchMessages(query, conversationId),
      ]);
      return [
        ...section(
          'Chats',
          chats.map((chat) => ({ kind: 'chat', key: chat.id, chat })),
        ),
        ...section(
          'Messages',
          messages.map((message) => ({
            kind: 'hit',
            key: `${message.conversationId}/${message.id}`,
            message,
          })),
        ),
      ];
    },
    // Coming back from a hit searches again, since the message may have been changed there.
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
