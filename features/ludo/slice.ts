import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Game } from '@/domain/ludo/game';
import type { Clip } from '@/services/ludo/clips';

interface LudoState {
  /** Invites and running games. Null until they have loaded. */
  liveGames: Game[] | null;
  clips: Clip[];
}

const initialState: LudoState = { liveGames: null, clips: [] };

function waitsFor(game: Game, uid: string): boolean {
  return game.state === 'inviting' ? game.pendingIds.includes(uid) : game.turnUserId === uid;
}

export const ludoSlice = createSlice({
  name: 'ludo',
  initialState,
  reducers: {
    liveGamesChanged(state, { payload }: PayloadAction<Game[]>) {
      state.liveGames = payload;
    },
    clipsChanged(state, { payload }: PayloadAction<Clip[]>) {
      state.clips = payload;
    },
  },
  selectors: {
    selectLiveGames: (state) => state.liveGames,
    selectLiveGame: (state, gameId: string | null) =>
      state.liveGames?.find(({ id }) => id === gameId),
    selectWaitingCount: (state, uid: string) =>
      state.liveGames?.filter((game) => waitsFor(game, uid)).length ?? 0,
    selectClip: (state, gameId: string) => state.clips.find((clip) => clip.gameId === gameId),
  },
});

export const { liveGamesChanged, clipsChanged } = ludoSlice.actions;
export const { selectLiveGames, selectLiveGame, selectWaitingCount, selectClip } =
  ludoSlice.selectors;
