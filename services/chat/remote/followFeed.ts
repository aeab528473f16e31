import { endAt, limit, query, startAfter, Timestamp, where, type Query } from 'firebase/firestore';
import { MINUTE, SECOND } from '@/domain/time';
import type { Remote } from '../../remote';
import type { Arrival, FeedName } from '../arrival';
import { openPage, type FeedDocument, type Page, type PageUpdate } from './feedPage';
import { feedQuery, stampOf, toArrivals } from './feeds';

/** A write is stamped before it commits, so it can appear behind a later one. Never by this much. */
export const OVERLAP = MINUTE;

// The SDK holds all of a listener's documents in memory, and goes through them at each change.
const LIVE_PAGE_SIZE = 20;
const CATCH_UP_PAGE_SIZE = 2500;

const fallsShortOf = (end: FeedDocument, last?: FeedDocument) =>
  stampOf(last) <= stampOf(end) && last?.ref.path !== end.ref.path;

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
  /** Each by the document after which the next page starts. */
  const fullPages = new Map<FeedDocument, Page>();
  let reached = 0;
  let isBehind = false;

  /** The cursor waits at a full page, so that a restart looks for its late writes too. */
  function pass(docs: FeedDocument[]) {
    const updatedAt = Math.min(reached, ...[...fullPages.keys()].map(stampOf));
    deliver(toArrivals(remote.uid, docs, { feed, updatedAt, isBehind }));
  }

  function retire(end: FeedDocument) {
    const page = fullPages.get(end);
    if (!page?.isConfirmed()) return;
    page.close();
    fullPages.delete(end);
    pass([]);
  }

  function take({ docs, changed }: PageUpdate) {
    reached = Math.max(reached, stampOf(docs.at(-1)));
    pass(changed);
    for (const end of fullPages.keys()) {
      // Not at once: after a reconnection, that page may be about to hear that it is behind.
      if (reached > stampOf(end) + OVERLAP) setTimeout(retire, SECOND, end);
    }
  }

  function listenTo(rest: Query<never>, size: number) {
    // A catch-up that has reached the present hands over to a small page.
    const fullAt = size === CATCH_UP_PAGE_SIZE ? LIVE_PAGE_SIZE : size;
    let end: FeedDocument | undefined;

    const page = openPage(query(rest, limit(size)), remote.signal, (update) => {
      const { docs, changed, isFirst } = update;
      const last = docs.at(-1);
      const isAtLimit = docs.length === size;
      const startsFull = isFirst && isAtLimit;
      // A page that fills at a stroke, as on reconnecting, probably has more behind it.
      if (!end) isBehind = isAtLimit && changed.length > 1;
      take(update);

      if (startsFull && size < CATCH_UP_PAGE_SIZE) {
        // Left open, this page would have the SDK sort the whole catch-up into it and out again.
        page.close();
        listenTo(rest, CATCH_UP_PAGE_SIZE);
      } else if (!end && last && docs.length >= fullAt) {
        end = last;
        fullPages.set(end, page);
        // Pages grow while they fill faster than they close, so a flood needs few listeners.
        const nextSize = startsFull ? CATCH_UP_PAGE_SIZE : LIVE_PAGE_SIZE * fullPages.size;
        listenTo(query(recent, startAfter(end)), nextSize);
      } else if (end && isAtLimit && fallsShortOf(end, last)) {
        // A late write has pushed the page's end out, and the next late one could fall in the gap.
        page.close();
        fullPages.set(end, openPage(query(rest, endAt(end)), remote.signal, take));
      }
    });
  }

  listenTo(recent, LIVE_PAGE_SIZE);
}
