import { isGroupId } from './ids';
import type { BareMessage } from './message';

/** The `sentAt` of the newest message received, and of the newest read. Both only move forward. */
export interface Marks {
  deliveredUpTo: number;
  readUpTo: number;
}

export interface Receipt extends Marks {
  /** The newest message received. */
  messageId: string;
  /** The marks that the server was last known to hold. */
  reported: Marks;
}

export const NO_MARKS: Marks = { deliveredUpTo: 0, readUpTo: 0 };

export type Tick = 'sent' | 'delivered' | 'read';

/** A line of Message info. */
export interface RecipientState {
  userId: string;
  state: Tick;
  /** When that happened. A receipt keeps the time only for the newest message that it covers. */
  at: number | null;
}

export function tickFor(sentAt: number, { deliveredUpTo, readUpTo }: Marks): Tick {
  if (sentAt <= readUpTo) return 'read';
  return sentAt <= deliveredUpTo ? 'delivered' : 'sent';
}

export function stateOf({ senderId, sentAt }: BareMessage, uid: string, ticks: Marks): Tick {
  return senderId === uid ? tickFor(sentAt, ticks) : 'sent';
}

/**
 * A group's ticks follow its lowest mark, so there members acknowledge their own messages too.
 * Group lines show no tick, and are not worth a write from every member.
 */
export function needsReceipt({ conversationId, senderId, content }: BareMessage, uid: string) {
  return isGroupId(conversationId) ? content.kind !== 'group' : senderId !== uid;
}

/** How many milliseconds a device gathers marks before it writes: about 10 s in the largest group. */
export function gatheringTime(memberCount: number): number {
  return 100 + 40 * memberCount;
}
