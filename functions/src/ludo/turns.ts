import { rollDie } from '@/domain/ludo/dice';
import { recordEvent, type StartedGame } from '@/domain/ludo/game';
import type { PlayEvent } from '@/domain/ludo/play';
import { notOpen } from '@/domain/ludo/refusals';
import { eventsOfRoll } from '@/domain/ludo/rules';
import type { ActorContext } from '../core/caller';
import { changeGame } from './changeGame';
import { afterDeadline } from './deadlines';
import type { Input } from './request';

/** An answer to an earlier state does nothing. One that is late is a timeout, timer or no timer. */
async function answerTurn(
  context: ActorContext,
  { gameId, stateNumber }: Input<'roll'>,
  eventsOf: (game: StartedGame, seed: string) => PlayEvent[],
): Promise<void> {
  const { uid, now } = context;
  await changeGame(context, gameId, (game, { seed }) => {
    if (game.state === 'inviting' || !game.playerIds.includes(uid)) throw notOpen();
    if (game.stateNumber !== stateNumber) return game;
    if (now >= game.deadline) return afterDeadline(game, now);
    return eventsOf(game, seed).reduce((before, event) => recordEvent(before, event, now), game);
  });
}

export function roll(context: ActorContext, input: Input<'roll'>) {
  return answerTurn(context, input, (game, seed) =>
    eventsOfRoll(game, context.uid, rollDie({ ...game, seed }, game.rollCount)),
  );
}

export function move(context: ActorContext, input: Input<'move'>) {
  return answerTurn(context, input, () => [{ kind: 'move', uid: context.uid, token: input.token }]);
}
