import type { Query, QueryDocumentSnapshot } from 'firebase/firestore';
import { listenToQuery } from '../../listen';

/** Its shape is the one that its feed's reader expects. */
export type FeedDocument = QueryDocumentSnapshot<never>;

export interface PageUpdate {
  docs: FeedDocument[];
  /** Those of them that are new or different since the last update. */
  changed: FeedDocument[];
  isFirst: boolean;
}

export interface Page {
  /** False while the server may hold something for it that it has yet to get. */
  isConfirmed(): boolean;
  close(): void;
}

/** One listener of a feed. It tells only of what the server has confirmed: the rest may have gaps. */
export function openPage(
  found: Query<never>,
  signal: AbortSignal,
  take: (update: PageUpdate) => void,
): Page {
  const changed = new Map<string, FeedDocument>();
  let isFirst = true;
  let isConfirmed = false;

  const close = listenToQuery(
    found,
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') changed.delete(doc.ref.path);
        else changed.set(doc.ref.path, doc);
      }
      isConfirmed = !snapshot.metadata.fromCache;
      if (!isConfirmed || (!isFirst && changed.size === 0)) return;
      take({ docs: snapshot.docs, changed: [...changed.values()], isFirst });
      changed.clear();
      isFirst = false;
    },
    { signal, includeMetadataChanges: true, onInterrupted: () => (isConfirmed = false) },
  );

  return { close, isConfirmed: () => isConfirmed };
}
