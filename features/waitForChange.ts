import type { SessionCore } from './session/core';
import type { AppState } from './store';

/** Gives true as soon as the selected value changes, or false once the time or the session is over. */
export function waitForChange(
  { store, signal }: SessionCore,
  select: (state: AppState) => unknown,
  ms: number,
): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);
  const before = select(store.getState());
  const hasChanged = () => select(store.getState()) !== before;

  return new Promise((resolve) => {
    const timer = setTimeout(finish, ms);
    const unsubscribe = store.subscribe(() => hasChanged() && finish());
    signal.addEventListener('abort', finish);

    function finish() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve(hasChanged());
    }
  });
}
