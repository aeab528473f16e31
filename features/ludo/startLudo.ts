import { ludoApi } from '@/domain/ludo/api';
import { auditGame } from '@/domain/ludo/audit';
import type { Invitation } from '@/domain/ludo/game';
import { fetchRecord, fetchResults, watchLiveGames } from '@/services/ludo/games';
import { openWitnesses } from '@/services/ludo/witnesses';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import { startRecorder } from './recorder';
import { liveGamesChanged } from './slice';
import { createTable } from './table';

export async function startLudo(core: SessionCore, media: Media) {
  const { uid, call, store, randomId } = core;
  const witnesses = await openWitnesses(core.database);
  watchLiveGames(core, (games) => store.dispatch(liveGamesChanged(games)));

  /** Adds this phone's random value to the dice, and notes what the server had promised by then. */
  async function enter(endpoint: typeof ludoApi.join, { id: gameId, seedHash }: Invitation) {
    const salt = randomId();
    await call(endpoint, { gameId, salt });
    await witnesses.save(gameId, { uid, seedHash, salt });
  }

  return {
    recorder: await startRecorder(core, media),
    table: (gameId: string) => createTable(core, gameId),
    results: () => fetchResults(core),
    join: (game: Invitation) => enter(ludoApi.join, game),
    start: (game: Invitation) => enter(ludoApi.start, game),

    /** Offers a rematch, or joins the one that another player has offered. */
    async rematch(gameId: string) {
      const game = await call(ludoApi.rematch, { gameId, rematchId: randomId() });
      if (game.state === 'inviting' && game.pendingIds.includes(uid))
        await enter(ludoApi.join, game);
      return game;
    },

    async checkDice(gameId: string) {
      const { game, log } = await fetchRecord(core, gameId);
      return { game, audit: auditGame(game, log, await witnesses.find(gameId)) };
    },
  };
}
