import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/time';
import type { BlockChange } from '../core/area';
import { finishInTurn } from '../core/finishAll';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { blockRef } from '../people/documents';
import { personOf } from '../people/relations';
import { copyRef, locks, readLock, seals, showToRecipient, type StoredLock } from './documents';
import { announce, withdrawAnnouncement } from './notices';

/** Longer than any function runs, so a notice is sent again only if it failed or its sender died. */
const NOTICE_PATIENCE = 10 * MINUTE;

/** Whether a block stood at the opening time, or either account is gone. */
async function mustWithhold(
  context: Context,
  transaction: Transaction,
  lock: StoredLock,
  blockedSince: Timestamp | null,
) {
  if (blockedSince && blockedSince.toMillis() <= lock.opensAt.toMillis()) return true;
  const people = await Promise.all(
    [lock.senderId, lock.recipientId].map((uid) => personOf(context, uid, transaction)),
  );
  return people.some(({ isDeleted }) => isDeleted);
}

/** Gives the FutureLock if it falls to this caller to announce it. */
async function settleIn(context: Context, transaction: Transaction, id: string) {
  const { db, now } = context;
  const found = await readLock(db, transaction, id);
  if (!found || found.seal.isWithheld) return null;
  const { lock: stored, seal } = found;
  const block = await transaction.get(blockRef(db, stored.recipientId, stored.senderId));
  const blockedSince = block.data()?.createdAt ?? null;

  const isDue = stored.state === 'locked' && stored.opensAt.toMillis() <= now;
  const lock: StoredLock = isDue ? { ...stored, state: 'openable' } : stored;
  // After an outage, the seal remembers a block that stood on the day and was lifted since.
  const isWithheld =
    isDue && (await mustWithhold(context, transaction, lock, seal.blockedSince ?? blockedSince));
  const isShown = !isWithheld && !blockedSince;
  const owesNotice = isDue || (seal.noticeOverdueAt?.toMillis() ?? Infinity) <= now;
  const announces = owesNotice && isShown && lock.state === 'openable';
  const noticeOverdueAt = announces ? Timestamp.fromMillis(now + NOTICE_PATIENCE) : null;

  if (isDue) transaction.set(locks(db).doc(id), lock);
  transaction.update(seals(db).doc(id), {
    blockedSince,
    isWithheld,
    ...(owesNotice && { noticeOverdueAt }),
  });
  if (isShown) showToRecipient(db, transaction, id, lock);
  else transaction.delete(copyRef(db, id, lock));
  return announces ? lock : null;
}

/** Brings a FutureLock up to date with the time and with its recipient's blocks. */
export async function settle(context: Context, id: string): Promise<void> {
  const released = await context.db.runTransaction((transaction) =>
    settleIn(context, transaction, id),
  );
  if (!released) return;
  const wentOut = await announce(context, id, released);
  if (wentOut) await seals(context.db).doc(id).update({ noticeOverdueAt: null });
}

export function releaseDue(context: Context): Promise<void> {
  const { db } = context;
  const now = Timestamp.fromMillis(context.now);
  const visit = ({ id }: { id: string }) => settle(context, id);
  const due = locks(db).where('state', '==', 'locked').where('opensAt', '<=', now);
  return finishInTurn([
    () => forEachDocument(due, visit),
    () => forEachDocument(seals(db).where('noticeOverdueAt', '<=', now), visit),
  ]);
}

export function followBlock(
  context: Context,
  { blockerId, blockedId, isBlocked }: BlockChange,
): Promise<void> {
  const between = locks(context.db)
    .where('senderId', '==', blockedId)
    .where('recipientId', '==', blockerId);
  return forEachDocument(between, async (lock) => {
    await settle(context, lock.id);
    if (isBlocked && lock.data().state === 'openable')
      await withdrawAnnouncement(context, lock.id, blockerId);
  });
}
