import { delay, noop } from 'es-toolkit';
import { accountApi } from '@/domain/account/api';
import type { DeviceStanding } from '@/domain/account/device';
import { whenTurnedAway } from '@/services/account/documents';
import { backoff } from '@/utils/backoff';
import { selectIsForeground, selectIsOnline } from '../device/slice';
import type { SessionCore } from '../session/core';
import type { AppState } from '../store';
import { watchState } from '../watchState';

export const selectIsInUse = (state: AppState) =>
  selectIsOnline(state) && selectIsForeground(state);

/** Ends the session when its device is turned away. Only the server's own word erases anything. */
export async function followStanding(
  core: SessionCore,
  leave: (standing: Exclude<DeviceStanding, 'admitted'>) => Promise<void>,
): Promise<void> {
  const { call, deviceId, signal } = core;
  for (let doubts = 0; !signal.aborted; doubts++) {
    await whenTurnedAway(core);
    const standing = await call(accountApi.deviceStanding, { deviceId }).catch(noop);
    if (standing && standing !== 'admitted' && !signal.aborted) return leave(standing);
    await delay(backoff(doubts), { signal }).catch(noop);
  }
}

/** Marks the device as active and measures the server's clock, which a sleeping phone loses. */
export function checkInWhenInUse(core: SessionCore): void {
  const { call, store, signal } = core;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function checkIn(failures = 0) {
    clearTimeout(retry);
    if (signal.aborted || !selectIsInUse(store.getState())) return;
    call(accountApi.checkIn, {}).catch(() => {
      retry = setTimeout(() => checkIn(failures + 1), backoff(failures));
    });
  }

  watchState(core, selectIsInUse, () => checkIn());
}
