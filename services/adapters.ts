import type { Persistence } from 'firebase/auth';
import type { FirebaseSettings } from '@/lib/firebase';
import type { AccountAdapters } from './account/adapters';
import type { CallTransport } from './call/callTransport';
import type { FutureLockAdapters } from './futurelock/adapters';
import type { ClipEncoder } from './ludo/clipEncoder';
import type { MediaAdapters } from './media/adapters';
import type { PushAdapters } from './push/adapters';

interface CrashReporter {
  report(error: unknown): void;
  identify(uid: string | null): void;
}

/** What an entry hands to `startApp`: everything that differs from one deployment to another. */
export interface Adapters extends AccountAdapters, MediaAdapters, PushAdapters, FutureLockAdapters {
  firebase: FirebaseSettings;
  authPersistence: Persistence;
  /** Without it, the call buttons say that calls are not set up. */
  callTransport?: CallTransport;
  crashes: CrashReporter;
  operatorLinks: Record<'terms' | 'privacy' | 'support', string>;
  /** Opens Morrow's page in the system's settings, where permissions are given. */
  openSystemSettings(): Promise<void>;
  watchScreenReader(listener: (isOn: boolean) => void): () => void;
  ClipEncoder: ClipEncoder;
  shareText(text: string): Promise<void>;
}
