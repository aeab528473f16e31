import { LOOPBACK, PORTS, PROJECT_ID } from '@/dev/addresses';
import { serverStandIns } from '@/dev/functions/standIns';
import { createServer } from '@/functions/src/createServer';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});

/** The server's own code, in this process, on the emulators. It is past the rules. */
export const server = createServer(serverStandIns);
export const { db, auth } = server;

export async function serverContext() {
  return { ...server, now: await server.clock.now() };
}
