import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AreaName } from '@/domain/areas';
import type { MailSender, SmsSender } from '../account/delivery/senders';
import type { PushSender } from '../push/pushSender';
import type { Area } from './area';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): Promise<number>;
}

/** At `at`, the area's `onTimer` is called with `id`. It may come early, late or twice. */
export interface Timer {
  area: AreaName;
  id: string;
  at: number;
}

export interface TimerQueue {
  schedule(timer: Timer): Promise<void>;
}

/** The server's half of the media store. Deleting a missing file succeeds. */
export interface MediaEraser {
  delete(mediaKey: string): Promise<void>;
}

/** What an entry hands in. */
export interface ServerDeps {
  clock: Clock;
  timers: TimerQueue;
  mail: MailSender;
  sms: SmsSender;
  reportError(error: unknown, uid?: string): Promise<void>;
  push?: PushSender;
  media?: MediaEraser;
}

export interface Server extends ServerDeps {
  db: Firestore;
  auth: Auth;
  areas: Record<AreaName, Area>;
}

/** The server during one request, trigger, timer or sweep, with the time at which it began. */
export interface Context extends Server {
  now: number;
}

/** Runs work that no member waits for. A fault is reported, and thrown so that it is retried. */
export async function runInBackground(
  server: Server,
  work: (context: Context) => Promise<unknown> | undefined,
): Promise<void> {
  try {
    await work({ ...server, now: await server.clock.now() });
  } catch (error) {
    await server.reportError(error);
    throw error;
  }
}
