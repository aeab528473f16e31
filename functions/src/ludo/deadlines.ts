import { Timestamp } from 'firebase-admin/firestore';
import { LIVE_STATES, recordEvent, type Game } from '@/domain/ludo/game';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { changeGame } from './changeGame';
import { games } from './documents';
import { setTimer } from './timer';

/** What a deadline does once it has passed: an invite goes, a turn times out. */
export function afterDeadline(game: Game, now: number): Game | null {
  if (now < game.deadline) return game;
  if (game.state === 'inviting') return null;
  return recordEvent(game, { kind: 'timeout', uid: game.turnUserId }, now);
}

export async function enforceDeadline(context: Context, id: string): Promise<void> {
  await setTimer(
    context,
    await changeGame(context, id, (game) => afterDeadline(game, context.now)),
  );
}

export function sweepOverdue(context: Context): Promise<void> {
  const overdue = games(context.db)
    .where('state', 'in', LIVE_STATES)
    .where('deadline', '<=', Timestamp.fromMillis(context.now))
    .orderBy('deadline');
  return forEachDocument(overdue, ({ id }) => enforceDeadline(context, id));
}
