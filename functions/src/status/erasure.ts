import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { StatusDocument } from '@/domain/status/status';
import type { MemberContext } from '../core/caller';
import { finishInTurn } from '../core/finishAll';
import { deleteAll, forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { shareStatuses, statuses } from './statuses';

type StoredStatus = DocumentSnapshot<StatusDocument<Timestamp>>;

/** Each has pages of mirrors and views of its own. */
const STATUSES_AT_ONCE = 20;

/** The status itself goes last, so that the sweep finds an erasure that was cut short. */
async function erase(context: Context, stored: StoredStatus): Promise<void> {
  const status = stored.data();
  if (!status) return;
  await deleteAll(stored.ref.collection('views'));
  if (status.kind !== 'text') await context.media?.delete(status.mediaKey);
  await stored.ref.delete();
}

export async function eraseIfExpired(context: Context, id: string): Promise<void> {
  const stored = await statuses(context.db).doc(id).get();
  const status = stored.data();
  if (!status || status.expiresAt.toMillis() > context.now) return;
  await shareStatuses(context, status.ownerId);
  await erase(context, stored);
}

export function eraseExpired(context: Context): Promise<void> {
  const expired = statuses(context.db).where('expiresAt', '<=', Timestamp.fromMillis(context.now));
  return forEachDocument(expired, ({ id }) => eraseIfExpired(context, id), {
    pageSize: STATUSES_AT_ONCE,
  });
}

/** Deleting is expiring early: the rules refuse the status from the first write on. */
export async function deleteStatus(context: MemberContext, { id }: { id: string }): Promise<void> {
  const ref = statuses(context.db).doc(id);
  await context.db.runTransaction(async (transaction) => {
    const status = (await transaction.get(ref)).data();
    if (status?.ownerId === context.uid)
      transaction.update(ref, { expiresAt: Timestamp.fromMillis(0) });
  });
  await eraseIfExpired(context, id);
}

/** The mirrors need no word: they go with the member's connections. */
export function eraseStatusesOf(context: Context, uid: string): Promise<void> {
  const own = statuses(context.db).where('ownerId', '==', uid);
  const views = context.db.collectionGroup('views').where('viewerId', '==', uid);
  return finishInTurn([
    () => forEachDocument(own, (status) => erase(context, status)),
    () => deleteAll(views),
  ]);
}
