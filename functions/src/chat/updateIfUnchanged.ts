import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

/** Gives false if the document has changed since it was read. Unlike a transaction, it locks nothing. */
export async function updateIfUnchanged(
  { ref, updateTime }: DocumentSnapshot,
  fields: Record<string, unknown>,
): Promise<boolean> {
  try {
    await ref.update(fields, { lastUpdateTime: updateTime });
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
