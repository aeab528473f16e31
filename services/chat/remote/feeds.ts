import { remove } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { unreachable } from '@/domain/refusal';
import { MINUTE } from '@/domain/time';
import { listenToQuery } from '../../listen';
import type { Arrival, FeedName } from '../arrival';
import type { Remote } from './references';
import { fromConversation, fromMessage, fromReceipt, fromSettings, millisOf } from './toArrival';
import { unlessRefused } from './unlessRefused';

/** A write is stamped before it commits, so it can appear behind a later one. Never by this much. */
export const OVERLAP = MINUTE;

/** The SDK holds every document of a listener in memory, so one listener takes no more than this. */
const PAGE_SIZE = 1000;

/** Its shape is the one that its feed's reader expects. */
type FeedDocument = QueryDocumentSnapshot<never>;

const READERS: Record<FeedName, (document: FeedDocument, uid: string) => Arrival> = {
  conversations: fromConversation,
  messages: (document) => fromMessage(document),
  receipts: fromReceipt,
  chatSettings: fromSettings,
};

function feedQuery({ firestore, uid }: Remote, feed: FeedName) {
  const addressed =
    feed === 'conversations'
      ? query(collection(firestore, feed), where('memberIds', 'array-contains', uid))
      : query(collectionGroup(firestore, feed), where('to', 'array-contains', uid));
  return query(addressed, orderBy('updatedAt')) as Query<never>;
}

function cursorAt(feed: FeedName, last: FeedDocument | undefined): Arrival<'cursor'> {
  return { type: 'cursor', feed, updatedAt: last ? millisOf(last.get('updatedAt')) : 0 };
}

/** All that a feed holds, and then its cursor. */
export async function fetchFeed(remote: Remote, feed: FeedName): Promise<Arrival[]> {
  const snapshot = await unlessRefused(remote, getDocsFromServer(feedQuery(remote, feed)));
  if (!snapshot) throw unreachable();
  const { docs } = snapshot;
  return [...docs.map((each) => READERS[feed](each, remote.uid)), cursorAt(feed, docs.at(-1))];
}

/**
 * Delivers all that changes after the cursor, for as long as the session lasts. When a listener's
 * page is full, the next starts where it ends. The full one stays open for writes that commit late.
 */
export function followFeed(
  remote: Remote,
  feed: FeedName,
  since: number,
  deliver: (arrivals: Arrival[]) => void,
): void {
  // Unlike a bound, a filter also keeps out this device's own writes until the server has stamped them.
  const start = Timestamp.fromMillis(since - OVERLAP);
  const recent = query(feedQuery(remote, feed), where('updatedAt', '>', start));
  const fullPages: { endsAt: number; close(): void }[] = [];

  function listenTo(rest: Query<never>) {
    const changed = new Map<string, FeedDocument>();
    let isFull = false;

    const close = listenToQuery(
      query(rest, limit(PAGE_SIZE)),
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') changed.delete(doc.ref.path);
          else changed.set(doc.ref.path, doc);
        }
        // Until the server has confirmed a snapshot, it may have gaps.
        if (snapshot.metadata.fromCache || changed.size === 0) return;

        const last = snapshot.docs.at(-1);
        const cursor = cursorAt(feed, last);
        if (last && snapshot.size === PAGE_SIZE && !isFull) {
          isFull = true;
          fullPages.push({ endsAt: cursor.updatedAt, close });
          listenTo(query(recent, startAfter(last)));
        }
        for (const page of remove(fullPages, ({ endsAt }) => endsAt + OVERLAP < cursor.updatedAt)) {
          page.close();
        }
        deliver([...[...changed.values()].map((each) => READERS[feed](each, remote.uid)), cursor]);
        changed.clear();
      },
      { signal: remote.signal, includeMetadataChanges: true },
    );
  }

  listenTo(recent);
}
