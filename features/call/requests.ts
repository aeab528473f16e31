import type { InputOf } from '@/domain/api';
import { callApi } from '@/domain/call/api';
import type { CallRecord } from '@/domain/call/record';
import { toRefusal } from '@/domain/refusal';
import { oneAtATime } from '@/utils/oneAtATime';
import { selectIsOnline } from '../device/slice';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';

/** Sees to it that the server has heard of one call's end before it is asked for the next. */
export function createRequests(core: SessionCore) {
  const { call, reportError } = core;
  const inTurn = oneAtATime();
  const untold = new Set<InputOf<typeof callApi.leave>>();

  async function tellDepartures() {
    for (const departure of untold) {
      await call(callApi.leave, departure).catch((error) => {
        if (toRefusal(error).code === 'unavailable') throw error;
      });
      untold.delete(departure);
    }
  }

  const tellSoon = () => void inTurn(tellDepartures).catch(reportError);
  watchState(core, selectIsOnline, (isOnline) => isOnline && tellSoon());

  return {
    /** `onPlaced` runs before the next request, so it can still take the call back ahead of that. */
    place: (input: InputOf<typeof callApi.place>, onPlaced: (record: CallRecord) => void) =>
      inTurn(async () => {
        await tellDepartures();
        onPlaced(await call(callApi.place, input));
      }),
    leave(callId: string, hasFailed: boolean) {
      untold.add({ callId, hasFailed });
      tellSoon();
    },
  };
}
