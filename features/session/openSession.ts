import { noop } from 'es-toolkit/function/noop';
import { openDatabase } from '@/services/database';
import { sessionEnded } from '../store';
import type { Identity, Runtime } from './core';
import { startAreas } from './startAreas';

export interface Ending {
  /** Whether to remove the member's data from this device. */
  erase: boolean;
}

const databaseNameOf = ({ uid }: Identity) => `morrow-${uid}.db`;

export async function openSession(runtime: Runtime, identity: Identity) {
  const { backend, sqlFiles, store } = runtime;
  const fileName = databaseNameOf(identity);
  const connection = await sqlFiles.open(fileName);
  const database = await openDatabase(connection).catch(async (error: unknown) => {
    await connection.closeAsync();
    throw error;
  });
  const { firestore, close: closeFirestore } = backend.openFirestore();
  const lifetime = new AbortController();
  const erasers = [() => sqlFiles.delete(fileName)];
  let onFirstScreen = noop;
  const firstScreen = new Promise<void>((resolve) => (onFirstScreen = resolve));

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
      firstScreen,
      onErase: (eraser) => erasers.push(eraser),
      reportError(error) {
        // Work that a sign-out cuts short fails on the closed database, as it should.
        if (!lifetime.signal.aborted) runtime.reportError(error);
      },
    });
    runtime.requestFrame(() => setTimeout(onFirstScreen));
    return { ...areas, close };
  } catch (error) {
    await close({ erase: false });
    throw error;
  }
}

/** Erases what a session that will not open has stored. A new, empty one knows where all that is. */
export async function eraseDamaged(runtime: Runtime, identity: Identity): Promise<void> {
  await runtime.sqlFiles.delete(databaseNameOf(identity));
  const session = await openSession(runtime, identity);
  await session.close({ erase: true });
}

export type Session = Awaited<ReturnType<typeof openSession>>;
