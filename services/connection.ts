import { disableNetwork, doc, enableNetwork, type Firestore } from 'firebase/firestore';
import { listenToDocument } from './listen';
import type { Remote } from './remote';

export function setConnected(firestore: Firestore, isConnected: boolean): Promise<void> {
  return isConnected ? enableNetwork(firestore) : disableNetwork(firestore);
}

/** Firestore has no connection state of its own, but marks what it serves while cut off. */
export function watchServerReach(
  { firestore, deviceId, signal }: Remote,
  listener: (reachesServer: boolean) => void,
): void {
  listenToDocument(
    doc(firestore, 'devices', deviceId),
    ({ metadata }) => listener(!metadata.fromCache),
    { signal, includeMetadataChanges: true },
  );
}
