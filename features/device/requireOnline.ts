import { Refusal } from '@/domain/refusal';
import type { SessionCore } from '../session/core';
import { selectIsOnline } from './slice';

export function requireOnline({ store }: SessionCore): void {
  if (!selectIsOnline(store.getState())) throw new Refusal('unavailable', "You're offline.");
}
