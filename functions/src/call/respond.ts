import type { CallRecord } from '@/domain/call/record';
import { Refusal } from '@/domain/refusal';
import type { MemberContext } from '../core/caller';
import { changeCall } from './changeCall';

export async function respond(
  context: MemberContext,
  kind: 'answer' | 'leave',
  { callId, hasFailed }: { callId: string; hasFailed?: boolean },
): Promise<CallRecord> {
  const { uid, deviceId } = context;
  const call = await changeCall(context, callId, { kind, uid, deviceId, hasFailed });
  if (!call?.memberIds.includes(uid)) throw new Refusal('not-found', 'This call has ended.');
  return call;
}
