import type { Annotation } from '@/domain/chat/content';
import type { ChatSettings, Conversation } from '@/domain/chat/conversation';
import type { Position } from '@/domain/chat/ids';
import type { BareMessage } from '@/domain/chat/message';
import type { Marks } from '@/domain/chat/receipts';

export const FEEDS = ['conversations', 'receipts', 'chatSettings', 'messages'] as const;

export type FeedName = (typeof FEEDS)[number];
export type Cursors = Partial<Record<FeedName, number>>;

/** A conversation's messages, or only its photos and videos. */
export type Scope = 'all' | 'gallery';

interface InChat {
  conversationId: string;
}

interface Arrivals {
  message: BareMessage & {
    updatedAt: number;
    /** False if it was fetched ahead of earlier ones, which a receipt for it would cover. */
    isInTurn: boolean;
  };
  annotation: InChat & { userId: string; annotation: Annotation; updatedAt: number };
  conversation: InChat & {
    conversation: Conversation;
    createdAt: number;
    lastMessageAt: number;
    updatedAt: number;
  };
  /** This member's own marks, as the server has them. */
  receipt: InChat & Marks;
  /** The marks of all the others. */
  ticks: InChat & Marks;
  settings: InChat & { settings: ChatSettings; updatedAt: number };
  /** The chat's history is now unbroken from here on. */
  floor: InChat & { scope: Scope; position: Position };
  /** All that the feed holds up to this time has arrived. While it is behind, more is on its way. */
  cursor: { feed: FeedName; updatedAt: number; isBehind: boolean };
}

/** Something that the server has told. Storing it twice, or out of order, does no harm. */
export type Arrival<Type extends keyof Arrivals = keyof Arrivals> = {
  [Each in Type]: { type: Each } & Arrivals[Each];
}[Type];

/** The messages of that conversation whose rows these arrivals may have changed. */
export function messageIdsIn(arrivals: Arrival[], conversationId: string): string[] {
  return arrivals.flatMap((each) => {
    if (each.type === 'cursor' || each.conversationId !== conversationId) return [];
    if (each.type === 'annotation') return each.annotation.targetId;
    return each.type === 'message' ? each.id : [];
  });
}
