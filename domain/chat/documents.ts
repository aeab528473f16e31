import type { Annotation, Content } from './content';
import type { ChatSettings, Conversation } from './conversation';

// The app's SDK and the server's each have a Timestamp of their own, hence the parameter.

/** A document that reaches devices through a feed: by who it is for, and when it last changed. */
interface Addressed<Time> {
  to: string[];
  updatedAt: Time;
}

export interface ConversationDocument<Time> extends Omit<Conversation, 'id'> {
  createdAt: Time;
  updatedAt: Time;
  /** Up to a minute behind. */
  lastMessageAt: Time;
}

export interface Envelope<Time> extends Addressed<Time> {
  conversationId: string;
  senderId: string;
  sentAt: Time;
  deletedForAll: boolean;
}

export type MessageDocument<Time> = Envelope<Time> & (Content | Annotation);

export interface ReceiptDocument<Time> extends Addressed<Time> {
  userId: string;
  deliveredUpTo: Time;
  readUpTo: Time;
  /** The newest message delivered, and when each mark last moved. */
  messageId: string | null;
  deliveredAt: Time | null;
  readAt: Time | null;
}

/** A group's lowest marks. It lies among the receipts, under this id. */
export const SUMMARY_ID = 'summary';

export interface SummaryDocument<Time> extends Addressed<Time> {
  allDelivered: Time;
  allRead: Time;
}

export type SettingsDocument<Time> = Addressed<Time> &
  Partial<Omit<ChatSettings, 'mutedUntil'> & { mutedUntil: Time }>;
