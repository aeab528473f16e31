import type { Transaction } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import type { callApi } from '@/domain/call/api';
import { advanceCall, placeCall } from '@/domain/call/machine';
import type { CallRecord } from '@/domain/call/record';
import { Refusal } from '@/domain/refusal';
import type { MemberContext } from '../core/caller';
import { requireConnected } from '../people/relations';
import { writeCall } from './changeCall';
import { setTimer } from './deadlines';
import { callLogs, liveCallsOf, toCall } from './documents';
import { tellCallee, type CallChange } from './notices';

type Request = InputOf<typeof callApi.place>;

async function decide(
  context: MemberContext,
  transaction: Transaction,
  { callId, calleeId, kind }: Request,
): Promise<CallChange> {
  const { db, uid, deviceId, now } = context;
  await requireConnected(context, uid, calleeId, transaction);
  const [earlier, found] = await Promise.all([
    transaction.get(callLogs(db).doc(callId)),
    transaction.get(liveCallsOf(db, [uid, calleeId])),
  ]);

  const stored = earlier.data();
  if (stored) {
    if (stored.callerId !== uid) throw new Refusal('already-exists', 'Please call again.');
    const repeated = toCall(stored);
    return { before: repeated, after: repeated };
  }

  const live = found.docs.map((each) => toCall(each.data()));
  const own = live.find(({ memberIds }) => memberIds.includes(uid));
  if (!own) {
    const wasBusy = live.length > 0;
    return {
      after: placeCall({ id: callId, kind, callerId: uid, calleeId, deviceId, wasBusy }, now),
    };
  }
  if (own.callerId === calleeId) {
    const crossed = advanceCall(own, { kind: 'answer', uid, deviceId }, now);
    if (crossed.deviceIds.includes(deviceId)) return { before: own, after: crossed };
  }
  throw new Refusal('failed-precondition', "You're already in a call.");
}

export async function place(context: MemberContext, request: Request): Promise<CallRecord> {
  const change = await context.db.runTransaction(async (transaction) => {
    const decided = await decide(context, transaction, request);
    if (decided.after !== decided.before) writeCall(context, transaction, decided.after);
    return decided;
  });
  await Promise.all([
    tellCallee(context, change),
    // It rings by now, and the sweep stands in for a timer that could not be set.
    !change.before && setTimer(context, change.after).catch(context.reportError),
  ]);
  return change.after;
}
