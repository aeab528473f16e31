import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { hasNetwork: true, reachesServer: true, isForeground: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverReachChanged(state, { payload }: PayloadAction<boolean>) {
      state.reachesServer = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.reachesServer,
    selectIsForeground: (state) => state.isForeground,
    selectIsInUse: (state) => state.hasNetwork && state.reachesServer && state.isForeground,
  },
});

export const { networkChanged, serverReachChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectIsInUse } = deviceSlice.selectors;
