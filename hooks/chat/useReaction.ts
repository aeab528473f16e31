import type { Message } from '@/domain/chat/message';
import { useAttempt } from '../useAttempt';
import { useSession } from '../useSession';
import { useConversation } from './useConversation';

/** The member's own reaction to a message. Choosing the same emoji again takes it back. */
export function useReaction(message: Message) {
  const { chat, uid } = useSession();
  const { sheet } = useConversation();
  const attempt = useAttempt();
  const chosen = message.reactions.find(({ userId }) => userId === uid)?.emoji;

  function choose(emoji: string) {
    sheet.set(null);
    void attempt(chat.react(message, emoji === chosen ? null : emoji));
  }

  return { chosen, choose };
}
