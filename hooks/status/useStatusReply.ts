import { useState } from 'react';
import type { StatusRef } from '@/domain/chat/content';
import { pairId } from '@/domain/ids';
import { isBlank } from '@/domain/text';
import { useAttempt } from '../useAttempt';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';

/** Each person has a draft of their own, so that moving on never sends words to the wrong one. */
export function useStatusReply(ownerId: string | undefined) {
  const { uid, chat } = useSession();
  const attempt = useAttempt();
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  const text = (ownerId && drafts[ownerId]) ?? '';
  useDiscardGuard(
    ownerId !== undefined && !Object.values(drafts).every(isBlank),
    'Discard your reply?',
  );

  function setText(next: string) {
    if (ownerId) setDrafts((others) => ({ ...others, [ownerId]: next }));
  }

  function send(replyToStatus: StatusRef) {
    if (!ownerId || isBlank(text)) return;
    setText('');
    const sending = chat.sendText(pairId(uid, ownerId), text, { replyToStatus });
    sending.catch(() => setText(text));
    void attempt(sending, 'Your reply is in the chat.');
  }

  return { text, setText, send, hasDraft: !isBlank(text) };
}

export type StatusReply = ReturnType<typeof useStatusReply>;
