import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { deleteApp } from 'firebase/app';
import { expect } from 'vitest';
import { foregroundChanged, networkChanged } from '@/features/device/slice';
import { startClient } from '@/features/startClient';
import { db } from './admin';
import { newDisk, nodeAdapters, randomId, relayedSettings, stopLater } from './client';

/**
 * The app from its very start, where `openPhone` begins past the sign-in. Firebase's in-memory
 * store lasts as long as the process, so under the same name a restarted app finds its token.
 */
export async function launchApp({ disk = newDisk(), name = randomId(), adapters = {} } = {}) {
  const client = await startClient({
    name,
    storage: disk.storage,
    sqlFiles: disk.sqlFiles,
    adapters: { ...nodeAdapters(disk), firebase: await relayedSettings(), ...adapters },
    randomId,
    requestFrame: (work) => work(),
  });
  const state = () => client.sessions.get().kind;
  await expect.poll(state).not.toBe('starting');

  const kill = stopLater(async () => {
    await client.sessions.close({ erase: false });
    await deleteApp(client.backend.auth.app);
  });

  return {
    ...client,
    disk,
    state,
    session: () => client.sessions.get().session,
    holdsDataOf: ({ uid }) => existsSync(join(disk.folder, `morrow-${uid}.db`)),
    setOnline: (isOnline) => client.store.dispatch(networkChanged(isOnline)),
    setForeground: (isForeground) => client.store.dispatch(foregroundChanged(isForeground)),
    kill,
    async restart(otherAdapters = {}) {
      await kill();
      return launchApp({ disk, name, adapters: otherAdapters });
    },
  };
}

export async function signedInApp(member) {
  const app = await launchApp();
  await app.account.signIn(member);
  return app;
}

export async function deviceIdsOf({ uid }) {
  return (await db.collection('devices').where('uid', '==', uid).get()).docs.map(({ id }) => id);
}
