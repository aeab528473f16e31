import { maxBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { MINUTE, SECOND } from '@/domain/time';
import { clockDocument, timerCollection } from '../functions/time';
import { invoke } from './invoke';

const MAX_ATTEMPTS = 5;

interface Task {
  timer: QueryDocumentSnapshot;
  dueAt: number;
  attempts: number;
}

/**
 * Stands in for Cloud Tasks: delivers each stored timer when the movable clock reaches it. It takes
 * one at a time, because the emulator starts a process for each request that finds none idle.
 */
export async function runTimers() {
  const tasks = new Map<string, Task>();
  let offset = 0;
  let wake = () => {};
  const now = () => Date.now() + offset;

  clockDocument().onSnapshot((clock) => {
    offset = clock.get('offset') ?? 0;
    wake();
  });
  timerCollection().onSnapshot((timers) => {
    for (const { type, doc: timer } of timers.docChanges()) {
      if (type === 'removed') tasks.delete(timer.id);
      else tasks.set(timer.id, { timer, dueAt: timer.get('at'), attempts: 0 });
    }
    wake();
  });

  async function deliver(task: Task) {
    try {
      await invoke('timer', task.timer.data());
    } catch (error) {
      console.error(String(error), task.timer.data());
      task.dueAt = now() + 2 ** task.attempts * SECOND;
      if (++task.attempts < MAX_ATTEMPTS) return;
    }
    tasks.delete(task.timer.id);
    await task.timer.ref.delete();
  }

  async function sleepUntil(time: number) {
    const alarm = setTimeout(() => wake(), time - now());
    await new Promise<void>((resolve) => (wake = resolve));
    clearTimeout(alarm);
  }

  for (;;) {
    const waiting = [...tasks.values()];
    // Newest first: after a leap of the clock, a test's timer waits behind no earlier test's.
    const next = maxBy(
      waiting.filter(({ dueAt }) => dueAt <= now()),
      ({ timer }) => timer.createTime.toMillis(),
    );
    if (next) await deliver(next);
    else await sleepUntil(Math.min(now() + MINUTE, ...waiting.map(({ dueAt }) => dueAt)));
  }
}
