import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { finishInTurn } from '../core/finishAll';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { copyRef, locks, readLock, seals, type StoredLock } from './documents';

function eraseDocuments({ db }: Context, transaction: Transaction, id: string, lock: StoredLock) {
  transaction
    .delete(locks(db).doc(id))
    .delete(seals(db).doc(id))
    .delete(copyRef(db, id, lock));
}

export async function deleteLock(context: ActorContext, { id }: { id: string }): Promise<void> {
  const { db, uid, now } = context;
  const mediaKey = await db.runTransaction(async (transaction) => {
    const found = await readLock(db, transaction, id);
    if (found?.lock.senderId !== uid) return null;
    if (found.lock.state !== 'locked' || found.lock.opensAt.toMillis() <= now) {
      throw new Refusal('failed-precondition', "Its day has come, so it can't be deleted.");
    }
    eraseDocuments(context, transaction, id, found.lock);
    return found.seal.mediaKey;
  });
  // The file's key is gone, so a file that stays behind can be read by nobody.
  if (mediaKey) await context.media?.delete(mediaKey).catch(context.reportError);
}

/** What a deleted member has already delivered stays with its recipient, as a chat message does. */
function eraseUnlessDelivered(context: Context, uid: string, id: string): Promise<void> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const found = await readLock(db, transaction, id);
    if (!found) return;
    const { lock, seal } = found;
    if (lock.recipientId !== uid && lock.state !== 'locked' && !seal.isWithheld) return;
    // The file goes first, so that a failure leaves something for the next try to find.
    if (seal.mediaKey) await context.media?.delete(seal.mediaKey);
    eraseDocuments(context, transaction, id, lock);
  });
}

export function eraseLocksOf(context: Context, uid: string): Promise<void> {
  const all = locks(context.db);
  const visit = ({ id }: { id: string }) => eraseUnlessDelivered(context, uid, id);
  return finishInTurn([
    () => forEachDocument(all.where('recipientId', '==', uid), visit),
    () => forEachDocument(all.where('senderId', '==', uid), visit),
  ]);
}
