import { createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { Lock } from '@/domain/futurelock/lock';
import { asOf } from '@/domain/futurelock/sections';

/** Each list is missing until the device or the server has told it. */
export interface FutureLockState {
  sent?: Lock[];
  received?: Lock[];
  /** The server's time as of the last change or opening time. It is 0 until the server has told it. */
  now: number;
}

const initialState: FutureLockState = { now: 0 };

export const futureLockSlice = createSlice({
  name: 'futurelock',
  initialState,
  reducers: {
    locksChanged: (state, { payload }: PayloadAction<Partial<FutureLockState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectKnowsLocks: ({ sent, received }) => Boolean(sent && received),
    selectLocks: lruMemoize(({ sent = [], received = [], now }: FutureLockState) =>
      [...sent, ...received].map((lock) => asOf(lock, now)),
    ),
  },
});

export const { locksChanged } = futureLockSlice.actions;
export const { selectKnowsLocks, selectLocks } = futureLockSlice.selectors;
