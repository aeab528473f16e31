import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import { callSlice } from './call/slice';
import { deviceSlice } from './device/slice';
import { futureLockSlice } from './futurelock/slice';
import { ludoSlice } from './ludo/slice';
import { peopleSlice } from './people/slice';
import { preferencesSlice } from './preferences/slice';
import { statusSlice } from './status/slice';

/** Resets every slice that holds something of a member. */
export const sessionEnded = createAction('session/ended');

/** Resolves once the stored preferences are in. */
export async function createStore(storage: Storage) {
  const reducer = combineSlices(
    deviceSlice,
    peopleSlice,
    ludoSlice,
    statusSlice,
    callSlice,
    futureLockSlice,
    {
      preferences: persistReducer({ key: 'preferences', storage }, preferencesSlice.reducer),
    },
  );
  const store = configureStore({
    reducer: (state: ReturnType<typeof reducer> | undefined, action) =>
      state && sessionEnded.match(action)
        ? reducer({ device: state.device, preferences: state.preferences }, action)
        : reducer(state, action),
    // redux-persist's own actions carry functions.
    middleware: (defaults) => defaults({ serializableCheck: { ignoreActions: true } }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
export type AppState = ReturnType<AppStore['getState']>;
