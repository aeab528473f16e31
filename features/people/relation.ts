import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';
import type { AppState } from '../store';
import { selectIsBlocked, selectIsConnected, selectRequests } from './slice';

/** Where the member stands with someone. `waiting` follows a decline. */
export type Relation =
  | { kind: 'self' | 'blocked' | 'connected' | 'incoming' | 'sent' | 'none' }
  | { kind: 'waiting'; until: number };

export function selectRelation(
  state: AppState,
  self: string,
  other: string,
  now: number,
): Relation {
  if (other === self) return { kind: 'self' };
  if (selectIsBlocked(state, other)) return { kind: 'blocked' };
  if (selectIsConnected(state, other)) return { kind: 'connected' };
  const request = selectRequests(state)?.[other];
  if (request?.status === 'pending')
    return { kind: request.requesterId === self ? 'sent' : 'incoming' };
  const until = request?.waitsUntil[self] ?? now;
  return until > now ? { kind: 'waiting', until } : { kind: 'none' };
}

/** The other ends of the open requests, newest first. */
export const selectOpenRequests = createSelector([selectRequests], (requests = {}) => {
  const open = Object.entries(requests).filter(([, { status }]) => status === 'pending');
  const [incoming, sent] = partition(
    orderBy(open, [([, { createdAt }]) => createdAt], ['desc']).map(([uid]) => uid),
    (uid) => requests[uid]?.requesterId === uid,
  );
  return { incoming, sent };
});
