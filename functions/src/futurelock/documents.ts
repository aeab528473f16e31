import { invariant } from 'es-toolkit';
import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import { isNoteToSelf, type LockDocument } from '@/domain/futurelock/lock';
import { typedCollection } from '../core/collection';
import type { Envelope } from './envelope';

export type StoredLock = LockDocument<Timestamp>;

/** The part of a FutureLock that no member reads: its content, and all that would betray a block. */
interface Seal {
  envelope: Envelope;
  /** Outside the envelope too, so that erasing the encrypted file takes no secret. */
  mediaKey: string | null;
  blockedSince: Timestamp | null;
  /** It is never to be delivered. */
  isWithheld: boolean;
  /** Stands from the release until the notice has gone out. */
  noticeOverdueAt: Timestamp | null;
}

export const locks = (db: Firestore) => typedCollection<StoredLock>(db, 'futureLocks');
export const seals = (db: Firestore) => typedCollection<Seal>(db, 'futureLockSeals');

/** The recipient reads a copy, which a block can take away without touching what the sender reads. */
export const copyRef = (db: Firestore, id: string, { recipientId }: StoredLock) =>
  typedCollection<StoredLock>(db, `profiles/${recipientId}/receivedLocks`).doc(id);

export async function readLock(db: Firestore, transaction: Transaction, id: string) {
  const lock = (await transaction.get(locks(db).doc(id))).data();
  if (!lock) return null;
  const seal = (await transaction.get(seals(db).doc(id))).data();
  invariant(seal, `FutureLock ${id} has no seal.`);
  return { lock, seal };
}

export function showToRecipient(
  db: Firestore,
  transaction: Transaction,
  id: string,
  lock: StoredLock,
): void {
  if (!isNoteToSelf(lock)) transaction.set(copyRef(db, id, lock), lock);
}
