import { Timestamp } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { moveConnection, type ActorContext } from './connections';
import { blockRef } from './documents';
import { hasBlocked, personOf } from './relations';
import { announceMove } from './requests';

async function tellAreas(context: ActorContext, blockedId: string, isBlocked: boolean) {
  const change = { blockerId: context.uid, blockedId, isBlocked };
  await Promise.all(
    Object.values(context.areas).map(async (area) => area.onBlockChange?.(context, change)),
  );
}

export async function block(context: ActorContext, blockedId: string): Promise<void> {
  const { db, uid, now } = context;
  const move = await db.runTransaction(async (transaction) => {
    const target = await personOf(context, blockedId, transaction);
    if (blockedId === uid || target.isDeleted) {
      throw new Refusal('not-found', "This account can't be blocked.");
    }
    const stands = await hasBlocked(context, uid, blockedId, transaction);
    const ending = await moveConnection(context, transaction, 'end', blockedId);
    if (!stands) {
      const createdAt = Timestamp.fromMillis(now);
      transaction.set(blockRef(db, uid, blockedId), { blockerId: uid, blockedId, createdAt });
    }
    return ending;
  });
  await Promise.all([tellAreas(context, blockedId, true), announceMove(context, blockedId, move)]);
}

export async function unblock(context: ActorContext, blockedId: string): Promise<void> {
  await blockRef(context.db, context.uid, blockedId).delete();
  await tellAreas(context, blockedId, false);
}
