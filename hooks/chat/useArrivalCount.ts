import { takeRightWhile } from 'es-toolkit';
import { useState } from 'react';
import { isNews } from '@/domain/chat/content';
import { useSelected } from '../useSelected';
import { useSession } from '../useSession';
import { useConversation } from './useConversation';

/** How many messages others have sent since the caller was first drawn. */
export function useArrivalCount(): number {
  const { chat, uid } = useSession();
  const { id, timeline } = useConversation();
  const [since] = useState(() => chat.chat(id).get()?.lastMessage?.sentAt ?? 0);

  return useSelected(
    timeline,
    ({ messages }) =>
      takeRightWhile(messages, ({ sentAt }) => sentAt > since).filter(
        ({ senderId, content, isFolded }) => senderId !== uid && isNews(content) && !isFolded,
      ).length,
  );
}
