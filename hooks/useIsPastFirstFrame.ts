import { useDeferredValue } from 'react';

/** False in a component's first drawing, so that work which can wait does not hold that back. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
