import { openDatabase } from '@/services/database';
import { sessionEnded } from '../store';
import type { Identity, Runtime } from './core';
import { startAreas } from './startAreas';

export interface Ending {
  /** Whether to remove the member's data from this device. */
  erase: boolean;
}

export async function openSession(runtime: Runtime, identity: Identity) {
  const { backend, sqlFiles, store } = runtime;
  const fileName = `morrow-${identity.uid}.db`;
  const database = await openDatabase(await sqlFiles.open(fileName));
  const { firestore, close: closeFirestore } = backend.openFirestore();
  const lifetime = new AbortController();
  const erasers = [() => sqlFiles.delete(fileName)];

  async function close({ erase }: Ending): Promise<void> {
    lifetime.abort();
    await Promise.all([closeFirestore(), database.close()]);
    store.dispatch(sessionEnded());
    if (erase) await Promise.all(erasers.map((eraser) => eraser()));
  }

  try {
    const areas = await startAreas({
      ...runtime,
      ...identity,
      firestore,
      call: backend.call,
      clock: backend.clock,
      database,
      signal: lifetime.signal,
      onErase: (eraser) => erasers.push(eraser),
      reportError(error) {
        // Work that a sign-out cuts short fails on the closed database, as it should.
        if (!lifetime.signal.aborted) runtime.reportError(error);
      },
    });
    return { ...areas, close };
  } catch (error) {
    await close({ erase: false });
    throw error;
  }
}

export type Session = Awaited<ReturnType<typeof openSession>>;
