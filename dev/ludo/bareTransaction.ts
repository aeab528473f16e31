import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { idSchema } from '@/domain/ids';

/** The least that a move judged by a server can cost, for the `ludo` benchmark to compare with. */
export const bareTransaction = onCall(async ({ data }) => {
  const db = getFirestore();
  const counter = db.collection('bare').doc(idSchema.validateSync(data));
  await db.runTransaction(async (transaction) => {
    const count = Number((await transaction.get(counter)).get('count') ?? 0);
    transaction.set(counter, { count: count + 1 });
  });
});
