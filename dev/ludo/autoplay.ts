import { maxBy } from 'es-toolkit';
import { rollDie } from '@/domain/ludo/dice';
import { recordEvent } from '@/domain/ludo/game';
import { distinctMoves, legalMoves, type Move } from '@/domain/ludo/moves';
import type { Play, PlayEvent } from '@/domain/ludo/play';
import { stepOf, type Step } from '@/domain/ludo/step';
import type { Context } from '@/functions/src/core/server';
import { changeGame } from '@/functions/src/ludo/changeGame';

export type Strategy = (moves: Move[], play: Play) => Move | undefined;

/** Captures if it can, and otherwise keeps all of its tokens in the race. */
const spreadOut: Strategy = (moves) =>
  maxBy(moves, ({ from, captures }) => 100 * captures.length - from);

/** Plays every seat to the end of a game, given each numbered roll. */
export function* playOut(from: Play, rollNumber: (n: number) => number, choose = spreadOut) {
  let play = from;
  while (play.state === 'active') {
    const uid = play.turnUserId;
    const move = play.awaiting === 'move' && choose(distinctMoves(legalMoves(play)), play);
    const event: PlayEvent = move
      ? { kind: 'move', uid, token: move.token }
      : { kind: 'roll', uid, value: rollNumber(play.rollCount) };
    const step = stepOf(play, event);
    yield step;
    play = step.after;
  }
}

/**
 * Plays a stored game on with its own dice, in one transaction. It stops short of the first step
 * that `until` accepts, and gives that step.
 */
export async function fastForward(
  context: Context,
  gameId: string,
  until: (step: Step) => unknown = () => false,
  choose?: Strategy,
): Promise<Step | undefined> {
  let next: Step | undefined;
  await changeGame(context, gameId, (stored, { seed }) => {
    if (stored.state === 'inviting') throw new Error('The game has not started.');
    let game = stored;
    for (const step of playOut(stored, (n) => rollDie({ ...stored, seed }, n), choose)) {
      next = until(step) ? step : undefined;
      if (next) break;
      game = recordEvent(game, step.event, context.now);
    }
    return game;
  });
  return next;
}
