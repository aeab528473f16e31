import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Appearance } from '@/constants/theme';

/** Choices that belong to this device, not to a member. They outlive a restart and a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' as Appearance },
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  selectors: { selectAppearance: (state) => state.appearance },
});

export const { appearanceChosen } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
