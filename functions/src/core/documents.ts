import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

/** Read in a transaction, an answer holds until that commits. */
export function read<Data>(ref: DocumentReference<Data>, transaction?: Transaction) {
  return transaction ? transaction.get(ref) : ref.get();
}

export async function updateIfExists(ref: DocumentReference, fields: DocumentData): Promise<void> {
  await ref.update(fields).catch((error: { code?: GrpcStatus }) => {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  });
}
