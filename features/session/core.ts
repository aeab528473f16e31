import type { SqlFiles } from '@/lib/sqlite';
import type { Adapters } from '@/services/adapters';
import type { Backend, Call, Firestore } from '@/services/backend';
import type { Database } from '@/services/database';
import type { ServerClock } from '@/services/serverClock';
import type { AppStore } from '../store';

/** What lives as long as the process, whoever is signed in. */
export interface Runtime {
  adapters: Adapters;
  backend: Backend;
  store: AppStore;
  sqlFiles: SqlFiles;
  /** 128 random bits, as 32 hex digits. */
  randomId(): string;
  /** Runs the work at the screen's next frame. */
  requestFrame(work: () => void): void;
  /** Reports a fault that no screen will show. A refusal is no fault, and is dropped. */
  reportError(error: unknown): void;
}

export interface Identity {
  uid: string;
  deviceId: string;
}

/** What every area is started with, for as long as one member is signed in. */
export interface SessionCore extends Runtime, Identity {
  firestore: Firestore;
  call: Call;
  clock: ServerClock;
  database: Database;
  /** Aborts when the session ends. Listeners, timers and retries stop with it. */
  signal: AbortSignal;
  /** Resolves once the first screen is up. A listener with a long first answer waits for it. */
  firstScreen: Promise<void>;
  /** Registers how to erase what an area keeps outside the database, for a sign-out. */
  onErase(erase: () => Promise<void>): void;
}
