import { afterMessage } from '@/functions/src/chat/afterMessage';
import { fanOutReceipt } from '@/functions/src/chat/fanOut';

/** Resolves, once it is listening, to the function that stops it. */
function onWritten(query, handle) {
  const known = new Map();
  let isListening = false;
  return new Promise((resolve, reject) => {
    const stop = query.onSnapshot((snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const before = known.get(doc.ref.path);
        const after = type === 'removed' ? undefined : doc.data();
        known.set(doc.ref.path, after);
        if (isListening)
          handle({ id: doc.id, conversationId: doc.ref.parent.parent.id, before, after });
      }
      isListening = true;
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
      if (change.before && change.after) dispatch((context) => fanOutReceipt(context, change));
    }),
  ]);
  return () => stoppers.forEach((stop) => stop());
}
