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
  type QuerySnapshot,
} from 'firebase/firestore';
import { unreachable } from '@/domain/refusal';
import { MINUTE, SECOND } from '@/domain/time';
import { listenToQuery } from '../../listen';
import type { Remote } from '../../remote';
import type { Arrival, FeedName } from '../arrival';
import { fromConversation, fromMessage, fromReceipt, fromSettings, millisOf } from './toArrival';
import { unlessRefused } from './unlessRefused';

/** A write is stamped before it commits, so it can appear behind a later one. Never by this much. */
export const OVERLAP = MINUTE;

// The SDK holds all of a listener's documents in memory, and goes through them at each change.
const LIVE_PAGE_SIZE = 20;
const CATCH_UP_PAGE_SIZE = 2500;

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

function cursorAt(
  feed: FeedName,
  last: FeedDocument | undefined,
  isBehind = false,
): Arrival<'cursor'> {
  return { type: 'cursor', feed, updatedAt: last ? millisOf(last.get('updatedAt')) : 0, isBehind };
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
  // Unlike a bound, a filter keeps this device's own writes out until the server has stamped them.
  const start = Timestamp.fromMillis(since - OVERLAP);
  const recent = query(feedQuery(remote, feed), where('updatedAt', '>', start));
  const fullPages: { endsAt: number; close(): void }[] = [];

  function listenTo(rest: Query<never>, size: number) {
    const changed = new Map<string, FeedDocument>();
    // A catch-up that has reached the present hands over to a small page.
    const fullAt = size === CATCH_UP_PAGE_SIZE ? LIVE_PAGE_SIZE : size;
    let isFirst = true;
    let isFull = false;

    function take({ docs }: QuerySnapshot<never>) {
      const last = docs.at(-1);
      // A page that fills at a stroke, as on reconnecting, probably has more behind it.
      const cursor = cursorAt(feed, last, !isFull && docs.length === size && changed.size > 1);
      const startsFull = isFirst && docs.length === size;
      for (const page of remove(fullPages, ({ endsAt }) => endsAt + OVERLAP < cursor.updatedAt)) {
        // Freeing a page takes the SDK a while, and what has just arrived goes first.
        setTimeout(page.close, SECOND);
      }
      if (startsFull && size < CATCH_UP_PAGE_SIZE) {
        // Left open, this page would have the SDK sort the whole catch-up into it and out again.
        close();
        listenTo(rest, CATCH_UP_PAGE_SIZE);
      } else if (docs.length >= fullAt && !isFull) {
        isFull = true;
        fullPages.push({ endsAt: cursor.updatedAt, close });
        // Pages grow while they fill faster than they close, so a flood needs few listeners.
        const nextSize = startsFull ? CATCH_UP_PAGE_SIZE : LIVE_PAGE_SIZE * fullPages.length;
        listenTo(query(recent, startAfter(last)), nextSize);
      }
      deliver([...Array.from(changed.values(), (each) => READERS[feed](each, remote.uid)), cursor]);
      changed.clear();
      isFirst = false;
    }

    const close = listenToQuery(
      query(rest, limit(size)),
      (snapshot) => {
        for (const { type, doc } of snapshot.docChanges()) {
          if (type === 'removed') changed.delete(doc.ref.path);
          else changed.set(doc.ref.path, doc);
        }
        // Until the server has confirmed a snapshot, it may have gaps.
        if (!snapshot.metadata.fromCache && (isFirst || changed.size > 0)) take(snapshot);
      },
      { signal: remote.signal, includeMetadataChanges: true },
    );
  }

  listenTo(recent, LIVE_PAGE_SIZE);
}
