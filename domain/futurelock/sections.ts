import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isNoteToSelf, type Lock } from './lock';

export type Section = 'locked' | 'received' | 'opened';

/** The server opens a FutureLock from `opensAt` on, even before it has stored the new state. */
export function asOf(lock: Lock, serverNow: number): Lock {
  return lock.state === 'locked' && lock.opensAt <= serverNow
    ? { ...lock, state: 'openable' }
    : lock;
}

export const isReadyFor = (lock: Lock, uid: string) =>
  lock.state === 'openable' && lock.recipientId === uid;

function sectionOf(lock: Lock, uid: string): Section {
  if (lock.state === 'opened') return 'opened';
  if (isNoteToSelf(lock)) return lock.state === 'locked' ? 'locked' : 'received';
  return lock.senderId === uid ? 'locked' : 'received';
}

/** The next to open comes first, and of the opened ones the latest. */
export function intoSections(locks: Lock[], uid: string): Record<Section, Lock[]> {
  const {
    locked = [],
    received = [],
    opened = [],
  } = groupBy(locks, (lock) => sectionOf(lock, uid));
  return {
    locked: sortBy(locked, [({ state }) => state !== 'locked', 'opensAt', 'createdAt']),
    received: sortBy(received, ['opensAt', 'createdAt']),
    opened: sortBy(opened, ['openedAt']).reverse(),
  };
}
