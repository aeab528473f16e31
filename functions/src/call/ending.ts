import type { BlockChange } from '../core/area';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { changeCall } from './changeCall';
import { callLogs, liveCallsOf } from './documents';

export async function endBlockedCall(context: Context, change: BlockChange): Promise<void> {
  const { blockerId, blockedId, isBlocked } = change;
  if (!isBlocked) return;
  const live = await liveCallsOf(context.db, [blockerId]).get();
  const shared = live.docs.find((each) => each.data().memberIds.includes(blockedId));
  if (shared) await changeCall(context, shared.id, { kind: 'leave', uid: blockerId });
}

export function eraseCalls(context: Context, uid: string): Promise<void> {
  const all = callLogs(context.db).where('memberIds', 'array-contains', uid);
  return forEachDocument(all, async ({ id, ref }) => {
    await changeCall(context, id, { kind: 'leave', uid });
    await ref.delete();
  });
}
