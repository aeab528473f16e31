import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { blocks, connections, friendsOf } from './documents';

/** Reports stay, so that deleting an account erases no evidence against it. */
export async function eraseRelations({ db }: Context, uid: string): Promise<void> {
  await forEachDocument(connections(db).where('memberIds', 'array-contains', uid), (connection) => {
    const { requesterId, addresseeId } = connection.data();
    return db
      .batch()
      .delete(connection.ref)
      .delete(friendsOf(db, requesterId).doc(addresseeId))
      .delete(friendsOf(db, addresseeId).doc(requesterId))
      .commit();
  });
  for (const side of ['blockerId', 'blockedId']) {
    await forEachDocument(blocks(db).where(side, '==', uid), ({ ref }) => ref.delete());
  }
}
