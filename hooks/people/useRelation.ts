import { shallowEqual } from 'react-redux';
import { MINUTE } from '@/domain/time';
import { selectOpenRequests, selectRelation, type Relation } from '@/features/people/relation';
import { useLiveState } from '../useLiveState';
import { useServerTime } from '../useServerTime';
import { useSession } from '../useSession';

export function useRelation(other: string): Relation {
  const { uid } = useSession();
  const now = useServerTime(MINUTE);
  return useLiveState((state) => selectRelation(state, uid, other, now), shallowEqual);
}

export function useIncomingCount(): number {
  return useLiveState((state) => selectOpenRequests(state).incoming.length);
}
