import { DAY } from '@/domain/time';
import type { SessionCore } from './session/core';

/**
 * Rings whenever the clock is set or shifts, and once the wait that was last set has passed. Gives
 * the function that sets the wait, or with nothing clears it.
 */
export function createAlarm({ clock, signal }: SessionCore, ring: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', clock.subscribe(ring));
  signal.addEventListener('abort', () => clearTimeout(timer));

  return (wait: number | undefined) => {
    clearTimeout(timer);
    // A timer set for more than 24 days fires at once.
    if (wait !== undefined) timer = setTimeout(ring, Math.min(wait, DAY));
  };
}
