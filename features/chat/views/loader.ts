import { createObservable } from '@/utils/observable';
import { oneAtATime } from '@/utils/oneAtATime';
import type { SessionCore } from '../../session/core';

type Load = () => Promise<unknown>;

/** Runs loads one at a time. A list asks for the same page many times while scrolling, and gets it once. */
export function createLoader({ reportError }: SessionCore) {
  const inTurn = oneAtATime();
  const waiting = new Map<Load, Promise<void>>();
  const error = createObservable<unknown>(null);
  let failed: Load | undefined;

  async function attempt(load: Load) {
    failed = undefined;
    error.set(null);
    try {
      await load();
    } catch (failure) {
      reportError(failure);
      failed = load;
      error.set(failure);
    } finally {
      waiting.delete(load);
    }
  }

  function run(load: Load): Promise<void> {
    const result = waiting.get(load) ?? inTurn(() => attempt(load));
    waiting.set(load, result);
    return result;
  }

  return { run, error, retry: async () => failed && run(failed), isIdle: () => waiting.size === 0 };
}
