import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { StatusDocument, StatusEntry } from '@/domain/status/status';
import { typedCollection } from '../core/collection';
import type { Context } from '../core/server';
import { updateMirrors } from '../people/mirrors';

export const statuses = (db: Firestore) =>
  typedCollection<StatusDocument<Timestamp>>(db, 'statuses');

/** Oldest first. */
export async function liveStatusesOf(
  { db, now }: Context,
  ownerId: string,
  transaction?: Transaction,
): Promise<StatusEntry[]> {
  const live = statuses(db)
    .where('ownerId', '==', ownerId)
    .where('expiresAt', '>', Timestamp.fromMillis(now))
    .orderBy('expiresAt');
  const { docs } = await (transaction ? transaction.get(live) : live.get());
  return docs.map((each) => ({ id: each.id, createdAt: each.data().createdAt.toMillis() }));
}

/** Tells a member's connections which of their statuses are live, and nothing of what is in them. */
export function shareStatuses(context: Context, ownerId: string): Promise<void> {
  return updateMirrors(context, ownerId, async () => ({
    statuses: await liveStatusesOf(context, ownerId),
  }));
}
