import { accountApi } from '@/domain/account/api';
import { selectIsInUse } from '../device/slice';
import { keepTrying } from '../keepTrying';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';

/** Marks the device as active and measures the server's clock, which a sleeping phone loses. */
export function checkInWhenInUse(core: SessionCore): void {
  async function checkIn() {
    if (selectIsInUse(core.store.getState())) await core.call(accountApi.checkIn, {});
  }

  watchState(core, selectIsInUse, () => void keepTrying(core, checkIn));
}
