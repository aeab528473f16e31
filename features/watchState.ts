import type { SessionCore } from './session/core';
import type { AppState } from './store';

/** Calls the listener with the selected value now, and after each change until the session ends. */
export function watchState<Value>(
  { store, signal }: Pick<SessionCore, 'store' | 'signal'>,
  select: (state: AppState) => Value,
  listener: (value: Value) => void,
): void {
  if (signal.aborted) return;
  let current = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (Object.is(next, current)) return;
    current = next;
    listener(next);
  });
  signal.addEventListener('abort', unsubscribe);
  listener(current);
}
