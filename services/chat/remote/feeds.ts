import {
  collection,
  collectionGroup,
  getDocsFromServer,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import { unreachable } from '@/domain/refusal';
import type { Remote } from '../../remote';
import type { Arrival, FeedName } from '../arrival';
import type { FeedDocument } from './feedPage';
import { fromConversation, fromMessage, fromReceipt, fromSettings, millisOf } from './toArrival';
import { unlessRefused } from './unlessRefused';

const READERS: Record<FeedName, (document: FeedDocument, uid: string) => Arrival> = {
  conversations: fromConversation,
  messages: (document) => fromMessage(document),
  receipts: fromReceipt,
  chatSettings: fromSettings,
};

export function feedQuery({ firestore, uid }: Remote, feed: FeedName) {
  const addressed =
    feed === 'conversations'
      ? query(collection(firestore, feed), where('memberIds', 'array-contains', uid))
      : query(collectionGroup(firestore, feed), where('to', 'array-contains', uid));
  return query(addressed, orderBy('updatedAt')) as Query<never>;
}

export const stampOf = (document?: FeedDocument) =>
  document ? millisOf(document.get('updatedAt')) : 0;

/** A feed's documents as arrivals, and then the cursor that covers them. */
export function toArrivals(
  uid: string,
  docs: FeedDocument[],
  cursor: Omit<Arrival<'cursor'>, 'type'>,
): Arrival[] {
  return [...docs.map((each) => READERS[cursor.feed](each, uid)), { type: 'cursor', ...cursor }];
}

export async function fetchFeed(remote: Remote, feed: FeedName): Promise<Arrival[]> {
  const snapshot = await unlessRefused(remote, getDocsFromServer(feedQuery(remote, feed)));
  if (!snapshot) throw unreachable();
  const { docs } = snapshot;
  return toArrivals(remote.uid, docs, { feed, updatedAt: stampOf(docs.at(-1)), isBehind: false });
}
