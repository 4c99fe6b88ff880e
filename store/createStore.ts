import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../lib/services/AppServices';
import { persistenceMiddleware, readPersistedState } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { createUnsyncedState } from './syncedCollection';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

/** Builds the store from the device's cache and the initial snapshot, without a network request. */
export async function createStore(services: AppServices): Promise<Store<RootState>> {
  const { teams, players, matches, standings } = services.initialSnapshot;
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      teams: createUnsyncedState(teams),
      players: createUnsyncedState(players),
      matches: createUnsyncedState(matches),
      standings: createUnsyncedState(standings),
      ...(await readPersistedState()),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every player on each action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, ignoredActionPaths: ['payload.documents'] },
      }).concat(persistenceMiddleware),
  });
}
