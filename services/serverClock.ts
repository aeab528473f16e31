import { SECOND } from '@/domain/time';
import { createObservable } from '@/utils/observable';

/** Less than this is the jitter of an answer's travel, and not worth drawing every list again. */
const NOTABLE_SHIFT = SECOND;

/** The server's time, carried forward on a monotonic clock that the member cannot set. */
export interface ServerClock {
  /** Milliseconds since the epoch. It is the phone's own time until the server first answers. */
  now(): number;
  isMeasured(): boolean;
  /** The listener runs after the first measurement, and after those that shift the clock. */
  subscribe(listener: () => void): () => void;
  measure(serverNow: number): void;
}

export function createServerClock(): ServerClock {
  let origin: number | null = null;
  const announced = createObservable(-Infinity);
  return {
    now: () => (origin === null ? Date.now() : Math.floor(origin + performance.now())),
    isMeasured: () => origin !== null,
    subscribe: announced.subscribe,
    // The answer's travel time is left out, so this clock can lag a little and is never ahead.
    measure(serverNow) {
      origin = serverNow - performance.now();
      if (Math.abs(origin - announced.get()) >= NOTABLE_SHIFT) announced.set(origin);
    },
  };
}
