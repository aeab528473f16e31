import type { CallPhase } from '@/domain/call/phase';
import type { CallKind } from '@/domain/call/record';

export const KIND_NAMES: Record<CallKind, string> = { voice: 'Voice call', video: 'Video call' };

export const PHASE_NAMES: Record<Exclude<CallPhase, 'incoming'>, string> = {
  calling: 'Calling…',
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
  unanswered: 'No answer',
  declined: 'Call declined',
  busy: 'Busy in another call',
  failed: 'Call failed',
  elsewhere: 'Answered on another device',
};
