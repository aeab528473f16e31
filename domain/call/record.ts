import { SECOND } from '../time';

export const CALL_KINDS = ['voice', 'video'] as const;
export type CallKind = (typeof CALL_KINDS)[number];
export type CallOutcome = 'completed' | 'missed' | 'declined' | 'failed';

export const LIVE_CALL_STATES = ['ringing', 'answered'] as const;

/** `callLogs/{id}` */
export interface CallRecord<Time = number> {
  id: string;
  conversationId: string;
  kind: CallKind;
  callerId: string;
  calleeId: string;
  memberIds: string[];
  /** The device that placed the call, and then the one that answered it. */
  deviceIds: string[];
  state: 'ringing' | 'answered' | 'ended';
  outcome: CallOutcome | null;
  /** It never rang, since the callee was in another call. */
  wasBusy: boolean;
  startedAt: Time;
  answeredAt: Time | null;
  endedAt: Time | null;
  /** When the server ends it, unless an answer or a sign of life comes first. */
  deadline: Time;
}

export function convertTimes<From, To>(
  record: CallRecord<From>,
  convert: (time: From) => To,
): CallRecord<To> {
  const { startedAt, answeredAt, endedAt, deadline } = record;
  return {
    ...record,
    startedAt: convert(startedAt),
    answeredAt: answeredAt === null ? null : convert(answeredAt),
    endedAt: endedAt === null ? null : convert(endedAt),
    deadline: convert(deadline),
  };
}

/** Whole seconds from the answer to the end, or to `now` while the call lasts. */
export function talkSeconds({ answeredAt, endedAt }: CallRecord, now: number): number {
  if (answeredAt === null) return 0;
  return Math.max(0, Math.floor(((endedAt ?? now) - answeredAt) / SECOND));
}
