import { unreachable } from '@/domain/refusal';
import { newDisk } from './client';
import { connectStandIn } from './mediaStore';

/** A phone's disk on which, while it is full, every transaction fails as SQLite's would. */
export function fillableDisk() {
  const disk = newDisk();
  let isFull = false;

  async function open(name) {
    const connection = await disk.sqlFiles.open(name);
    return {
      ...connection,
      async execAsync(sql) {
        if (isFull && sql === 'COMMIT') throw new Error('database or disk is full');
        await connection.execAsync(sql);
      },
    };
  }

  return { ...disk, sqlFiles: { ...disk.sqlFiles, open }, setFull: (next) => void (isFull = next) };
}

/** Adapters whose uploads fail for as long as `isBroken` says so. */
export function breakableUploads(isBroken) {
  return {
    connectMediaStore(...credentials) {
      const store = connectStandIn(...credentials);
      return {
        ...store,
        put: (...file) => (isBroken() ? Promise.reject(unreachable()) : store.put(...file)),
      };
    },
  };
}
