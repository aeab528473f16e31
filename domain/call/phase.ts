import type { CallRecord } from './record';

/** Where a call stands on one device. */
export type CallPhase = LivePhase | EndPhase;
type LivePhase = 'calling' | 'incoming' | 'connecting' | 'connected' | 'reconnecting';

const END_PHASES = ['ended', 'unanswered', 'declined', 'busy', 'failed', 'elsewhere'] as const;
export type EndPhase = (typeof END_PHASES)[number];

export function isOver(phase: CallPhase): phase is EndPhase {
  return END_PHASES.some((each) => each === phase);
}

/** Why the record leaves this device with no call, or null if it does not. */
export function endPhaseFor(
  record: CallRecord,
  { uid, deviceId }: { uid: string; deviceId: string },
): EndPhase | null {
  if (record.answeredAt !== null && !record.deviceIds.includes(deviceId)) return 'elsewhere';
  if (record.outcome === null || record.outcome === 'failed') return record.outcome;
  if (record.outcome === 'completed' || uid !== record.callerId) return 'ended';
  if (record.outcome === 'declined') return 'declined';
  return record.wasBusy ? 'busy' : 'unanswered';
}
