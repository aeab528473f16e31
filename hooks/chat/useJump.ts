import { Refusal } from '@/domain/refusal';
import { useAttempt } from '../useAttempt';
import { useConversation } from './useConversation';

export function useJump() {
  const { timeline, destination } = useConversation();
  const attempt = useAttempt();

  async function toMessage(messageId: string) {
    const isFar = !timeline.get().messages.some(({ id }) => id === messageId);
    if (isFar && !(await timeline.jumpTo(messageId))) {
      throw new Refusal('not-found', "That message isn't available.");
    }
    destination.set({ messageId, isFar });
  }

  async function toEnd() {
    const isFar = timeline.get().hasNewer;
    if (isFar) await timeline.jumpToLatest();
    destination.set({ isFar });
  }

  return {
    toMessage: (messageId: string) => attempt(toMessage(messageId)),
    toEnd: () => attempt(toEnd()),
  };
}
