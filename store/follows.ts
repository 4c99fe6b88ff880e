import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type Follow, followSchema } from '../domain/follows/follow';
import type { CacheFormat } from '../lib/cache';
import { clearSession } from './session';

/** Null until the user's follows have been loaded on this device. */
type FollowsState = Follow[] | null;

export const followsCacheFormat: CacheFormat<FollowsState> = {
  version: 1,
  schema: z.array(followSchema).nullable(),
};

const NO_FOLLOWS: Follow[] = [];

function excludeTarget(state: FollowsState, targetId: string): Follow[] {
  return (state ?? []).filter((follow) => follow.targetId !== targetId);
}

export const followsSlice = createSlice({
  name: 'follows',
  initialState: (): FollowsState => null,
  reducers: {
    setFollows: (_state, { payload }: PayloadAction<Follow[]>) => payload,
    upsertFollow: (state, { payload }: PayloadAction<Follow>) => [
      ...excludeTarget(state, payload.targetId),
      payload,
    ],
    removeFollow: (state, { payload }: PayloadAction<Follow>) =>
      excludeTarget(state, payload.targetId),
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => null),
  selectors: {
    selectFollows: (state) => state ?? NO_FOLLOWS,
    selectHasLoadedFollows: (state) => state !== null,
    selectFollow: (state, targetId: string) =>
      state?.find((follow) => follow.targetId === targetId),
  },
});

export const { setFollows, upsertFollow, removeFollow } = followsSlice.actions;
export const { selectFollows, selectHasLoadedFollows, selectFollow } = followsSlice.selectors;

export const selectFollowedTeamIds = createSelector([selectFollows], (follows) =>
  follows.filter(({ targetType }) => targetType === 'TEAM').map(({ teamId }) => teamId),
);
