import type { Transaction } from 'firebase-admin/firestore';
import type { Game } from '@/domain/ludo/game';
import type { Context } from '../core/server';
import { games, readLiveGame, seeds, writeGame } from './documents';
import { tellPlayers } from './notices';
import { setTimer } from './timer';

/** Gives the game as it should be: the same object to leave it be, or null to remove it. */
type Change = (
  game: Game,
  extras: { seed: string; transaction: Transaction },
) => Game | null | Promise<Game | null>;

/**
 * Changes a game in a transaction, reveals its seed if that ended it, and tells its players.
 * Resolves to the game afterwards, or to null if it is gone or was already over.
 */
export async function changeGame(
  context: Context,
  id: string,
  change: Change,
): Promise<Game | null> {
  const { db } = context;
  const { before, after } = await db.runTransaction(async (transaction) => {
    const live = await readLiveGame(context, transaction, id);
    if (!live) return { before: null, after: null };
    const { game, seed } = live;
    const changed = await change(game, { seed, transaction });

    if (changed === null) {
      transaction.delete(games(db).doc(id)).delete(seeds(db).doc(id));
    } else if (changed.state === 'finished' || changed.state === 'abandoned') {
      writeGame(context, transaction, { ...changed, seed });
      transaction.delete(seeds(db).doc(id));
    } else if (changed !== game) {
      writeGame(context, transaction, changed);
    }
    return { before: game, after: changed };
  });
  // The game has started by now, and the sweep stands in for a timer that could not be set.
  if (before?.state === 'inviting') await setTimer(context, after).catch(context.reportError);
  await tellPlayers(context, before, after);
  return after;
}
