import { doc, getDocFromServer, query, where, type Firestore } from 'firebase/firestore';
import { idSchema } from '@/domain/ids';
import { toConnection, type Connection, type ConnectionDocument } from '@/domain/people/connection';
import { toPerson, type Card, type Person } from '@/domain/people/person';
import { unreachable } from '@/domain/refusal';
import { typedCollection } from '../collection';
import { listenToDocument, listenToServer } from '../listen';
import type { Remote } from '../remote';

const profileRef = (firestore: Firestore, uid: string) =>
  doc(typedCollection<Card>(firestore, 'profiles'), uid);

export async function fetchPerson(firestore: Firestore, uid: string): Promise<Person> {
  const ref = profileRef(firestore, idSchema.validateSync(uid));
  const profile = await getDocFromServer(ref).catch(() => Promise.reject(unreachable()));
  return toPerson(uid, profile.data());
}

export function watchSelf({ firestore, uid, signal }: Remote, next: (self: Person) => void): void {
  listenToDocument(
    profileRef(firestore, uid),
    (profile) => {
      if (profile.exists()) next(toPerson(uid, profile.data()));
    },
    { signal },
  );
}

export function watchFriends(
  { firestore, uid, signal }: Remote,
  next: (friends: Person[]) => void,
): void {
  listenToServer(typedCollection<Card>(firestore, `profiles/${uid}/friends`), signal, ({ docs }) =>
    next(docs.map((friend) => toPerson(friend.id, friend.data()))),
  );
}

export function watchRequests(
  { firestore, uid, signal }: Remote,
  next: (requests: Connection[]) => void,
): void {
  const unaccepted = query(
    typedCollection<ConnectionDocument>(firestore, 'connections'),
    where('memberIds', 'array-contains', uid),
    where('status', 'in', ['pending', 'declined', 'cancelled']),
  );
  listenToServer(unaccepted, signal, ({ docs }) =>
    next(docs.map((each) => toConnection(each.data()))),
  );
}

export function watchBlocked(
  { firestore, uid, signal }: Remote,
  next: (uids: string[]) => void,
): void {
  const own = query(
    typedCollection<{ blockedId: string }>(firestore, 'blocks'),
    where('blockerId', '==', uid),
  );
  listenToServer(own, signal, ({ docs }) => next(docs.map((block) => block.data().blockedId)));
}
