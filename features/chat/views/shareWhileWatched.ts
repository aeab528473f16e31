import { SECOND } from '@/domain/time';
import type { Observable } from '@/utils/observable';

/** How long a view that was asked for ahead of its screen waits for a subscriber. */
const HEAD_START = 5 * SECOND;

export interface Startable<View> {
  view: View;
  /** Gives the functions that stop it again. */
  start(): (() => void)[];
}

/** One view for each set of arguments, running from when it is asked for until nobody watches it. */
export function shareWhileWatched<
  Args extends (string | undefined)[],
  View extends Observable<unknown>,
>(create: (...args: Args) => Startable<View>): (...args: Args) => View {
  const running = new Map<string, View>();

  function share(key: string, { view, start }: Startable<View>): View {
    const shared = { ...view, subscribe };
    let stoppers: (() => void)[] | null = start();
    let watchers = 0;
    let timer = setTimeout(stop, HEAD_START);

    function stop() {
      stoppers?.forEach((stopper) => stopper());
      stoppers = null;
      if (running.get(key) === shared) running.delete(key);
    }

    function subscribe(listener: () => void) {
      clearTimeout(timer);
      stoppers ??= start();
      watchers++;
      const unsubscribe = view.subscribe(listener);
      return () => {
        unsubscribe();
        // React may subscribe again straight away.
        if (--watchers === 0) timer = setTimeout(stop);
      };
    }

    running.set(key, shared);
    return shared;
  }

  return (...args) => running.get(args.join()) ?? share(args.join(), create(...args));
}
