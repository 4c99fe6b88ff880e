import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as z from 'zod';

import { GLOBAL_POOL_ID } from '../domain/pools/pool';
import { hasFinalFinished } from '../domain/pools/predictionSchedule';
import type { GlobalRankResponse } from '../domain/pools/requests';
import { MINUTE_MS } from '../domain/time';
import { getGlobalRank } from '../lib/api/pools';
import type { CacheFormat } from '../lib/cache';
import type { AppThunk } from './createStore';
import type { RootState } from './rootReducer';
import { clearSession, selectProfile } from './session';
import { selectMatches } from './tournament';

const GLOBAL_RANK_MAX_AGE_MS = 5 * MINUTE_MS;

const poolsStateSchema = z.object({
  lastOpenedPoolId: z.string().nullable(),
  globalRank: z.object({ rank: z.int(), memberCount: z.int() }).nullable(),
  /** The latest `getGlobalRank` call that has not failed, with the user's points at that time. */
  globalRankRequest: z.object({ points: z.int(), requestedAt: z.number() }).nullable(),
});
type PoolsState = z.infer<typeof poolsStateSchema>;

// A restart abandons a request in flight.
export const poolsCacheFormat: CacheFormat<PoolsState> = {
  version: 1,
  schema: poolsStateSchema.transform((state) => ({ ...state, globalRankRequest: null })),
};

const initialState: PoolsState = {
  lastOpenedPoolId: null,
  globalRank: null,
  globalRankRequest: null,
};

export const poolsSlice = createSlice({
  name: 'pools',
  initialState,
  reducers: {
    setLastOpenedPoolId(state, { payload }: PayloadAction<string>) {
      state.lastOpenedPoolId = payload;
    },
    setGlobalRank(state, { payload }: PayloadAction<GlobalRankResponse>) {
      state.globalRank = payload;
    },
    setGlobalRankRequest(state, { payload }: PayloadAction<PoolsState['globalRankRequest']>) {
      state.globalRankRequest = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
  selectors: { selectGlobalRank: (state) => state.globalRank },
});

const { setGlobalRank, setGlobalRankRequest } = poolsSlice.actions;
export const { setLastOpenedPoolId } = poolsSlice.actions;
export const { selectGlobalRank } = poolsSlice.selectors;

/** The server counts every fan for a rank, so a recent one is reused until `points` changes. */
export function refreshGlobalRank(points: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    const previousRequest = getState().pools.globalRankRequest;
    const isFresh =
      previousRequest?.points === points &&
      Date.now() - previousRequest.requestedAt < GLOBAL_RANK_MAX_AGE_MS;
    if (isFresh) return;

    const request = { points, requestedAt: Date.now() };
    dispatch(setGlobalRankRequest(request));
    try {
      const globalRank = await getGlobalRank(firebase);
      if (getState().pools.globalRankRequest === request) dispatch(setGlobalRank(globalRank));
    } catch {
      // The last rank stays on screen, and the next screen that shows it tries again.
      if (getState().pools.globalRankRequest === request) dispatch(setGlobalRankRequest(null));
    }
  };
}

/** Keeps its identity when other profile fields change, so that listeners do not restart. */
export const selectPrivatePoolIds = createSelector(
  [selectProfile],
  (profile) => profile?.poolIds.filter((poolId) => poolId !== GLOBAL_POOL_ID) ?? [],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The global pool first, then the private pools. */
export const selectAllPoolIds = createSelector([selectPrivatePoolIds], (privatePoolIds) => [
  GLOBAL_POOL_ID,
  ...privatePoolIds,
]);

/** The private pool that Home and Match Detail show: the last one opened, or else the first. */
export function selectFeaturedPoolId(state: RootState): string | null {
  const poolIds = selectPrivatePoolIds(state);
  return poolIds.find((poolId) => poolId === state.pools.lastOpenedPoolId) ?? poolIds[0] ?? null;
}

export function selectIsTournamentOver(state: RootState): boolean {
  return hasFinalFinished(selectMatches(state));
}
