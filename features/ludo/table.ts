import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { idSchema } from '@/domain/ids';
import { ludoApi } from '@/domain/ludo/api';
import type { Game, Invitation, StartedGame } from '@/domain/ludo/game';
import type { Play } from '@/domain/ludo/play';
import { watchGame } from '@/services/ludo/games';
import { createObservable } from '@/utils/observable';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';
import { createPlayback, type Playback } from './playback';
import type { Scene } from './scene';
import { selectLiveGame } from './slice';

export interface Playing {
  kind: 'playing';
  /** As the server has it. The scene may be a step behind, or a move ahead. */
  game: StartedGame;
  scene: Scene;
}

type TableState = { kind: 'loading' | 'gone' } | { kind: 'inviting'; game: Invitation } | Playing;

/** What the board is waiting for this player to do, if anything. */
export function askedOf(uid: string, { game, scene }: Playing): Play['awaiting'] | null {
  const isCurrent = scene.phase === 'waiting' && scene.play.stateNumber === game.stateNumber;
  return isCurrent && game.state === 'active' && game.turnUserId === uid ? game.awaiting : null;
}

/** One game as its screen sees it, from the invite to the result. */
export function createTable(core: SessionCore, gameId: string) {
  const { uid, call } = core;
  const { get, set, subscribe } = createObservable<TableState>({ kind: 'loading' });
  let playback: Playback | undefined;

  function receive(game: Game | null) {
    if (!game) set({ kind: 'gone' });
    else if (game.state === 'inviting') set({ kind: 'inviting', game });
    else if (playback) playback.receive(game);
    else
      playback = createPlayback(game, (latest, scene) =>
        set({ kind: 'playing', game: latest, scene }),
      );
  }

  function stateNumberIfAsked(what: Play['awaiting']) {
    const table = get();
    return table.kind === 'playing' && askedOf(uid, table) === what ? table.game.stateNumber : null;
  }

  /** It waits a tick, since drawing the move first would hold back its request. */
  async function anticipateMove(token: number, n: number) {
    await delay(0);
    if (stateNumberIfAsked('move') !== n) return undefined;
    return playback?.anticipate({ kind: 'move', uid, token, n });
  }

  return {
    get,
    subscribe,

    /** Follows the game until the returned function is called. The id may come from a link. */
    open() {
      if (!idSchema.isValidSync(gameId)) return receive(null);
      const following = new AbortController();
      const scope = { ...core, signal: following.signal };
      let stopWatching = noop;

      // While the list of live games holds it, a second listener would read each move again.
      watchState(
        scope,
        (state) => selectLiveGame(state, gameId),
        (live) => {
          if (core.signal.aborted) return;
          stopWatching();
          stopWatching = live ? noop : watchGame(scope, gameId, receive);
          if (live) receive(live);
        },
      );

      return () => {
        following.abort();
        playback?.stop();
        playback = undefined;
      };
    },

    async roll() {
      const stateNumber = stateNumberIfAsked('roll');
      if (stateNumber !== null) await call(ludoApi.roll, { gameId, stateNumber });
    },

    async move(token: number) {
      const stateNumber = stateNumberIfAsked('move');
      if (stateNumber === null) return;
      const anticipating = anticipateMove(token, stateNumber);
      await call(ludoApi.move, { gameId, stateNumber, token }).catch(async (error) => {
        const takeBack = await anticipating;
        takeBack?.();
        throw error;
      });
    },
  };
}

export type Table = ReturnType<typeof createTable>;
