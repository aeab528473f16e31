import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { Firestore } from 'firebase-admin/firestore';
import { LOOPBACK, PORTS, PROJECT_ID } from '@/dev/addresses';

/** Makes an empty project with the real rules, and gives its id. */
export async function createProject() {
  const { projectId } = await initializeTestEnvironment({
    projectId: `${PROJECT_ID}-${crypto.randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK,
      port: PORTS.firestore,
      rules: await readFile('firestore.rules', 'utf8'),
    },
  });
  return projectId;
}

/** The Admin SDK takes the emulator's address from the environment alone. */
export function connectAdmin(projectId, port: number = PORTS.firestore) {
  const usual = process.env.FIRESTORE_EMULATOR_HOST;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${port}`;
  const db = new Firestore({ projectId, ignoreUndefinedProperties: true });
  process.env.FIRESTORE_EMULATOR_HOST = usual;
  return db;
}

/** The app's SDK alone, past the rules. */
export function openBareSdk(projectId) {
  const app = initializeApp({ projectId }, crypto.randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK, PORTS.firestore, { mockUserToken: 'owner' });
  return { firestore, close: () => deleteApp(app) };
}
