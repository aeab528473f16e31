import { without } from 'es-toolkit/array/without';
import {
  DEFAULT_SETTINGS,
  type Chat,
  type ChatSettings,
  type Conversation,
} from '@/domain/chat/conversation';
import { partsOf, type Position } from '@/domain/chat/ids';
import type { BareMessage } from '@/domain/chat/message';
import { STATE_AT, type OutgoingMessage } from '@/domain/chat/outgoing';
import { stateOf, type Marks, type Receipt } from '@/domain/chat/receipts';
import type { Scope } from '../arrival';

export interface StoredChat extends Chat {
  position: Position;
  /** When the server last changed the conversation, as far as this device knows. */
  changedAt: number;
  /** Below these, history may have gaps, and only the server has it all. */
  floors: Record<Scope, Position>;
  readUpTo: number;
  /** What the server has yet to be told. */
  owedReceipt: Receipt | null;
}

export interface ChatRow {
  conversation: string | null;
  conversationAt: number;
  leftAt: number;
  settings: string | null;
  draft: string;
  receivedId: string;
  receivedUpTo: number;
  readUpTo: number;
  reportedDelivered: number;
  reportedRead: number;
  othersDelivered: number;
  othersRead: number;
  floor: Position;
  galleryFloor: Position;
  needsBackfill: number;
  lastMessage: string | null;
  unreadCount: number;
  firstUnread: Position | null;
  activeAt: number;
  position: Position;
  owesReceipt: number;
}

function toLastMessage(json: string, uid: string, ticks: Marks): Chat['lastMessage'] {
  const message = JSON.parse(json) as BareMessage | OutgoingMessage;
  const { conversationId, id, senderId, sentAt, content } = message;
  const state = 'stage' in message ? STATE_AT[message.stage] : stateOf(message, uid, ticks);
  return { conversationId, id, senderId, sentAt, content, state };
}

function toReceipt(row: ChatRow): Receipt {
  return {
    messageId: row.receivedId,
    deliveredUpTo: row.receivedUpTo,
    readUpTo: row.readUpTo,
    reported: { deliveredUpTo: row.reportedDelivered, readUpTo: row.reportedRead },
  };
}

/** A row is no chat yet while its messages have arrived ahead of its conversation. */
export function toChats(rows: ChatRow[], uid: string): StoredChat[] {
  return rows.flatMap((row) => {
    if (row.conversation === null) return [];
    const conversation = JSON.parse(row.conversation) as Conversation;
    const others = without(conversation.memberIds, uid);
    const isMember = row.conversationAt > row.leftAt;
    const ticks = { deliveredUpTo: row.othersDelivered, readUpTo: row.othersRead };
    return {
      ...conversation,
      ...DEFAULT_SETTINGS,
      ...(JSON.parse(row.settings ?? '{}') as Partial<ChatSettings>),
      memberIds: isMember ? conversation.memberIds : others,
      adminIds: isMember ? conversation.adminIds : without(conversation.adminIds, uid),
      peerId: conversation.type === 'direct' ? (others[0] ?? null) : null,
      isMember,
      lastMessage: row.lastMessage === null ? null : toLastMessage(row.lastMessage, uid, ticks),
      activeAt: row.activeAt,
      unreadCount: row.unreadCount,
      firstUnreadId: row.firstUnread && partsOf(row.firstUnread).id,
      draft: row.draft,
      ticks,
      position: row.position,
      changedAt: row.conversationAt,
      floors: { all: row.floor, gallery: row.galleryFloor },
      needsBackfill: Boolean(row.needsBackfill),
      readUpTo: row.readUpTo,
      owedReceipt: row.owesReceipt ? toReceipt(row) : null,
    };
  });
}
