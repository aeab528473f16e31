import { query, where, type QueryDocumentSnapshot, type Timestamp } from 'firebase/firestore';
import type { Lock, LockDocument } from '@/domain/futurelock/lock';
import { typedCollection } from '../collection';
import { listenToServer } from '../listen';
import type { Remote } from '../remote';

/** A note to oneself is among the sent ones only. */
export type Side = 'sent' | 'received';

function toLock(snapshot: QueryDocumentSnapshot<LockDocument<Timestamp>>): Lock {
  const lock = snapshot.data();
  return {
    ...lock,
    id: snapshot.id,
    createdAt: lock.createdAt.toMillis(),
    opensAt: lock.opensAt.toMillis(),
    openedAt: lock.openedAt?.toMillis() ?? null,
  };
}

export function watchLocks(
  { firestore, uid, signal }: Remote,
  side: Side,
  next: (locks: Lock[]) => void,
): void {
  const locksAt = (path: string) => typedCollection<LockDocument<Timestamp>>(firestore, path);
  const found =
    side === 'sent'
      ? query(locksAt('futureLocks'), where('senderId', '==', uid))
      : locksAt(`profiles/${uid}/receivedLocks`);
  listenToServer(found, signal, ({ docs }) => next(docs.map(toLock)));
}
