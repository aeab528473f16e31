import type { Content, MessageRef } from './content';
import { DELETE_WINDOW, EDIT_WINDOW } from './limits';

export type MessageState = 'queued' | 'failed' | 'sent' | 'delivered' | 'read';

export interface MessageKey {
  conversationId: string;
  id: string;
}

/** A message without what others have attached to it: enough for a preview or a search hit. */
export interface BareMessage extends MessageKey {
  senderId: string;
  /** The server's time, or the device's best guess at it until the message has arrived there. */
  sentAt: number;
  content: Content;
}

interface Reaction {
  userId: string;
  emoji: string;
}

interface Vote {
  userId: string;
  /** Indexes into the poll's options. */
  choices: number[];
}

export interface Quote extends MessageRef {
  /** Null if this member cannot see the original. */
  content: Content | null;
}

export interface Message extends BareMessage {
  /** Others' messages are always `sent`. */
  state: MessageState;
  quote: Quote | null;
  reactions: Reaction[];
  votes: Vote[];
  /** It is in a group, from a member whom the reader has blocked. */
  isFolded: boolean;
}

export function isUnsent({ state }: Pick<Message, 'state'>): boolean {
  return state === 'queued' || state === 'failed';
}

/** Whether it can be replied to and reacted to. */
export function canAnswer(message: Message): boolean {
  return !isUnsent(message) && !['call', 'group', 'deleted'].includes(message.content.kind);
}

export function canForward(message: Message): boolean {
  return canAnswer(message) && message.content.kind !== 'poll';
}

export function canDeleteForEveryone(message: Message, uid: string, now: number): boolean {
  return canAnswer(message) && message.senderId === uid && now < message.sentAt + DELETE_WINDOW;
}

export function canEdit(message: Message, uid: string, now: number): boolean {
  const { content, senderId, sentAt } = message;
  const isOwnWords = senderId === uid && !content.isForwarded;
  const hasText = ['text', 'photo', 'video'].includes(content.kind);
  return !isUnsent(message) && isOwnWords && hasText && now < sentAt + EDIT_WINDOW;
}
