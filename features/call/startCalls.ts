import { debounce } from 'es-toolkit/function/debounce';
import { endPhaseFor, type EndPhase } from '@/domain/call/phase';
import type { CallKind, CallRecord } from '@/domain/call/record';
import { SECOND } from '@/domain/time';
import type { CallTransport } from '@/services/call/callTransport';
import { watchLiveCall } from '@/services/call/records';
import type { SessionCore } from '../session/core';
import { createRequests } from './requests';
import { runCall, type RunningCall } from './runCall';
import {
  callChanged,
  callClosed,
  controlsChanged,
  selectCall,
  type Controls,
  type Opening,
} from './slice';

/** How long the screen tells why a call ended. */
const LINGER = 3 * SECOND;

/** Gives nothing where no transport was handed in. */
export function startCalls(core: SessionCore) {
  const { callTransport } = core.adapters;
  return callTransport && serveCalls(core, callTransport);
}

function serveCalls(core: SessionCore, transport: CallTransport) {
  const { store, uid, deviceId, signal } = core;
  const requests = createRequests(core);
  const finishedIds = new Set<string>();
  const close = () => store.dispatch(callClosed());
  const closeSoon = debounce(close, LINGER, { signal });
  let live: CallRecord | undefined;
  let running: RunningCall | undefined;

  function open(opening: Opening): RunningCall {
    closeSoon.cancel();
    running = runCall(core, transport, opening, onEnd);
    return running;
  }

  function finishWith(record: CallRecord, { hasFailed }: { hasFailed: boolean }) {
    finishedIds.add(record.id);
    if (!endPhaseFor(record, core)) requests.leave(record.id, hasFailed);
  }

  function onEnd(phase: EndPhase, record: CallRecord | undefined, problem: string | null) {
    running = undefined;
    if (selectCall(store.getState())?.phase === 'incoming') close();
    else store.dispatch(callChanged({ phase, problem }));
    if (!problem) closeSoon();
    if (record) finishWith(record, { hasFailed: phase === 'failed' });
    attendToLiveCall();
  }

  function attendToLiveCall() {
    if (!live || running || finishedIds.has(live.id)) return;
    if (live.deviceIds.includes(deviceId)) {
      // The app died in this call, or never heard that it was placed.
      finishWith(live, { hasFailed: true });
    } else if (live.state === 'ringing' && live.calleeId === uid) {
      open({ key: live.id, peerId: live.callerId, kind: live.kind, phase: 'incoming' }).follow(
        live,
      );
    }
  }

  watchLiveCall(core, (record) => {
    live = record;
    attendToLiveCall();
  });

  return {
    transport,
    /** Does nothing during another call. */
    place(calleeId: string, kind: CallKind): void {
      if (running) return;
      const callId = core.randomId();
      const placed = open({ key: callId, peerId: calleeId, kind, phase: 'calling' });
      const onPlaced = (record: CallRecord) =>
        running === placed ? placed.follow(record) : finishWith(record, { hasFailed: false });
      requests.place({ callId, calleeId, kind }, onPlaced).catch(placed.fail);
    },
    accept: () => void running?.accept(),
    /** Cancels, declines or hangs up, and clears the screen at once. */
    leave(): void {
      running?.end('ended');
      // A call that was waiting may be ringing by now.
      if (!running) close();
    },
    setControls: (change: Partial<Controls>) => void store.dispatch(controlsChanged(change)),
    setMinimised: (isMinimised: boolean) => void store.dispatch(callChanged({ isMinimised })),
  };
}
