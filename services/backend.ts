import type { Auth, Persistence } from 'firebase/auth';
import { terminate, type Firestore } from 'firebase/firestore';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import {
  withoutUndefined,
  type CallAnswer,
  type CallRequest,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@/domain/api';
import { Refusal, unreachable, type RefusalDetails } from '@/domain/refusal';
import { SECOND } from '@/domain/time';
import {
  connectAuth,
  connectFirestore,
  connectFunctions,
  type FirebaseSettings,
} from '@/lib/firebase';
import { createServerClock, type ServerClock } from './serverClock';

export type { Firestore };

/** Runs an action on the server. It fails only with a `Refusal`. */
export type Call = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<OutputOf<E>>;

export interface Backend {
  settings: FirebaseSettings;
  auth: Auth;
  call: Call;
  clock: ServerClock;
  /** Proves who the member is to a service outside Firebase. */
  getIdToken(): Promise<string>;
  /** Each sign-in gets its own instance, so that no cached document or queued write outlives it. */
  openFirestore(): { firestore: Firestore; close(): Promise<void> };
}

const CALL_TIMEOUT = 20 * SECOND;

export function connectBackend(
  settings: FirebaseSettings,
  name: string,
  persistence: Persistence,
): Backend {
  const auth = connectAuth(settings, name, persistence);
  const functions = connectFunctions(settings, auth);
  const clock = createServerClock();

  async function call<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
    const send = httpsCallable<CallRequest, CallAnswer<OutputOf<E>>>(functions, endpoint.area, {
      timeout: CALL_TIMEOUT,
    });
    try {
      const { data } = await send(withoutUndefined({ action: endpoint.name, input }));
      clock.measure(data.now);
      return data.output;
    } catch (error) {
      // Morrow's server explains every failure, so one without details never came from it.
      const details = (error as FunctionsError).details as RefusalDetails | undefined;
      throw details ? new Refusal(details.code, details.message, details.field) : unreachable();
    }
  }

  return {
    settings,
    auth,
    call,
    clock,
    async getIdToken() {
      const token = await auth.currentUser?.getIdToken().catch(() => undefined);
      if (!token) throw unreachable();
      return token;
    },
    openFirestore() {
      const firestore = connectFirestore(settings, auth);
      return { firestore, close: () => terminate(firestore) };
    },
  };
}
