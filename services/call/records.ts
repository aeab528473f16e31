import { doc, query, where, type Firestore, type Timestamp } from 'firebase/firestore';
import { convertTimes, LIVE_CALL_STATES, type CallRecord } from '@/domain/call/record';
import { typedCollection } from '../collection';
import { listenToDocument, listenToQuery } from '../listen';
import type { Remote } from '../remote';

const callLogs = (firestore: Firestore) =>
  typedCollection<CallRecord<Timestamp>>(firestore, 'callLogs');

const toCall = (stored: CallRecord<Timestamp>) => convertTimes(stored, (time) => time.toMillis());

/** The server lets a member be in one call at most. */
export function watchLiveCall(
  { firestore, uid, signal }: Remote,
  listener: (call: CallRecord | undefined) => void,
): void {
  const live = query(
    callLogs(firestore),
    where('memberIds', 'array-contains', uid),
    where('state', 'in', LIVE_CALL_STATES),
  );
  listenToQuery(live, ({ docs: [first] }) => listener(first && toCall(first.data())), { signal });
}

/** Follows a call to its outcome, which the live query drops it before telling. */
export function watchCall(
  { firestore, signal }: Remote,
  id: string,
  { onChange, onErased }: { onChange(call: CallRecord): void; onErased(): void },
): void {
  listenToDocument(
    doc(callLogs(firestore), id),
    (snapshot) => {
      if (snapshot.exists()) onChange(toCall(snapshot.data()));
      else if (!snapshot.metadata.fromCache) onErased();
    },
    { signal, onRefused: onErased },
  );
}
