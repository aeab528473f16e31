import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { finishAll } from '../core/finishAll';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { moveConnection } from './connections';
import { blockChanges, blockRef, type BlockPair } from './documents';
import { hasBlocked, personOf } from './relations';
import { announceMove } from './requests';

/** Tells of the block as it stands now, so that a change which is finished late undoes no later one. */
async function tellAreas(context: Context, changeRef: DocumentReference, pair: BlockPair) {
  const change = { ...pair, isBlocked: await hasBlocked(context, pair.blockerId, pair.blockedId) };
  await finishAll(
    Object.values(context.areas).map((area) => area.onBlockChange?.(context, change)),
  );
  await changeRef.delete();
}

export async function block(context: ActorContext, blockedId: string): Promise<void> {
  const { db, uid, now } = context;
  const pair = { blockerId: uid, blockedId };
  const changeRef = blockChanges(db).doc();
  const move = await db.runTransaction(async (transaction) => {
    const target = await personOf(context, blockedId, transaction);
    if (blockedId === uid || target.isDeleted) {
      throw new Refusal('not-found', "This account can't be blocked.");
    }
    const stands = await hasBlocked(context, uid, blockedId, transaction);
    const ending = await moveConnection(context, transaction, 'end', blockedId);
    if (!stands) {
      const createdAt = Timestamp.fromMillis(now);
      transaction.set(blockRef(db, uid, blockedId), { ...pair, createdAt });
    }
    transaction.set(changeRef, pair);
    return ending;
  });
  await Promise.all([
    tellAreas(context, changeRef, pair).catch(context.reportError),
    announceMove(context, blockedId, move),
  ]);
}

export async function unblock(context: ActorContext, blockedId: string): Promise<void> {
  const { db, uid } = context;
  const pair = { blockerId: uid, blockedId };
  const changeRef = blockChanges(db).doc();
  await db
    .batch()
    .delete(blockRef(db, uid, blockedId))
    .set(changeRef, pair)
    .commit();
  await tellAreas(context, changeRef, pair).catch(context.reportError);
}

export function finishBlockChanges(context: Context): Promise<void> {
  return forEachDocument(blockChanges(context.db), (change) =>
    tellAreas(context, change.ref, change.data()),
  );
}
