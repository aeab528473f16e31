import { doc, query, where, type Timestamp } from 'firebase/firestore';
import type { Device } from '@/domain/account/device';
import type { PrivateAccount } from '@/domain/account/profile';
import type { Firestore } from '../backend';
import { typedCollection } from '../collection';
import { listenToDocument, listenToServer } from '../listen';
import type { Remote } from '../remote';

export interface SignedInDevice {
  id: string;
  name: string;
  lastSeenAt: number;
}

const devices = (firestore: Firestore) => typedCollection<Device<Timestamp>>(firestore, 'devices');

/** Resolves when the server no longer shows this device its own record. */
export function whenTurnedAway({ firestore, deviceId, signal }: Remote): Promise<void> {
  return new Promise((resolve) => {
    const stop = listenToDocument(
      doc(devices(firestore), deviceId),
      (snapshot) => {
        if (snapshot.exists() || snapshot.metadata.fromCache) return;
        stop();
        resolve();
      },
      { signal, includeMetadataChanges: true, onRefused: resolve },
    );
  });
}

export function watchOwnAccount(
  { firestore, uid, signal }: Remote,
  listener: (account: PrivateAccount | undefined) => void,
): () => void {
  const own = typedCollection<PrivateAccount>(firestore, `profiles/${uid}/private`);
  return listenToDocument(doc(own, 'account'), (snapshot) => listener(snapshot.data()), { signal });
}

export function watchOwnDevices(
  { firestore, uid, signal }: Remote,
  listener: (devices: SignedInDevice[]) => void,
): () => void {
  const own = query(devices(firestore), where('uid', '==', uid));
  return listenToServer(own, signal, ({ docs }) =>
    listener(
      docs.map((each) => {
        const { name, admittedAt, lastSeenAt = admittedAt } = each.data();
        return { id: each.id, name, lastSeenAt: lastSeenAt.toMillis() };
      }),
    ),
  );
}
