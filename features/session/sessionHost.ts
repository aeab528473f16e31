import { createObservable, type Observable } from '@/utils/observable';
import { oneAtATime } from '@/utils/oneAtATime';
import type { Identity, Runtime } from './core';
import { eraseDamaged, openSession, type Ending, type Session } from './openSession';

export type SessionState =
  | { kind: 'starting' }
  | { kind: 'signedOut' }
  | { kind: 'signedIn'; session: Session }
  | { kind: 'failed'; identity: Identity; error: unknown };

/** Holds the one open session. The account area tells it who is signed in. */
export interface SessionHost extends Observable<SessionState> {
  /** Does nothing if this identity's session is already open. */
  open(identity: Identity): Promise<void>;
  close(ending: Ending): Promise<void>;
}

export function createSessionHost(runtime: Runtime): SessionHost {
  const { get, set, subscribe } = createObservable<SessionState>({ kind: 'starting' });
  const inTurn = oneAtATime();

  async function leaveFor(next: SessionState, ending: Ending) {
    const previous = get();
    set(next);
    if (previous.kind === 'signedIn') await previous.session.close(ending);
    if (previous.kind === 'failed' && ending.erase) await eraseDamaged(runtime, previous.identity);
  }

  return {
    get,
    subscribe,
    open: (identity) =>
      inTurn(async () => {
        const state = get();
        if (state.kind === 'signedIn') {
          if (state.session.deviceId === identity.deviceId) return;
          await leaveFor({ kind: 'starting' }, { erase: false });
        }
        runtime.adapters.crashes.identify(identity.uid);
        try {
          set({ kind: 'signedIn', session: await openSession(runtime, identity) });
        } catch (error) {
          runtime.reportError(error);
          set({ kind: 'failed', identity, error });
        }
      }),
    close: (ending) =>
      inTurn(async () => {
        await leaveFor({ kind: 'signedOut' }, ending);
        runtime.adapters.crashes.identify(null);
      }),
  };
}
