import { randomUUID } from 'node:crypto';
import { localDayOf } from '@/domain/futurelock/days';
import { DAY } from '@/domain/time';
import type { Context } from '@/functions/src/core/server';
import { settle } from '@/functions/src/futurelock/delivery';
import { openLock } from '@/functions/src/futurelock/opening';
import { sealLock } from '@/functions/src/futurelock/sealing';

/** One to open now, one on its way, a note to oneself and one that the friend has read. */
export async function sampleFutureLocks(context: Context, uid: string, friendId: string) {
  const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const inDays = (days: number) => context.now + days * DAY;

  async function seal(
    senderId: string,
    recipientId: string,
    [sealedIn, opensIn]: [number, number],
    text: string,
  ) {
    const id = `${senderId}_${randomUUID()}`;
    const letter = { recipientId, text, attachment: null, day: localDayOf(inDays(opensIn)) };
    await sealLock(
      { ...context, uid: senderId, now: inDays(sealedIn) },
      { ...letter, id, revision: randomUUID(), zone },
    );
    await settle(context, id);
    return id;
  }

  await seal(
    friendId,
    uid,
    [-366, -1],
    "A year ago tonight we missed the last train and walked home along the river.\n\nYou swore you'd learn to sail by now. Well? I'm free on Saturday.",
  );
  await seal(friendId, uid, [-20, 12], 'Happy birthday! I wrote this a month early, for once.');
  await seal(uid, uid, [-3, 3600], 'Do you still have the yellow bicycle? Ring Mum.');
  const read = await seal(uid, friendId, [-90, -30], "First day at the new job. You'll be great.");
  await openLock({ ...context, uid: friendId, now: inDays(-30) }, { id: read });
}
