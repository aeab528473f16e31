import { compact } from 'es-toolkit/array/compact';
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import { useEffect, useState } from 'react';
import { isNews } from '@/domain/chat/content';
import { useSession } from '../useSession';
import { useConversation } from './useConversation';

/** How many messages others have sent since the caller was first drawn. */
export function useArrivalCount(): number {
  const session = useSession();
  const { id, timeline } = useConversation();
  const [count, setCount] = useState(0);

  useEffect(() => {
    const chat = session.chat.chat(id);
    const since = chat.get()?.lastMessage?.sentAt ?? 0;
    const arrivedIds = new Set<string>();

    function recount() {
      const loaded = takeRightWhile(timeline.get().messages, ({ sentAt }) => sentAt > since);
      // After a far jump the timeline stops short of the end, and only the chat hears of an arrival.
      const newest = compact([
        ...loaded.filter(({ isFolded }) => !isFolded),
        chat.get()?.lastMessage,
      ]);
      for (const each of newest) {
        if (each.sentAt > since && each.senderId !== session.uid && isNews(each.content))
          arrivedIds.add(each.id);
      }
      setCount(arrivedIds.size);
    }

    const stoppers = [chat.subscribe(recount), timeline.subscribe(recount)];
    return () => stoppers.forEach((stop) => stop());
  }, [session, id, timeline]);

  return count;
}
