import { finishInTurn } from '../core/finishAll';
import { deleteAll, forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { blocks, connections, friendsOf } from './documents';

function eraseConnections({ db }: Context, uid: string): Promise<void> {
  const own = connections(db).where('memberIds', 'array-contains', uid);
  return forEachDocument(own, (connection) => {
    const { requesterId, addresseeId } = connection.data();
    return db
      .batch()
      .delete(connection.ref)
      .delete(friendsOf(db, requesterId).doc(addresseeId))
      .delete(friendsOf(db, addresseeId).doc(requesterId))
      .commit();
  });
}

/** Reports stay, so that deleting an account erases no evidence against it. */
export function eraseRelations(context: Context, uid: string): Promise<void> {
  const all = blocks(context.db);
  return finishInTurn([
    () => eraseConnections(context, uid),
    () => deleteAll(all.where('blockerId', '==', uid)),
    () => deleteAll(all.where('blockedId', '==', uid)),
  ]);
}
