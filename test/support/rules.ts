import { randomBytes } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type DocumentData } from 'firebase/firestore';
import { LOOPBACK, PORTS, PROJECT_ID } from '@/dev/addresses';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

// The SDK would log every refusal that these tests ask for.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { host: LOOPBACK, port: PORTS.firestore },
});

export const newId = () => randomBytes(14).toString('hex');

/** Writes documents by path, past the rules. Values are those of `firebase/firestore`. */
export function seed(documents: Record<string, DocumentData>) {
  return environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
    return batch.commit();
  });
}

/** A member on an admitted device. */
export async function asMember(uid = newId()) {
  const deviceId = newId();
  await seed({ [`devices/${deviceId}`]: { uid } });
  return { uid, deviceId, db: environment.authenticatedContext(uid, { deviceId }).firestore() };
}

/** Someone who has the member's password, on a device that the server has not admitted. */
export function asUnadmitted(uid = newId()) {
  return { uid, db: environment.authenticatedContext(uid).firestore() };
}

export function asSignedOut() {
  return { db: environment.unauthenticatedContext().firestore() };
}
