import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { backoff } from '@/utils/backoff';

export interface ListenOptions {
  /** Ends the listener. */
  signal: AbortSignal;
  includeMetadataChanges?: boolean;
  /** If given, a refusal by the rules is an answer and ends the listener. */
  onRefused?: () => void;
  /** The listener has failed, and hears nothing until it has started again. */
  onInterrupted?: () => void;
}

type Subscribe<Snapshot> = (
  next: (snapshot: Snapshot) => void,
  fail: (error: FirestoreError) => void,
) => () => void;

/** The SDK reconnects by itself, but gives a listener up for good after an error. This does not. */
function keepListening<Snapshot extends { metadata: { fromCache: boolean } }>(
  subscribe: Subscribe<Snapshot>,
  next: (snapshot: Snapshot) => void,
  { signal, onRefused, onInterrupted }: ListenOptions,
): () => void {
  let failures = 0;
  let cancel: (() => void) | undefined;

  function start() {
    cancel = subscribe(
      (snapshot) => {
        if (!snapshot.metadata.fromCache) failures = 0;
        next(snapshot);
      },
      (error) => {
        if (error.code === 'permission-denied' && onRefused) {
          stop();
          onRefused();
          return;
        }
        onInterrupted?.();
        const timer = setTimeout(start, backoff(failures++));
        cancel = () => clearTimeout(timer);
      },
    );
  }

  function stop() {
    signal.removeEventListener('abort', stop);
    cancel?.();
  }

  if (!signal.aborted) {
    signal.addEventListener('abort', stop);
    start();
  }
  return stop;
}

/** Listens until the signal aborts or the returned function is called. */
export function listenToQuery<Data>(
  query: Query<Data>,
  next: (snapshot: QuerySnapshot<Data>) => void,
  options: ListenOptions,
): () => void {
  const { includeMetadataChanges } = options;
  return keepListening(
    (deliver, fail) => onSnapshot(query, { includeMetadataChanges }, deliver, fail),
    next,
    options,
  );
}

/** Listens until the signal aborts or the returned function is called. */
export function listenToDocument<Data>(
  reference: DocumentReference<Data>,
  next: (snapshot: DocumentSnapshot<Data>) => void,
  options: ListenOptions,
): () => void {
  const { includeMetadataChanges } = options;
  return keepListening(
    (deliver, fail) => onSnapshot(reference, { includeMetadataChanges }, deliver, fail),
    next,
    options,
  );
}

/** Offline, the SDK answers from an empty cache, which must not replace what the device holds. */
export function listenToServer<Data>(
  found: Query<Data>,
  signal: AbortSignal,
  next: (snapshot: QuerySnapshot<Data>) => void,
): () => void {
  return listenToQuery(
    found,
    (snapshot) => {
      if (!snapshot.metadata.fromCache) next(snapshot);
    },
    { signal, includeMetadataChanges: true },
  );
}
