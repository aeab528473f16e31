import { createObservable } from '@/utils/observable';

/** The server's time, carried forward on a monotonic clock that the member cannot set. */
export interface ServerClock {
  /** Milliseconds since the epoch. It is the phone's own time until the server first answers. */
  now(): number;
  isMeasured(): boolean;
  /** The listener runs after each measurement. */
  subscribe(listener: () => void): () => void;
  measure(serverNow: number): void;
}

export function createServerClock(): ServerClock {
  const origin = createObservable<number | null>(null);
  return {
    now() {
      const measured = origin.get();
      return measured === null ? Date.now() : Math.floor(measured + performance.now());
    },
    isMeasured: () => origin.get() !== null,
    subscribe: origin.subscribe,
    // The answer's travel time is left out, so this clock can lag a little and is never ahead.
    measure: (serverNow) => origin.set(serverNow - performance.now()),
  };
}
