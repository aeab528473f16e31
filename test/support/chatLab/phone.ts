import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { emulatorSettings } from '@/dev/emulators';
import { startChat } from '@/features/chat/startChat';
import { followNetwork } from '@/features/device/followNetwork';
import { foregroundChanged, networkChanged } from '@/features/device/slice';
import { startMedia } from '@/features/media/startMedia';
import { createStore } from '@/features/store';
import { connectBackend } from '@/services/backend';
import { openDatabase } from '@/services/database';
import { auth } from '../admin';
import { nodeAdapters, randomId } from '../client';

/** Chat and media as the app runs them, without the other areas and their listeners. */
export async function openLabPhone(options) {
  const {
    projectId,
    uid,
    deviceId,
    disk,
    adapters,
    onError,
    running,
    isOnline = true,
    port = PORTS.firestore,
  } = options;
  const settings = emulatorSettings(LOOPBACK);
  settings.options.projectId = projectId;
  settings.emulators.ports = { ...PORTS, firestore: port };

  const backend = connectBackend(settings, randomId(), inMemoryPersistence);
  await signInWithCustomToken(backend.auth, await auth.createCustomToken(uid, { deviceId }));
  const { firestore, close } = backend.openFirestore();
  const lifetime = new AbortController();
  const core = {
    uid,
    deviceId,
    backend,
    firestore,
    randomId,
    adapters: { ...nodeAdapters(disk), ...adapters },
    clock: backend.clock,
    database: await openDatabase(await disk.sqlFiles.open('morrow.db')),
    store: await createStore(disk.storage),
    signal: lifetime.signal,
    firstScreen: Promise.resolve(),
    requestFrame: (work) => work(),
    onErase() {},
    reportError: (error) => lifetime.signal.aborted || onError(error),
  };
  const setOnline = (hasNetwork) => core.store.dispatch(networkChanged(hasNetwork));
  setOnline(isOnline);
  followNetwork(core);

  async function kill() {
    if (!running.delete(kill)) return;
    lifetime.abort();
    await Promise.all([close(), core.database.close()]);
    await deleteApp(backend.auth.app);
  }
  running.add(kill);

  return {
    ...core,
    chat: await startChat(core, startMedia(core), { refresh() {} }),
    kill,
    disk,
    setOnline,
    setForeground: (isForeground) => core.store.dispatch(foregroundChanged(isForeground)),
    async restart() {
      await kill();
      return openLabPhone(options);
    },
  };
}
