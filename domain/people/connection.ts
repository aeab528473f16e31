import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import { Refusal } from '../refusal';
import { DAY } from '../time';

export const WAIT_AFTER_DECLINE = 30 * DAY;

/** All that stands between two members. There is one for a pair, whoever asked. */
export interface Connection {
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted' | 'declined' | 'cancelled';
  createdAt: number;
  respondedAt: number | null;
  /** When each member who was declined may ask again. It outlives the other's own requests. */
  waitsUntil: Record<string, number>;
}

/** `end` is a removal or a block. Each outcome is also an ordinary one, so none betrays a block. */
export type ConnectionStep = 'request' | 'accept' | 'decline' | 'cancel' | 'end';

export interface ConnectionMove {
  step: ConnectionStep;
  by: string;
  other: string;
  now: number;
}

function request(current: Connection | undefined, { by, other, now }: ConnectionMove): Connection {
  const waitsUntil = current?.waitsUntil ?? {};
  const days = Math.ceil(((waitsUntil[by] ?? now) - now) / DAY);
  if (days > 0) {
    const wait = days === 1 ? 'a day' : `${days} days`;
    throw new Refusal('failed-precondition', `You can ask this person again in ${wait}.`);
  }
  return {
    requesterId: by,
    addresseeId: other,
    status: 'pending',
    createdAt: now,
    respondedAt: null,
    waitsUntil,
  };
}

function answer(pending: Connection, { step, by, other, now }: ConnectionMove): Connection {
  const answered = { ...pending, respondedAt: now };
  if (by === pending.requesterId) {
    return step === 'cancel' || step === 'end' ? { ...answered, status: 'cancelled' } : pending;
  }
  if (step === 'cancel') return pending;
  if (step === 'accept' || step === 'request') {
    return { ...answered, status: 'accepted', waitsUntil: {} };
  }
  const waitsUntil = { ...pending.waitsUntil, [other]: now + WAIT_AFTER_DECLINE };
  return { ...answered, status: 'declined', waitsUntil };
}

/** The connection after a move. A move that changes nothing, as a repeated one, gives `current`. */
export function applyMove(
  current: Connection | undefined,
  move: ConnectionMove,
): Connection | undefined {
  const { step, now } = move;
  if (current?.status === 'pending') return answer(current, move);
  if (current?.status === 'accepted') {
    return step === 'end' ? { ...current, status: 'cancelled', respondedAt: now } : current;
  }
  if (step === 'accept') throw new Refusal('not-found', 'This request is no longer open.');
  return step === 'request' ? request(current, move) : current;
}

interface Instant {
  toMillis(): number;
}

/** A connection as Firestore holds it. */
export interface ConnectionDocument extends Pick<
  Connection,
  'requesterId' | 'addresseeId' | 'status'
> {
  memberIds: string[];
  createdAt: Instant;
  respondedAt: Instant | null;
  waitsUntil: Record<string, Instant>;
  /** When an ended connection binds nobody any more, and Firestore may drop it. */
  expiresAt: Instant | null;
}

export function toConnection(stored: ConnectionDocument): Connection {
  return {
    ...pick(stored, ['requesterId', 'addresseeId', 'status']),
    createdAt: stored.createdAt.toMillis(),
    respondedAt: stored.respondedAt?.toMillis() ?? null,
    waitsUntil: mapValues(stored.waitsUntil, (until) => until.toMillis()),
  };
}
