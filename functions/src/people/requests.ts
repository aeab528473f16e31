import { pairId } from '@/domain/ids';
import { linkTo } from '@/domain/links';
import type { ConnectionStep } from '@/domain/people/connection';
import type { ActorContext } from '../core/caller';
import { notify, withdrawNotice } from '../push/notify';
import { moveConnection } from './connections';
import { displayNameOf } from './relations';

type Move = Awaited<ReturnType<typeof moveConnection>>;

/** Tells the other member of a request or an acceptance. A decline or a removal is silent. */
export async function announceMove(context: ActorContext, other: string, { from, to }: Move) {
  const { uid } = context;
  const id = `connection-${pairId(uid, other)}`;
  if (from === to) return;
  if (from === 'pending') await withdrawNotice(context, [to === 'cancelled' ? other : uid], id);
  if (to !== 'pending' && to !== 'accepted') return;

  const news =
    to === 'pending'
      ? { body: 'Wants to connect with you.', link: linkTo.discover() }
      : { body: 'Accepted your request.', link: linkTo.conversation(pairId(uid, other)) };
  const title = await displayNameOf(context, uid);
  await notify(context, [other], { kind: 'connection', id, title, ...news });
}

export async function takeStep(context: ActorContext, step: ConnectionStep, other: string) {
  const move = await context.db.runTransaction((transaction) =>
    moveConnection(context, transaction, step, other),
  );
  await announceMove(context, other, move);
}
