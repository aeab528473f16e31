import { setStringAsync } from 'expo-clipboard';
import { textOf } from '@/domain/chat/content';
import {
  canAnswer,
  canDeleteForEveryone,
  canEdit,
  canForward,
  isUnsent,
  type Message,
} from '@/domain/chat/message';
import { SECOND } from '@/domain/time';
import { useAppNavigation } from '../useAppNavigation';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../useOverlays';
import { useServerTime } from '../useServerTime';
import { useSession } from '../useSession';
import { useClosedReason } from './useChat';
import { useConversation } from './useConversation';

const offer = (isAllowed: boolean, run: () => unknown) => (isAllowed ? run : undefined);

/** What can be done with a message just now. An action that is not on offer is undefined. */
export function useMessageActions(message: Message) {
  const { chat, uid } = useSession();
  const { id: conversationId, intent, sheet } = useConversation();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const now = useServerTime(5 * SECOND);
  const isOpen = useClosedReason(conversationId) === null;
  const isOwn = message.senderId === uid;
  const text = textOf(message.content);

  async function deleteAfter(title: string, consequence: string, erase: () => Promise<void>) {
    const isSure = await confirm({
      title,
      message: consequence,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (isSure) await attempt(erase());
  }

  return {
    retry: offer(message.state === 'failed', () => attempt(chat.retry(message))),
    reply: offer(isOpen && canAnswer(message), () => intent.set({ kind: 'reply', message })),
    copy: offer(text !== '', () => attempt(setStringAsync(text), 'Copied.')),
    edit: offer(isOpen && canEdit(message, uid, now), () => intent.set({ kind: 'edit', message })),
    forward: offer(canForward(message), () => sheet.set({ kind: 'forward', message })),
    info: offer(isOpen && isOwn && canAnswer(message), () => sheet.set({ kind: 'info', message })),
    report: offer(!isOwn && canAnswer(message), () =>
      navigation.navigate('Report', {
        uid: message.senderId,
        message: { conversationId, messageId: message.id },
      }),
    ),
    discard: offer(isUnsent(message), () => attempt(chat.discard(message))),
    deleteForMe: offer(!isUnsent(message), () =>
      deleteAfter('Delete for you?', 'It goes from all of your devices. Others still see it.', () =>
        chat.deleteForMe(message),
      ),
    ),
    deleteForEveryone: offer(canDeleteForEveryone(message, uid, now), () =>
      deleteAfter('Delete for everyone?', 'Everyone sees “Message deleted” in its place.', () =>
        chat.deleteForEveryone(message),
      ),
    ),
  };
}
