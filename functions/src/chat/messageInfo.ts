import type { InputOf } from '@/domain/api';
import type { chatApi } from '@/domain/chat/api';
import { tickFor, type RecipientState } from '@/domain/chat/receipts';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { notInGroup } from './changeGroup';
import { messagesOf, receiptsOf, type StoredReceipt } from './documents';

function stateOf(receipt: StoredReceipt, sentAt: number): RecipientState {
  const { userId, deliveredAt, readAt } = receipt;
  const deliveredUpTo = receipt.deliveredUpTo.toMillis();
  const readUpTo = receipt.readUpTo.toMillis();
  const state = tickFor(sentAt, { deliveredUpTo, readUpTo });
  const [mark, movedAt] = state === 'read' ? [readUpTo, readAt] : [deliveredUpTo, deliveredAt];
  return { userId, state, at: mark === sentAt && movedAt ? movedAt.toMillis() : null };
}

/** How far one's own message has come with each of its recipients who is still a member. */
export async function messageInfo(
  { db, uid }: ActorContext,
  { conversationId, messageId }: InputOf<typeof chatApi.messageInfo>,
): Promise<RecipientState[]> {
  const message = (await messagesOf(db, conversationId).doc(messageId).get()).data();
  if (message?.senderId !== uid) throw new Refusal('not-found', "That message isn't one of yours.");

  const { docs } = await receiptsOf(db, conversationId).get();
  if (!docs.some(({ id }) => id === uid)) throw notInGroup();
  return docs
    .filter(({ id }) => id !== uid && message.to.includes(id))
    .map((receipt) => stateOf(receipt.data(), message.sentAt.toMillis()));
}
