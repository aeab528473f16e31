import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { advanceCall, type CallEvent } from '@/domain/call/machine';
import { convertTimes, talkSeconds, type CallRecord } from '@/domain/call/record';
import { writeLine } from '../chat/lines';
import type { Context } from '../core/server';
import { callLogs, signalsOf, toCall } from './documents';
import { tellCallee } from './notices';

/** Stores the record and, once it has an outcome, its line in the chat. */
export function writeCall(context: Context, transaction: Transaction, call: CallRecord): void {
  transaction.set(callLogs(context.db).doc(call.id), convertTimes(call, Timestamp.fromMillis));
  if (!call.outcome) return;
  writeLine(context, transaction, {
    conversationId: call.conversationId,
    id: `call-${call.id}`,
    senderId: call.callerId,
    to: call.memberIds,
    content: {
      kind: 'call',
      callKind: call.kind,
      outcome: call.outcome,
      durationSec: talkSeconds(call, context.now),
    },
  });
}

/** Runs an event through the machine. Gives the call afterwards, or null if there is none. */
export async function changeCall(
  context: Context,
  id: string,
  event: CallEvent,
): Promise<CallRecord | null> {
  const { db, now } = context;
  const change = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(callLogs(db).doc(id))).data();
    if (!stored) return null;
    const before = toCall(stored);
    const after = advanceCall(before, event, now);
    if (after === before) return { before, after };

    if (after.state === 'ended') {
      const signals = await transaction.get(signalsOf(db, id).select());
      signals.forEach(({ ref }) => transaction.delete(ref));
    }
    writeCall(context, transaction, after);
    return { before, after };
  });
  if (!change) return null;
  await tellCallee(context, change);
  return change.after;
}
