import { Timestamp } from 'firebase-admin/firestore';
import { SILENCE_LIMIT } from '@/domain/call/machine';
import type { CallRecord } from '@/domain/call/record';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { changeCall } from './changeCall';
import { liveCalls, signalsOf } from './documents';

/**
 * A call has one timer, which sets itself again. It never sleeps longer than the silence limit, so
 * it is in time for the deadline that an answer brings, and answering need set none.
 */
export async function setTimer({ timers, now }: Context, call: CallRecord | null): Promise<void> {
  if (!call || call.state === 'ended') return;
  const at = Math.min(call.deadline, now + SILENCE_LIMIT);
  await timers.schedule({ area: 'call', id: call.id, at });
}

export async function checkCall(context: Context, id: string): Promise<void> {
  const pulses = await signalsOf(context.db, id).where('kind', '==', 'pulse').get();
  const lastPulseAt = Math.max(0, ...pulses.docs.map((pulse) => pulse.get('at').toMillis()));
  await setTimer(context, await changeCall(context, id, { kind: 'check', lastPulseAt }));
}

export function checkOverdueCalls(context: Context): Promise<void> {
  const overdue = liveCalls(context.db)
    .where('deadline', '<=', Timestamp.fromMillis(context.now))
    .orderBy('deadline');
  return forEachDocument(overdue, ({ id }) => checkCall(context, id));
}
