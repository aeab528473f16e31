import { boolean, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { MINUTE } from '../time';
import { CALL_KINDS, type CallRecord } from './record';

// Its line in the chat takes the call's id with a prefix, and must still be an id.
const oneCall = object({ callId: idSchema.max(64) }).required();

export const callApi = defineApi('call', {
  /** If the callee is ringing the caller just then, it answers that call and gives that one. */
  place: action(
    'member',
    oneCall.shape({ calleeId: idSchema, kind: string().required().oneOf(CALL_KINDS) }),
    { count: 30, per: 10 * MINUTE },
  ).answers<CallRecord>(),
  /** The record tells whether this device got the call. */
  answer: action('member', oneCall).answers<CallRecord>(),
  /** Cancels, declines or hangs up, as the case may be. */
  leave: action('member', oneCall.shape({ hasFailed: boolean() })).answers<CallRecord>(),
});
