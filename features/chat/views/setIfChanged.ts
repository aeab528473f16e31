import type { Observable } from '@/utils/observable';

function isSame(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return Object.is(a, b);
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

/** A list with the same items keeps its identity, and nobody is told if no field changed. */
export function setIfChanged<State extends object>(
  state: Observable<State> & { set(next: State): void },
  next: State,
): void {
  const current = state.get();
  const changes = Object.entries(next).filter(
    ([key, value]) => !isSame(Reflect.get(current, key), value),
  );
  if (changes.length > 0) state.set({ ...current, ...Object.fromEntries(changes) });
}
