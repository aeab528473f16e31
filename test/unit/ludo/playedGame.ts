import { hashSeed, rollDie } from '@/domain/ludo/dice';
import { recordEvent } from '@/domain/ludo/game';
import { emptyTable, startGame, withInvitees, withJoined } from '@/domain/ludo/invitation';
import { legalMoves } from '@/domain/ludo/moves';

export const SEED = 'the seed';
export const SALTS = { a: 'a1'.repeat(16), b: 'b2'.repeat(16) };

export function newGame(seed = SEED) {
  const table = emptyTable(
    { id: 'game', mode: 'classic', hostId: 'a', seedHash: hashSeed(seed) },
    0,
  );
  return startGame(withJoined(withInvitees(table, ['b'], 0), 'b', SALTS.b), SALTS.a, 0);
}

/** A whole game, from a server that may `alter` its rolls. */
export function playedGame({ seed = SEED, alter = (value, _n) => value } = {}) {
  let game = newGame(seed);
  while (game.state === 'active') {
    const [move] = legalMoves(game);
    const event = move
      ? { kind: 'move', token: move.token }
      : { kind: 'roll', value: alter(rollDie({ ...game, seed }, game.rollCount), game.rollCount) };
    game = recordEvent(game, { ...event, uid: game.turnUserId }, 0);
  }
  return { ...game, seed };
}
