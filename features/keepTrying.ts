import { backoff } from '@/utils/backoff';
import { selectIsOnline } from './device/slice';
import type { SessionCore } from './session/core';
import { waitForChange } from './waitForChange';

/** Repeats the work until it succeeds or the session ends. Coming back online cuts a pause short. */
export async function keepTrying(core: SessionCore, work: () => Promise<unknown>): Promise<void> {
  let failures = 0;
  while (!core.signal.aborted) {
    try {
      await work();
      return;
    } catch (error) {
      core.reportError(error);
      failures = (await waitForChange(core, selectIsOnline, backoff(failures))) ? 0 : failures + 1;
    }
  }
}
