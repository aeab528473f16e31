import '@/dev/emulatorEnvironment';
import { serverStandIns } from '@/dev/functions/standIns';
import { createServer } from '@/functions/src/createServer';

/** The server's own code, in this process, on the emulators. It is past the rules. */
export const server = createServer(serverStandIns);
export const { db, auth } = server;

export async function serverContext() {
  return { ...server, now: await server.clock.now() };
}
