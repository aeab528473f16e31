/** A value that tells of its changes, in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export function createObservable<Value>(
  initial: Value,
): Observable<Value> & { set(next: Value): void } {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
