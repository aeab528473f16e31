import { useSyncExternalStore } from 'react';
import type { Observable } from '@/utils/observable';

/** One part of an observable. The component draws again only when that part changes identity. */
export function useSelected<Value, Part>(
  source: Observable<Value>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
