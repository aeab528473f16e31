import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

/** Read in a transaction, an answer holds until that commits. */
export function read<Data>(ref: DocumentReference<Data>, transaction?: Transaction) {
  return transaction ? transaction.get(ref) : ref.get();
}

function unlessMissing(error: { code?: GrpcStatus }): void {
  if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

export async function updateIfExists(ref: DocumentReference, fields: DocumentData): Promise<void> {
  await ref.update(fields).catch(unlessMissing);
}

/** Many writes go in each request, and one that fails stops no other. */
export async function updateThoseThatExist(
  db: Firestore,
  refs: DocumentReference[],
  fields: DocumentData,
): Promise<void> {
  const writer = db.bulkWriter({ throttling: false });
  const updates = refs.map((ref) => writer.update(ref, fields).catch(unlessMissing));
  await Promise.all([...updates, writer.close()]);
}
