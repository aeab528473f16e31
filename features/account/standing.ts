import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { accountApi } from '@/domain/account/api';
import type { DeviceStanding } from '@/domain/account/device';
import { whenTurnedAway } from '@/services/account/documents';
import { backoff } from '@/utils/backoff';
import type { SessionCore } from '../session/core';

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
