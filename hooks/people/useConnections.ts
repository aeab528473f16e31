import type { Person } from '@/domain/people/person';
import { selectConnections, selectIsConnected } from '@/features/people/slice';
import { useLiveState } from '../useLiveState';

/** In the order of their names. */
export function useConnections(): Person[] {
  return useLiveState(selectConnections);
}

export function useIsConnected(uid: string): boolean {
  return useLiveState((state) => selectIsConnected(state, uid));
}
