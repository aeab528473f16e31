import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { LockContent } from '@/domain/futurelock/lock';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { hasBlocked } from '../people/relations';
import { settle } from './delivery';
import { locks, readLock, showToRecipient, type StoredLock } from './documents';
import { openEnvelope } from './envelope';
import { readKeyring } from './keyring';
import { withdrawAnnouncement } from './notices';

const notFound = () => new Refusal('not-found', "This FutureLock isn't available.");

async function requireReadable(context: ActorContext, transaction: Transaction, id: string) {
  const { db, uid, now } = context;
  const found = await readLock(db, transaction, id);
  if (!found) throw notFound();
  const { lock, seal } = found;

  if (uid === lock.recipientId) {
    if (seal.isWithheld || (await hasBlocked(context, uid, lock.senderId, transaction)))
      throw notFound();
  } else if (uid !== lock.senderId) {
    throw notFound();
  } else if (lock.state !== 'opened') {
    throw new Refusal('failed-precondition', 'You can read it again once it has been opened.');
  }
  if (lock.state === 'locked' || now < lock.opensAt.toMillis()) {
    throw new Refusal('failed-precondition', 'This FutureLock is still locked.');
  }
  return found;
}

/** Serves the content: to the recipient from its time on, and after that to the sender too. */
export async function openLock(
  context: ActorContext,
  { id }: { id: string },
): Promise<LockContent> {
  const { db, uid, now } = context;
  const waiting = (await locks(db).doc(id).get()).data();
  if (waiting?.state === 'locked' && waiting.recipientId === uid) await settle(context, id);

  const { content, isFirstTime } = await db.runTransaction(async (transaction) => {
    const { lock, seal } = await requireReadable(context, transaction, id);
    const terms = { ...lock, id, opensAt: lock.opensAt.toMillis() };
    const content = openEnvelope(readKeyring(), terms, seal.envelope);

    const isFirstTime = lock.state === 'openable';
    if (isFirstTime) {
      const opened: StoredLock = { ...lock, state: 'opened', openedAt: Timestamp.fromMillis(now) };
      transaction.set(locks(db).doc(id), opened);
      showToRecipient(db, transaction, id, opened);
    }
    return { content, isFirstTime };
  });

  if (isFirstTime) await withdrawAnnouncement(context, id, uid);
  return content;
}
