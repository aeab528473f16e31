import { Timestamp } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import type { futureLockApi } from '@/domain/futurelock/api';
import { checkOpenDay, opensAtFor } from '@/domain/futurelock/opensAt';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { requireOwn } from '../core/ownership';
import { requireConnected } from '../people/relations';
import { locks, seals, showToRecipient, type StoredLock } from './documents';
import { sealEnvelope } from './envelope';
import { readKeyring } from './keyring';

const sealedBefore = () =>
  new Refusal(
    'already-exists',
    'This was sealed before your last changes. You can delete that one under Locked, and seal this again.',
  );

export async function sealLock(
  context: ActorContext,
  { id, revision, recipientId, day, zone, text, attachment }: InputOf<typeof futureLockApi.seal>,
): Promise<void> {
  const { db, uid: senderId, now } = context;
  requireOwn(context, id, attachment?.mediaKey);

  const sealed = await db.runTransaction(async (transaction) => {
    // A repeat succeeds even if its day has come, or the connection has ended, in the meantime.
    const former = (await transaction.get(locks(db).doc(id))).data();
    if (former?.revision === revision) return former;
    if (former) throw sealedBefore();

    checkOpenDay(day, zone, now);
    if (recipientId !== senderId)
      await requireConnected(context, senderId, recipientId, transaction);

    const opensAt = opensAtFor(day, zone).getTime();
    const lock: StoredLock = {
      senderId,
      recipientId,
      revision,
      createdAt: Timestamp.fromMillis(now),
      opensAt: Timestamp.fromMillis(opensAt),
      state: 'locked',
      openedAt: null,
    };
    transaction.create(locks(db).doc(id), lock);
    transaction.create(seals(db).doc(id), {
      envelope: sealEnvelope(
        readKeyring(),
        { id, senderId, recipientId, opensAt },
        { text, attachment },
      ),
      mediaKey: attachment?.mediaKey ?? null,
      blockedSince: null,
      isWithheld: false,
      noticeOverdueAt: null,
    });
    showToRecipient(db, transaction, id, lock);
    return lock;
  });

  await context.timers
    .schedule({ area: 'futurelock', id, at: sealed.opensAt.toMillis() })
    .catch(context.reportError);
}
