import { FieldValue, type Timestamp } from 'firebase-admin/firestore';
import { isGroupId } from '@/domain/chat/ids';
import type { Context } from '../core/server';
import { receiptsOf, summaryOf, type StoredReceipt, type StoredSummary } from './documents';
import { updateIfUnchanged } from './updateIfUnchanged';

const TICKS = [
  { mark: 'deliveredUpTo', total: 'allDelivered' },
  { mark: 'readUpTo', total: 'allRead' },
] as const;

type Tick = (typeof TICKS)[number];

interface ReceiptChange {
  conversationId: string;
  before: StoredReceipt | StoredSummary;
  after: StoredReceipt | StoredSummary;
}

async function lowestMark({ db }: Context, conversationId: string, { mark }: Tick) {
  const { docs } = await receiptsOf(db, conversationId).orderBy(mark).limit(1).get();
  return docs[0]?.data()[mark];
}

async function raiseSummary(
  context: Context,
  conversationId: string,
  tick: Tick,
  lowest: Timestamp,
) {
  const snapshot = await summaryOf(context.db, conversationId).get();
  const summary = snapshot.data();
  // A member who is alone would otherwise turn their own ticks blue.
  if (!summary || summary.to.length < 2 || summary[tick.total] >= lowest) return;
  const fields = { [tick.total]: lowest, updatedAt: FieldValue.serverTimestamp() };
  if (!(await updateIfUnchanged(snapshot, fields)))
    await raiseSummary(context, conversationId, tick, lowest);
}

/**
 * Keeps a group's summary at its members' lowest marks. Those can rise only when the member who
 * was furthest behind moves on, or when someone leaves, which shows in the summary's own `to`.
 */
export async function fanOutReceipt(
  context: Context,
  { conversationId, before, after }: ReceiptChange,
) {
  if (!isGroupId(conversationId)) return;

  for (const tick of TICKS) {
    const markOf = (receipt: typeof before) =>
      'userId' in receipt ? receipt[tick.mark].toMillis() : 0;
    const hasMoved = markOf(after) > markOf(before);
    if (!hasMoved && after.to.length >= before.to.length) continue;

    const lowest = await lowestMark(context, conversationId, tick);
    if (lowest && lowest.toMillis() > markOf(before))
      await raiseSummary(context, conversationId, tick, lowest);
  }
}
