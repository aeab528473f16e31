import { pairId } from '../ids';
import { SECOND } from '../time';
import type { CallOutcome, CallRecord } from './record';

export const RING_TIME = 45 * SECOND;
/** How long an answered call outlasts its last sign of life. */
export const SILENCE_LIMIT = 30 * SECOND;

interface Placing extends Pick<CallRecord, 'id' | 'kind' | 'callerId' | 'calleeId' | 'wasBusy'> {
  deviceId: string;
}

export type CallEvent =
  | { kind: 'answer'; uid: string; deviceId: string }
  /** With no device, it is the server that leaves for the member. */
  | { kind: 'leave'; uid: string; deviceId?: string; hasFailed?: boolean }
  | { kind: 'check'; lastPulseAt: number };

function end(call: CallRecord, outcome: CallOutcome, now: number): CallRecord {
  return { ...call, state: 'ended', outcome, endedAt: now };
}

export function placeCall({ deviceId, ...placing }: Placing, now: number): CallRecord {
  const call: CallRecord = {
    ...placing,
    conversationId: pairId(placing.callerId, placing.calleeId),
    memberIds: [placing.callerId, placing.calleeId],
    deviceIds: [deviceId],
    state: 'ringing',
    outcome: null,
    startedAt: now,
    answeredAt: null,
    endedAt: null,
    deadline: now + RING_TIME,
  };
  return call.wasBusy ? end(call, 'missed', now) : call;
}

function whileRinging(call: CallRecord, event: CallEvent, now: number): CallRecord {
  if (now >= call.deadline) return end(call, 'missed', now);
  switch (event.kind) {
    case 'answer':
      if (event.uid !== call.calleeId) return call;
      return {
        ...call,
        state: 'answered',
        deviceIds: [...call.deviceIds, event.deviceId],
        answeredAt: now,
        deadline: now + SILENCE_LIMIT,
      };
    case 'leave':
      if (event.uid === call.callerId) return end(call, 'missed', now);
      return end(call, event.hasFailed ? 'failed' : 'declined', now);
    case 'check':
      return call;
  }
}

function whileAnswered(call: CallRecord, event: CallEvent, now: number): CallRecord {
  switch (event.kind) {
    case 'answer':
      return call;
    case 'leave':
      // A late Decline on one device must not cut off the one that answered.
      if (event.deviceId && !call.deviceIds.includes(event.deviceId)) return call;
      return end(call, event.hasFailed ? 'failed' : 'completed', now);
    case 'check': {
      const deadline = Math.max(call.deadline, event.lastPulseAt + SILENCE_LIMIT);
      if (now >= deadline) return end(call, 'failed', now);
      return deadline === call.deadline ? call : { ...call, deadline };
    }
  }
}

/** The call after an event: the same object if the event changes nothing. */
export function advanceCall(call: CallRecord, event: CallEvent, now: number): CallRecord {
  if (call.state === 'ended') return call;
  if ('uid' in event && !call.memberIds.includes(event.uid)) return call;
  return (call.state === 'ringing' ? whileRinging : whileAnswered)(call, event, now);
}
