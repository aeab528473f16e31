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

  function pass({ docs, changed }: PageUpdate, isBehind = false) {
    const inDoubt = [...fullPages].filter(([, page]) => !page.isConfirmed());
    const updatedAt = Math.min(stampOf(docs.at(-1)), ...inDoubt.map(([end]) => stampOf(end)));
    for (const [end, page] of fullPages) {
      if (updatedAt <= stampOf(end) + OVERLAP) continue;
      fullPages.delete(end);
      // Freeing a page takes the SDK a while, and what has just arrived goes first.
      setTimeout(page.close, SECOND);
    }
    deliver(toArrivals(remote.uid, changed, { feed, updatedAt, isBehind }));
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
      pass(update, !end && isAtLimit && changed.length > 1);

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
        fullPages.set(end, openPage(query(rest, endAt(end)), remote.signal, pass));
      }
    });
  }

  listenTo(recent, LIVE_PAGE_SIZE);
}
