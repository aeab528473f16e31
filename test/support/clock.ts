import { FieldValue } from 'firebase-admin/firestore';
import { clockDocument, timerCollection } from '@/dev/functions/time';
import { invoke } from '@/dev/services/invoke';
import { server } from './admin';
import { eventually } from './eventually';

export const serverNow = () => server.clock.now();

/** Moves the server's clock ahead, where it runs on. The timers that this makes due then fire. */
export async function moveClock(milliseconds: number) {
  await clockDocument().set({ offset: FieldValue.increment(milliseconds) }, { merge: true });
}

export async function moveClockTo(time: number | Date) {
  await clockDocument().set({ offset: Number(time) - Date.now() });
}

export async function resetClock() {
  await clockDocument().delete();
}

/** Waits until every timer that is due has run: for showing that one did nothing. */
export function dueTimersRun() {
  return eventually(async () => {
    const due = await timerCollection()
      .where('at', '<=', await serverNow())
      .limit(1)
      .get();
    if (!due.empty) throw new Error('A timer is due, but has not run.');
  });
}

export const runSweep = () => invoke('sweep');
