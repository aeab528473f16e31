import type { TextStore } from '@/services/account/adapters';
import { onTokenLost } from '@/services/account/auth';
import type { Runtime } from '../session/core';
import type { Ending } from '../session/openSession';
import type { SessionHost } from '../session/sessionHost';
import { watchState } from '../watchState';
import { createDoorway } from './doorway';
import { createSecurity } from './security';
import { loadSignIns } from './signIns';
import { checkInWhenInUse, followStanding, selectIsInUse } from './standing';
import { createWaysIn } from './waysIn';

/** Decides who is signed in, for as long as the process lives. */
export async function startAccount(runtime: Runtime, sessions: SessionHost, storage: TextStore) {
  const { adapters, backend, store, reportError } = runtime;
  const signIns = await loadSignIns(storage, adapters.secrets);
  const doorway = createDoorway(runtime, sessions, signIns);

  async function leave(ending: Ending) {
    const current = signIns.current();
    if (current) await doorway.leave(current, ending).catch(reportError);
  }
  const signOut = () => leave({ erase: true });

  sessions.subscribe(() => {
    const state = sessions.get();
    if (state.kind !== 'signedIn') return;
    followStanding(state.session, doorway).catch(reportError);
    checkInWhenInUse(state.session);
  });
  doorway.resume().catch(reportError);
  onTokenLost(backend, () => void leave({ erase: false }));

  const always = { store, signal: new AbortController().signal };
  watchState(always, selectIsInUse, (isInUse) => isInUse && doorway.tidyUp());

  return { ...createWaysIn(runtime, doorway), ...createSecurity(runtime, signOut), signOut };
}
