/** A `demo-` project exists only in the emulators, so nothing can reach a real one by mistake. */
export const PROJECT_ID = 'demo-morrow';

export const LOOPBACK = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  standIns: 9300,
  app: 8081,
};
