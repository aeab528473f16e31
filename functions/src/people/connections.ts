import { mapValues } from 'es-toolkit';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import {
  applyMove,
  toConnection,
  WAIT_AFTER_DECLINE,
  type Connection,
  type ConnectionDocument,
  type ConnectionStep,
} from '@/domain/people/connection';
import { cardOf, type Person } from '@/domain/people/person';
import { Refusal } from '@/domain/refusal';
import { openDirectChat } from '../chat/joining';
import type { ActorContext } from '../core/caller';
import type { Context } from '../core/server';
import { liveStatusesOf } from '../status/statuses';
import { connectionRef, friendsOf } from './documents';
import { hasBlocked, personOf } from './relations';

function toDocument(connection: Connection, now: number): ConnectionDocument {
  const { requesterId, addresseeId, status, createdAt, respondedAt, waitsUntil } = connection;
  const hasEnded = status === 'declined' || status === 'cancelled';
  return {
    ...connection,
    memberIds: [requesterId, addresseeId],
    createdAt: Timestamp.fromMillis(createdAt),
    respondedAt: respondedAt === null ? null : Timestamp.fromMillis(respondedAt),
    waitsUntil: mapValues(waitsUntil, (until) => Timestamp.fromMillis(until)),
    expiresAt: hasEnded ? Timestamp.fromMillis(now + WAIT_AFTER_DECLINE) : null,
  };
}

/** A block by either side and a deleted account get the same answer. */
async function requireReachable(context: ActorContext, other: string, transaction: Transaction) {
  const { uid } = context;
  const [self, peer, ...blocked] = await Promise.all([
    personOf(context, uid, transaction),
    personOf(context, other, transaction),
    hasBlocked(context, uid, other, transaction),
    hasBlocked(context, other, uid, transaction),
  ]);
  if (uid === other || self.isDeleted || peer.isDeleted || blocked.includes(true)) {
    throw new Refusal('not-found', "This person isn't available.");
  }
  return { self, peer };
}

async function join(context: Context, transaction: Transaction, a: Person, b: Person) {
  const mirrorOf = async (person: Person) => ({
    ...cardOf(person),
    statuses: await liveStatusesOf(context, person.uid, transaction),
  });
  const [ofA, ofB] = await Promise.all([mirrorOf(a), mirrorOf(b)]);
  await openDirectChat(context, transaction, a.uid, b.uid);
  transaction.set(friendsOf(context.db, a.uid).doc(b.uid), ofB);
  transaction.set(friendsOf(context.db, b.uid).doc(a.uid), ofA);
}

/** Stores a move, with both members' mirrors of the connection. It ends the transaction's reads. */
export async function moveConnection(
  context: ActorContext,
  transaction: Transaction,
  step: ConnectionStep,
  other: string,
) {
  const { db, uid, now } = context;
  const ref = connectionRef(db, uid, other);
  const drawsCloser = step === 'request' || step === 'accept';
  const stored = (await transaction.get(ref)).data();
  const pair = drawsCloser && (await requireReachable(context, other, transaction));
  const before = stored && toConnection(stored);
  const after = applyMove(before, { step, by: uid, other, now });

  if (after && after !== before) {
    if (pair && after.status === 'accepted') await join(context, transaction, pair.self, pair.peer);
    if (before?.status === 'accepted') {
      transaction.delete(friendsOf(db, uid).doc(other)).delete(friendsOf(db, other).doc(uid));
    }
    transaction.set(ref, toDocument(after, now));
  }
  return { from: before?.status, to: after?.status };
}
