import type { BareMessage, MessageState } from './message';
import type { Marks } from './receipts';

export interface Conversation {
  id: string;
  type: 'direct' | 'group';
  name: string | null;
  /** A media key. */
  photoUrl: string | null;
  /** In the order of joining. */
  memberIds: string[];
  adminIds: string[];
}

/** One member's own choices for a chat, the same on all of their devices. */
export interface ChatSettings {
  mutedUntil: number;
  isPinned: boolean;
  isArchived: boolean;
}

export const NOT_MUTED = 0;
export const MUTED_ALWAYS = Date.UTC(9999, 0);

export const DEFAULT_SETTINGS: ChatSettings = {
  mutedUntil: NOT_MUTED,
  isPinned: false,
  isArchived: false,
};

/** A conversation as one member's list shows it. */
export interface Chat extends Conversation, ChatSettings {
  /** The other member of a direct chat. */
  peerId: string | null;
  /** False once the member has left the group, or was removed. */
  isMember: boolean;
  lastMessage: (BareMessage & { state: MessageState }) | null;
  /** What the list is sorted by. */
  activeAt: number;
  unreadCount: number;
  firstUnreadId: string | null;
  /** On a new device, the last message and the unread count are still being fetched. */
  needsBackfill: boolean;
  draft: string;
  /** How far all the others have received and read. */
  ticks: Marks;
}

export function isMuted({ mutedUntil }: Pick<ChatSettings, 'mutedUntil'>, now: number): boolean {
  return mutedUntil > now;
}
