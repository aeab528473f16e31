import type { CallRecord } from '@/domain/call/record';
import { linkTo } from '@/domain/links';
import type { Notice } from '@/domain/push/notice';
import type { Context } from '../core/server';
import { displayNameOf } from '../people/relations';
import { notify, withdrawNotice } from '../push/notify';
import { callLogs } from './documents';

export interface CallChange {
  before?: CallRecord;
  after: CallRecord;
}

async function tell(context: Context, call: CallRecord, notice: Omit<Notice, 'kind' | 'title'>) {
  const title = await displayNameOf(context, call.callerId);
  await notify(context, [call.calleeId], { kind: 'call', title, ...notice });
}

const ringingId = ({ id }: CallRecord) => `ringing-${id}`;

const stopRinging = (context: Context, call: CallRecord) =>
  withdrawNotice(context, [call.calleeId], ringingId(call));

async function ring(context: Context, call: CallRecord) {
  const body = `Incoming ${call.kind} call`;
  await tell(context, call, { id: ringingId(call), body, link: linkTo.call(), rings: true });
  // A quick answer's withdrawal may have overtaken the notice.
  const latest = await callLogs(context.db).doc(call.id).get();
  if (latest.data()?.state !== 'ringing') await stopRinging(context, call);
}

export async function tellCallee(context: Context, { before, after }: CallChange): Promise<void> {
  if (before?.state === after.state) return;
  if (after.state === 'ringing') await ring(context, after);
  if (before?.state === 'ringing') await stopRinging(context, after);
  if (after.outcome === 'missed') {
    await tell(context, after, {
      id: `missed-${after.conversationId}`,
      body: `Missed ${after.kind} call`,
      link: linkTo.conversation(after.conversationId),
    });
  }
}
