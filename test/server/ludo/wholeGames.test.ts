import { maxBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ludoApi } from '@/domain/ludo/api';
import { legalMoves } from '@/domain/ludo/moves';
import { admit, openPhone } from '@/test/support/client';
import { createPlayers, startedGame, storedGame } from '@/test/support/ludo';

/** Races one token at a time and spares the others, which makes for a short game. */
const hurry = (moves) => maxBy(moves, ({ from, captures }) => from - 100 * captures.length);

test.each([
  { mode: 'classic', count: 2, seed: '', tokensToWin: 4 },
  { mode: 'teamUp', count: 4, seed: '', tokensToWin: 8 },
])(
  'a whole $mode game is played through the server',
  { timeout: 120_000 },
  async ({ mode, count, seed, tokensToWin }) => {
    const players = await Promise.all((await createPlayers(count)).map((member) => admit(member)));
    const gameId = await startedGame(mode, players, seed);

    let game = await storedGame(gameId);
    while (game.state === 'active') {
      expect(game.seed).toBeNull();
      expect(JSON.stringify(game).length, 'what each move sends').toBeLessThan(4000);
      const { call } = players.find(({ uid }) => uid === game.turnUserId);
      const turn = { gameId, stateNumber: game.stateNumber };
      const move = hurry(legalMoves(game));
      await (move ? call(ludoApi.move, { ...turn, token: move.token }) : call(ludoApi.roll, turn));
      game = await storedGame(gameId);
    }

    expect(game.state).toBe('finished');
    expect(game.winnerIds.flatMap((uid) => game.tokens[uid])).toEqual(Array(tokensToWin).fill(57));

    const { ludo } = await openPhone(players[1]);
    expect(await ludo.results()).toMatchObject([{ id: gameId, winnerIds: game.winnerIds }]);
    const { audit } = await ludo.checkDice(gameId);
    expect(audit.isFair).toBe(true);
    expect(audit.rolls).toHaveLength(game.rollCount);
  },
);
