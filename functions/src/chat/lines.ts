import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { CallLine, GroupLine } from '@/domain/chat/content';
import type { Server } from '../core/server';
import { messagesOf } from './documents';

interface Line {
  conversationId: string;
  id: string;
  senderId: string;
  to: string[];
  content: CallLine | GroupLine;
}

/** Writes a line in the transaction of the event that it tells of, so that it is written once. */
export function writeLine(
  { db }: Pick<Server, 'db'>,
  transaction: Transaction,
  { id, content, ...envelope }: Line,
): void {
  transaction.create(messagesOf(db, envelope.conversationId).doc(id), {
    ...envelope,
    ...content,
    deletedForAll: false,
    sentAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
