import type { Firestore } from 'firebase/firestore';

/** One member's line to the server. */
export interface Remote {
  firestore: Firestore;
  uid: string;
  deviceId: string;
  signal: AbortSignal;
}
