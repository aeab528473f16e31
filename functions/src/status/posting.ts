import { Timestamp } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import { checkVideoLength } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';
import type { statusApi } from '@/domain/status/api';
import {
  expiryOf,
  MAX_LIVE_STATUSES,
  MAX_STATUS_VIDEO_SEC,
  mediaKeyOf,
} from '@/domain/status/status';
import type { ActorContext } from '../core/caller';
import { requireOwn } from '../core/ownership';
import { liveStatusesOf, shareStatuses, statuses } from './statuses';

/** Posting an id again, as after a lost answer, replaces its content and keeps its times. */
export async function postStatus(
  context: ActorContext,
  { id, content }: InputOf<typeof statusApi.post>,
): Promise<void> {
  const { db, uid, now } = context;
  const mediaKey = mediaKeyOf(content);
  requireOwn(context, id, mediaKey);
  if (content.kind === 'video') checkVideoLength(content.durationSec, MAX_STATUS_VIDEO_SEC);

  const ref = statuses(db).doc(id);
  const { expiresAt, formerKey } = await db.runTransaction(async (transaction) => {
    const former = (await transaction.get(ref)).data();
    if (!former && (await liveStatusesOf(context, uid, transaction)).length >= MAX_LIVE_STATUSES) {
      throw new Refusal(
        'resource-exhausted',
        `You can have up to ${MAX_LIVE_STATUSES} statuses at a time. Delete one first.`,
      );
    }
    const createdAt = former?.createdAt.toMillis() ?? now;
    const expiry = expiryOf({ createdAt });
    transaction.set(ref, {
      ...content,
      ownerId: uid,
      createdAt: Timestamp.fromMillis(createdAt),
      expiresAt: Timestamp.fromMillis(expiry),
    });
    return { expiresAt: expiry, formerKey: mediaKeyOf(former) };
  });

  await Promise.all([
    shareStatuses(context, uid),
    context.timers.schedule({ area: 'status', id, at: expiresAt }).catch(context.reportError),
    formerKey && formerKey !== mediaKey && context.media?.delete(formerKey),
  ]);
}
