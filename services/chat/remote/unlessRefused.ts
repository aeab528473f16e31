import { FirebaseError } from 'firebase/app';
import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';
import { unreachable } from '@/domain/refusal';
import type { Remote } from '../../remote';

const FINAL = ['permission-denied', 'invalid-argument', 'not-found'];

/** A missing index or a bug, which the operator must hear of. */
const FAULTS = ['failed-precondition', 'internal', 'unimplemented'];

/** Any admitted device may ask this, and no listener is open that could answer in the server's place. */
function confirmAdmission({ firestore, uid }: Remote) {
  const own = where('memberIds', 'array-contains', uid);
  return getDocsFromServer(query(collection(firestore, 'conversations'), own, limit(1)));
}

/** Gives null if the server's answer is no, and throws if it is worth asking again. */
export async function unlessRefused<Result>(
  remote: Remote,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof FirebaseError) || FAULTS.includes(error.code)) throw error;
    if (!FINAL.includes(error.code)) throw unreachable();
    // A device whose sign-in has lapsed is refused everything, which must cost it nothing queued.
    await confirmAdmission(remote).catch(() => Promise.reject(unreachable()));
    return null;
  }
}
