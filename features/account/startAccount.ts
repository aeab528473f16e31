import type { TextStore } from '@/services/account/adapters';
import { onTokenLost } from '@/services/account/auth';
import { createObservable } from '@/utils/observable';
import { selectIsInUse } from '../device/slice';
import type { Runtime } from '../session/core';
import type { SessionHost } from '../session/sessionHost';
import { watchState } from '../watchState';
import { checkInWhenInUse } from './checkIn';
import { createDoorway } from './doorway';
import { createSecurity } from './security';
import { loadSignIns } from './signIns';
import { followStanding } from './standing';
import { createWaysIn } from './waysIn';

/** Why the last session ended. */
export type Departure = 'chosen' | 'signedOut' | 'lapsed' | 'deleted';

/** Decides who is signed in, for as long as the process lives. */
export async function startAccount(runtime: Runtime, sessions: SessionHost, storage: TextStore) {
  const { adapters, backend, store, reportError } = runtime;
  const signIns = await loadSignIns(storage, adapters.secrets);
  const doorway = createDoorway(runtime, sessions, signIns);

  const departure = createObservable<Departure>('chosen');
  async function leave(reason: Departure) {
    const current = signIns.current();
    departure.set(reason);
    if (current) await doorway.leave(current, { erase: reason !== 'lapsed' }).catch(reportError);
  }

  sessions.subscribe(() => {
    const state = sessions.get();
    if (state.kind !== 'signedIn') return;
    followStanding(state.session, leave).catch(reportError);
    checkInWhenInUse(state.session);
  });
  doorway.resume().catch(reportError);
  onTokenLost(backend, () => signIns.current() && void leave('lapsed'));

  const always = { store, signal: new AbortController().signal };
  watchState(always, selectIsInUse, (isInUse) => isInUse && doorway.tidyUp());

  return {
    ...createWaysIn(runtime, doorway),
    ...createSecurity(runtime, () => leave('deleted')),
    signOut: () => leave('chosen'),
    departure,
  };
}
