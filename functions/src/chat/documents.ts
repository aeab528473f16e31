import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import {
  SUMMARY_ID,
  type ConversationDocument,
  type MessageDocument,
  type ReceiptDocument,
  type SettingsDocument,
  type SummaryDocument,
} from '@/domain/chat/documents';
import { typedCollection } from '../core/collection';

type StoredConversation = ConversationDocument<Timestamp>;
export type StoredMessage = MessageDocument<Timestamp>;
export type StoredReceipt = ReceiptDocument<Timestamp>;
export type StoredSummary = SummaryDocument<Timestamp>;

export function conversations(db: Firestore) {
  return typedCollection<StoredConversation>(db, 'conversations');
}

export function messagesOf(db: Firestore, conversationId: string) {
  return typedCollection<StoredMessage>(db, `conversations/${conversationId}/messages`);
}

export function receiptsOf(db: Firestore, conversationId: string) {
  return typedCollection<StoredReceipt>(db, `conversations/${conversationId}/receipts`);
}

export function summaryOf(db: Firestore, conversationId: string) {
  return typedCollection<StoredSummary>(db, receiptsOf(db, conversationId).path).doc(SUMMARY_ID);
}

export function settingsOf(db: Firestore, conversationId: string) {
  const path = `conversations/${conversationId}/chatSettings`;
  return typedCollection<SettingsDocument<Timestamp>>(db, path);
}

export function typingOf(db: Firestore, conversationId: string) {
  return db.collection(`conversations/${conversationId}/typing`);
}
