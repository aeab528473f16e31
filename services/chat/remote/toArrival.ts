import type { QueryDocumentSnapshot, Timestamp } from 'firebase/firestore';
import { isAnnotation } from '@/domain/chat/content';
import { NOT_MUTED } from '@/domain/chat/conversation';
import type {
  ConversationDocument,
  MessageDocument,
  ReceiptDocument,
  SettingsDocument,
  SummaryDocument,
} from '@/domain/chat/documents';
import type { Arrival } from '../arrival';

/** Firestore stamps writes in whole milliseconds. */
export const millisOf = (time: Timestamp) => Math.floor(time.toMillis());

const conversationIdOf = ({ ref }: QueryDocumentSnapshot<unknown>) => ref.parent.parent?.id ?? '';

export function fromConversation(
  snapshot: QueryDocumentSnapshot<ConversationDocument<Timestamp>>,
): Arrival<'conversation'> {
  const { createdAt, updatedAt, lastMessageAt, ...fields } = snapshot.data();
  return {
    type: 'conversation',
    conversationId: snapshot.id,
    conversation: { ...fields, id: snapshot.id },
    createdAt: millisOf(createdAt),
    updatedAt: millisOf(updatedAt),
    lastMessageAt: millisOf(lastMessageAt),
  };
}

export function fromMessage(
  snapshot: QueryDocumentSnapshot<MessageDocument<Timestamp>>,
  isInTurn = true,
): Arrival<'message' | 'annotation'> {
  const { conversationId, senderId, sentAt, updatedAt, to, deletedForAll, ...body } =
    snapshot.data();
  const common = { conversationId, updatedAt: millisOf(updatedAt) };
  if (isAnnotation(body))
    return { type: 'annotation', ...common, userId: senderId, annotation: body };
  return {
    type: 'message',
    ...common,
    id: snapshot.id,
    senderId,
    sentAt: millisOf(sentAt),
    content: body,
    isInTurn,
  };
}

export function fromReceipt(
  snapshot: QueryDocumentSnapshot<ReceiptDocument<Timestamp> | SummaryDocument<Timestamp>>,
  uid: string,
): Arrival<'receipt' | 'ticks'> {
  const data = snapshot.data();
  const [delivered, read] =
    'userId' in data ? [data.deliveredUpTo, data.readUpTo] : [data.allDelivered, data.allRead];
  return {
    type: snapshot.id === uid ? 'receipt' : 'ticks',
    conversationId: conversationIdOf(snapshot),
    deliveredUpTo: millisOf(delivered),
    readUpTo: millisOf(read),
  };
}

export function fromSettings(
  snapshot: QueryDocumentSnapshot<SettingsDocument<Timestamp>>,
): Arrival<'settings'> {
  const { mutedUntil, isPinned = false, isArchived = false, updatedAt } = snapshot.data();
  return {
    type: 'settings',
    conversationId: conversationIdOf(snapshot),
    settings: { mutedUntil: mutedUntil ? millisOf(mutedUntil) : NOT_MUTED, isPinned, isArchived },
    updatedAt: millisOf(updatedAt),
  };
}
