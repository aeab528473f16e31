import { afterMessage } from '@/functions/src/chat/afterMessage';
import { fanOutReceipt } from '@/functions/src/chat/fanOut';

/** The emulator sends a listener all its documents after each commit, so this one holds only the newest. */
const NEWEST = 12;

/** Resolves, once it is listening, to the function that stops it. */
async function onWritten(query, handle) {
  const known = new Map((await query.get()).docs.map((doc) => [doc.ref.path, doc]));
  return new Promise((resolve, reject) => {
    const stop = query
      .orderBy('updatedAt', 'desc')
      .limit(NEWEST)
      .onSnapshot(({ docs }) => {
        for (const doc of docs) {
          const before = known.get(doc.ref.path);
          if (before?.updateTime.isEqual(doc.updateTime)) continue;
          known.set(doc.ref.path, doc);
          handle({
            id: doc.id,
            conversationId: doc.ref.parent.parent.id,
            before: before?.data(),
            after: doc.data(),
          });
        }
        resolve(stop);
      }, reject);
  });
}

/** Hands `dispatch` each run of chat's real triggers that the writes to `db` call for. */
export async function watchTriggers(db, dispatch) {
  const stoppers = await Promise.all([
    onWritten(db.collectionGroup('messages'), (change) =>
      dispatch((context) => afterMessage(context, change)),
    ),
    onWritten(db.collectionGroup('receipts'), (change) => {
      if (change.before) dispatch((context) => fanOutReceipt(context, change));
    }),
  ]);
  return () => stoppers.forEach((stop) => stop());
}
