import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { advanceCall, type CallEvent } from '@/domain/call/machine';
import { convertTimes, talkSeconds, type CallRecord } from '@/domain/call/record';
import { writeLine } from '../chat/lines';
import { deleteAll } from '../core/forEachDocument';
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

/**
 * Inside the transaction, this would make a hang-up wait for every signal still being written. By
 * now the rules refuse those, and the call's last timer repeats this if it fails.
 */
function eraseSignals({ db }: Context, callId: string): Promise<void> {
  return deleteAll(signalsOf(db, callId).select());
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
    if (after !== before) writeCall(context, transaction, after);
    return { before, after };
  });
  if (!change) return null;
  await Promise.all([
    tellCallee(context, change),
    change.after.outcome && eraseSignals(context, id),
  ]);
  return change.after;
}
