import { sortBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { lapsedDevices } from './records';

/** Each push reads all of a member's devices, and a reset or a deletion ends them in one commit. */
export const MAX_DEVICES = 50;

const lastUseOf = (record: QueryDocumentSnapshot): number =>
  (record.get('lastSeenAt') ?? record.createTime).toMillis();

const longestIdle = (records: QueryDocumentSnapshot[]) =>
  sortBy(records, [lastUseOf]).slice(0, -MAX_DEVICES);

/** Keeps the most recently used of the admitted devices, and as many of the lapsed ones. */
export async function signOutSurplusDevices(
  { db }: Server,
  uid: string,
  admitted: QueryDocumentSnapshot[],
): Promise<void> {
  const lapsed = await lapsedDevices(db).where('uid', '==', uid).get();
  await Promise.all([admitted, lapsed.docs].flatMap(longestIdle).map(({ ref }) => ref.delete()));
}
