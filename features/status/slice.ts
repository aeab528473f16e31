import { createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';
import type { Story } from '@/domain/status/playlist';
import { expiryOf, type StatusEntry } from '@/domain/status/status';

/** Each list is missing until its listener has answered. */
export interface StatusState {
  own?: StatusEntry[];
  byConnection?: Record<string, StatusEntry[]>;
  viewedIds?: string[];
  /** The server's time, as of the last change or expiry. */
  now: number;
}

const initialState: StatusState = { now: 0 };
const liveAt = (now: number, entries: StatusEntry[]) =>
  entries.filter((entry) => expiryOf(entry) > now);

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusesChanged: (state, { payload }: PayloadAction<Partial<StatusState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectKnowsStatuses: ({ byConnection, viewedIds }) => Boolean(byConnection && viewedIds),

    selectOwnEntries: lruMemoize(({ own = [], now }: StatusState) =>
      liveAt(now, own).map((entry) => ({ ...entry, isViewed: false })),
    ),

    /** The connections who have a live status, the latest to post first. */
    selectStories: lruMemoize(({ byConnection = {}, viewedIds, now }: StatusState) => {
      const seen = new Set(viewedIds);
      const stories = Object.entries(byConnection)
        .map(([ownerId, entries]): Story => ({
          ownerId,
          entries: liveAt(now, entries).map((entry) => ({
            ...entry,
            isViewed: seen.has(entry.id),
          })),
        }))
        .filter(({ entries }) => entries.length > 0);
      const [viewed, unviewed] = partition(
        orderBy(stories, [({ entries }) => entries.at(-1)?.createdAt], ['desc']),
        ({ entries }) => entries.every(({ isViewed }) => isViewed),
      );
      return { unviewed, viewed };
    }),

    selectLiveEntries: lruMemoize(({ own = [], byConnection = {}, now }: StatusState) =>
      liveAt(now, [own, ...Object.values(byConnection)].flat()),
    ),
  },
});

export const { statusesChanged } = statusSlice.actions;
export const { selectKnowsStatuses, selectOwnEntries, selectStories, selectLiveEntries } =
  statusSlice.selectors;
