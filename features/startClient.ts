import type { Storage } from 'redux-persist';
import { isFault } from '@/domain/refusal';
import { connectBackend } from '@/services/backend';
import { startAccount } from './account/startAccount';
import type { Runtime } from './session/core';
import { createSessionHost } from './session/sessionHost';
import { createStore } from './store';

interface ClientParts extends Pick<Runtime, 'adapters' | 'sqlFiles' | 'randomId' | 'requestFrame'> {
  /** Firebase files the stored sign-in under this name, so changing it signs everyone out. */
  name: string;
  storage: Storage;
}

/** All of Morrow below the screens. It runs in Node as well as on a phone. */
export async function startClient({ name, storage, ...parts }: ClientParts) {
  const { firebase, authPersistence, crashes } = parts.adapters;
  const runtime: Runtime = {
    ...parts,
    backend: connectBackend(firebase, name, authPersistence),
    store: await createStore(storage),
    reportError(error) {
      if (isFault(error)) crashes.report(error);
    },
  };
  const sessions = createSessionHost(runtime);
  return { ...runtime, sessions, account: await startAccount(runtime, sessions, storage) };
}

export type Client = Awaited<ReturnType<typeof startClient>>;
