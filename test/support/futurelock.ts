import { DAY } from '@/domain/time';
import { settle } from '@/functions/src/futurelock/delivery';
import { sealLock } from '@/functions/src/futurelock/sealing';
import { db, serverContext } from './admin';
import { randomId } from './client';

export const SECRET_TEXT = 'The key is under the blue flowerpot.';

/** The day that is so many days from now, in UTC. */
export const dayIn = (days) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

/** The input of `seal`, together with the time at which it should open. */
export function letterFor(sender, recipient, { day = dayIn(2), ...fields } = {}) {
  return {
    id: `${sender.uid}_${randomId()}`,
    revision: randomId(),
    recipientId: recipient.uid,
    text: SECRET_TEXT,
    attachment: null,
    day,
    zone: 'UTC',
    opensAt: Date.parse(day),
    ...fields,
  };
}

/** Seals through the server's own code. No timer is set, so only a sweep or an opening releases it. */
export async function seal(sender, recipient, { daysAgo = 0, ...fields } = {}) {
  const letter = letterFor(sender, recipient, fields);
  const context = { ...(await serverContext()), timers: { async schedule() {} } };
  await sealLock({ ...context, uid: sender.uid, now: context.now - daysAgo * DAY }, letter);
  return letter;
}

/** One that was sealed a year ago and has just been released. */
export async function released(sender, recipient, fields = {}) {
  const letter = await seal(sender, recipient, { daysAgo: 366, day: dayIn(-1), ...fields });
  await settle(await serverContext(), letter.id);
  return letter;
}

export const storedLock = async ({ id }) => (await db.doc(`futureLocks/${id}`).get()).data();

/** All that Firestore holds of one FutureLock: the sender's document, the seal, the recipient's copy. */
export async function documentsOf({ id, recipientId }) {
  const paths = [
    `futureLocks/${id}`,
    `futureLockSeals/${id}`,
    `profiles/${recipientId}/receivedLocks/${id}`,
  ];
  const found = await db.getAll(...paths.map((path) => db.doc(path)));
  return found.flatMap((each) => each.data() ?? []);
}

export async function locksSentBy({ uid }) {
  const { docs } = await db.collection('futureLocks').where('senderId', '==', uid).get();
  return docs.map((each) => ({
    ...each.data(),
    id: each.id,
    opensAt: each.get('opensAt').toMillis(),
  }));
}
