import { randomBytes } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type DocumentData } from 'firebase/firestore';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { createProject, openBareSdk } from './chatLab/project';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

// The SDK would log every refusal that these tests ask for.
setLogLevel('silent');

// In a project of their own, these tests' partial documents meet no trigger and no sweep.
const projectId = await createProject();
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { host: LOOPBACK, port: PORTS.firestore },
});
const { firestore: unguarded } = openBareSdk(projectId);

export const newId = () => randomBytes(14).toString('hex');

/** Writes documents by path, past the rules; null deletes. Values are those of `firebase/firestore`. */
export function seed(documents: Record<string, DocumentData | null>) {
  const batch = writeBatch(unguarded);
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(unguarded, path), data);
    else batch.delete(doc(unguarded, path));
  }
  return batch.commit();
}

/** A member whose token names a device that has no record. */
export function asSignedOutDevice(uid: string) {
  const deviceId = newId();
  return { uid, deviceId, db: environment.authenticatedContext(uid, { deviceId }).firestore() };
}

/** A member on an admitted device. */
export async function asMember(uid = newId()) {
  const member = asSignedOutDevice(uid);
  await seed({ [`devices/${member.deviceId}`]: { uid } });
  return member;
}

/** Someone who has the member's password, on a device that the server has not admitted. */
export function asUnadmitted(uid: string) {
  return { uid, db: environment.authenticatedContext(uid).firestore() };
}

export function asNobody() {
  return { db: environment.unauthenticatedContext().firestore() };
}
