import {
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  type Timestamp,
} from 'firebase/firestore';
import { noop } from 'es-toolkit/function/noop';
import { listenToQuery } from '../../listen';
import type { Remote } from '../../remote';
import { collectionIn } from './references';

/** As many as a header can name. */
const MOST_TYPISTS = 3;

function typingIn(remote: Remote, conversationId: string) {
  return collectionIn<{ typedAt: Timestamp | null }>(remote, conversationId, 'typing');
}

/** It matters only for a moment, so a failure is neither shown nor made up for. */
export function writeTyping(remote: Remote, conversationId: string): void {
  setDoc(doc(typingIn(remote, conversationId), remote.uid), { typedAt: serverTimestamp() }).catch(
    noop,
  );
}

/** Tells of each sign of typing after `since`. Without that, whatever is there at first is old. */
export function watchTyping(
  remote: Remote,
  conversationId: string,
  since: number | undefined,
  onTyping: (uid: string) => void,
) {
  let newestSeen = since;
  return listenToQuery(
    query(typingIn(remote, conversationId), orderBy('typedAt', 'desc'), limit(MOST_TYPISTS)),
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const signs = docs.map((each) => ({
        uid: each.id,
        at: each.data().typedAt?.toMillis() ?? 0,
      }));
      for (const { uid, at } of signs) {
        if (uid !== remote.uid && at > (newestSeen ?? Infinity)) onTyping(uid);
      }
      newestSeen = Math.max(newestSeen ?? 0, ...signs.map(({ at }) => at));
    },
    { signal: remote.signal, includeMetadataChanges: true, onRefused: noop },
  );
}
