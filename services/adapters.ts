import type { Persistence } from 'firebase/auth';
import type { FirebaseSettings } from '@/lib/firebase';

export interface CrashReporter {
  report(error: unknown): void;
  identify(uid: string | null): void;
}

/** What an entry hands to `startApp`: everything that differs from one deployment to another. */
export interface Adapters {
  firebase: FirebaseSettings;
  authPersistence: Persistence;
  crashes: CrashReporter;
  operatorLinks: Record<'terms' | 'privacy' | 'support', string>;
  /** Opens Morrow's page in the system's settings, where permissions are given. */
  openSystemSettings(): Promise<void>;
}
