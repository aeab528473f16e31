import { randomBytes } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { emulatorSettings } from '@/dev/emulators';
import { nodeCipher } from '@/dev/futurelock/nodeCipher';
import { nodeMedia } from '@/dev/media/node';
import { sharedStandIns } from '@/dev/standIns';
import { foregroundChanged, networkChanged } from '@/features/device/slice';
import { openSession } from '@/features/session/openSession';
import { createStore } from '@/features/store';
import { isFault } from '@/domain/refusal';
import { connectBackend } from '@/services/backend';
import { auth, db } from './admin';
import { openRelay } from './relay';
import { memoryTray } from './pushTray';
import { nodeSqlFiles } from './sqlFiles';

// Every listener of a session waits on its one abort signal, which Node takes for a leak.
setMaxListeners(100);

const scratch = mkdtempSync(join(tmpdir(), 'morrow-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

const stoppers = new Set<() => Promise<unknown>>();
const faults = [];

export const randomId = () => randomBytes(16).toString('hex');

/** The emulators' addresses for a client in Node, which reaches Firestore through the relay. */
export const relayedSettings = once(async () => {
  const relay = await openRelay();
  const ports = { ...PORTS, firestore: relay.port };
  return { ...emulatorSettings(LOOPBACK), emulators: { host: LOOPBACK, ports } };
});

/** What a phone keeps across restarts. */
export function newDisk() {
  const folder = mkdtempSync(join(scratch, 'phone-'));
  const items = new Map();
  return {
    folder,
    sqlFiles: nodeSqlFiles(folder),
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
    },
  };
}

/** The adapters of a client in Node. */
export function nodeAdapters(disk) {
  return {
    ...sharedStandIns(LOOPBACK),
    ...nodeMedia(disk.folder),
    deviceName: 'Test phone',
    secrets: disk.storage,
    notificationTray: memoryTray(),
    cipher: nodeCipher,
    authPersistence: inMemoryPersistence,
    crashes: { report: (error) => faults.push(error), identify() {} },
  };
}

export function stopLater(stop) {
  const stopOnce = async () => stoppers.delete(stopOnce) && (await stop());
  stoppers.add(stopOnce);
  return stopOnce;
}

/** Ends every client that is still running, and fails if any of them met a fault. */
export async function stopClients() {
  for (const stop of [...stoppers].reverse()) await stop();
  const [fault] = faults.splice(0);
  if (fault) throw fault;
}

/** A member on an admitted device, with only the SDK: enough to call the server. */
export async function admit({ uid }, deviceId = randomId()) {
  const backend = connectBackend(await relayedSettings(), randomId(), inMemoryPersistence);
  await db
    .doc(`devices/${deviceId}`)
    .set({ uid, name: 'Test phone', admittedAt: Timestamp.now() }, { merge: true });
  await signInWithCustomToken(backend.auth, await auth.createCustomToken(uid, { deviceId }));
  const stop = stopLater(() => deleteApp(backend.auth.app));
  return { uid, deviceId, backend, call: backend.call, stop };
}

/** A member's whole app below the screens: the real areas, SQLite and listeners. */
export async function openPhone(
  member,
  { disk = newDisk(), deviceId = randomId(), adapters = {} } = {},
) {
  const device = await admit(member, deviceId);
  const session = await openSession(
    {
      adapters: { ...nodeAdapters(disk), ...adapters },
      backend: device.backend,
      store: await createStore(disk.storage),
      sqlFiles: disk.sqlFiles,
      randomId,
      requestFrame: (work) => work(),
      reportError: (error) => isFault(error) && faults.push(error),
    },
    { uid: member.uid, deviceId },
  );
  const kill = stopLater(async () => {
    await session.close({ erase: false });
    await device.stop();
  });

  return {
    ...session,
    disk,
    kill,
    setOnline: (isOnline) => session.store.dispatch(networkChanged(isOnline)),
    setForeground: (isForeground) => session.store.dispatch(foregroundChanged(isForeground)),
    /** Kills the app, losing all that is only in memory, and starts it again on the same disk. */
    async restart() {
      await kill();
      return openPhone(member, { disk, deviceId, adapters });
    },
  };
}
