import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Conversation } from '@/domain/chat/conversation';
import { pairId } from '@/domain/ids';
import type { Server } from '../core/server';
import { conversations, receiptsOf } from './documents';

// Chat's times are all Firestore's own, since devices compare them with those of their messages.
const now = FieldValue.serverTimestamp();

/** The marks start at joining, so a newcomer holds back no tick of an earlier message. */
export function createReceipts(
  db: Firestore,
  transaction: Transaction,
  { id, type, memberIds }: Conversation,
  newcomerIds: string[],
): void {
  for (const userId of newcomerIds) {
    transaction.set(receiptsOf(db, id).doc(userId), {
      userId,
      to: type === 'direct' ? memberIds : [userId],
      deliveredUpTo: now,
      readUpTo: now,
      messageId: null,
      deliveredAt: null,
      readAt: null,
      updatedAt: now,
    });
  }
}

export function createConversation(
  db: Firestore,
  transaction: Transaction,
  conversation: Conversation,
): void {
  const { id, ...fields } = conversation;
  transaction.create(conversations(db).doc(id), {
    ...fields,
    createdAt: now,
    updatedAt: now,
    lastMessageAt: now,
  });
  createReceipts(db, transaction, conversation, conversation.memberIds);
}

/** Does nothing if the pair has a chat. It reads and then writes, so it goes after the last read. */
export async function openDirectChat(
  { db }: Pick<Server, 'db'>,
  transaction: Transaction,
  a: string,
  b: string,
): Promise<void> {
  const id = pairId(a, b);
  if ((await transaction.get(conversations(db).doc(id))).exists) return;
  createConversation(db, transaction, {
    id,
    type: 'direct',
    name: null,
    photoUrl: null,
    memberIds: [a, b],
    adminIds: [],
  });
}
