import { Refusal } from '@/domain/refusal';
import { selectIsOnline } from './slice';
import type { SessionCore } from '../session/core';

export function requireOnline({ store }: SessionCore): void {
  if (!selectIsOnline(store.getState())) throw new Refusal('unavailable', "You're offline.");
}
