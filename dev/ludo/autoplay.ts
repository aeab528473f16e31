import { maxBy } from 'es-toolkit';
import { rollDie } from '@/domain/ludo/dice';
import { recordEvent, type StartedGame } from '@/domain/ludo/game';
import { legalMoves } from '@/domain/ludo/moves';
import type { PlayEvent } from '@/domain/ludo/play';
import { stepOf, type Step } from '@/domain/ludo/step';
import type { Context } from '@/functions/src/core/server';
import { changeGame } from '@/functions/src/ludo/changeGame';

/** Captures if it can, and otherwise moves the token that is furthest behind. */
function nextEvent(game: StartedGame, seed: string): PlayEvent {
  const uid = game.turnUserId;
  const move = maxBy(legalMoves(game), ({ from, captures }) => 100 * captures.length - from);
  return move
    ? { kind: 'move', uid, token: move.token }
    : { kind: 'roll', uid, value: rollDie({ ...game, seed }, game.rollCount) };
}

/**
 * Plays every seat of a stored game, with its own dice, in one transaction. It stops short of the
 * first step that `until` accepts and gives that step, or else plays to the end.
 */
export async function fastForward(
  context: Context,
  gameId: string,
  until?: (step: Step) => unknown,
) {
  let found: Step | undefined;
  await changeGame(context, gameId, (stored, { seed }) => {
    let game = stored;
    while (game.state === 'active') {
      const step = stepOf(game, nextEvent(game, seed));
      found = until?.(step) ? step : undefined;
      if (found) break;
      game = recordEvent(game, step.event, context.now);
    }
    return game;
  });
  return found;
}
