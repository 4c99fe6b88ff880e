import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { followSchema, type Follow } from '../domain/follows/follow';
import type { CacheFormat } from '../lib/cache';
import { clearSession } from './session';

export const followsCacheFormat: CacheFormat<Follow[]> = {
  version: 1,
  schema: z.array(followSchema),
};

const initialState: Follow[] = [];

export const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: { setFollows: (_state, { payload }: PayloadAction<Follow[]>) => payload },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
  selectors: { selectFollows: (state) => state },
});

export const { setFollows } = followsSlice.actions;
export const { selectFollows } = followsSlice.selectors;

export const selectFollowedTeamIds = createSelector([selectFollows], (follows) =>
  follows.filter(({ targetType }) => targetType === 'TEAM').map(({ teamId }) => teamId),
);
