import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import type { CacheFormat } from '../lib/cache';

const syncSchema = z.object({
  /** The last instant at which the device's tournament was known to be current. */
  lastSyncedAt: z.number().nullable(),
  /** When the listeners last started or received data; null while they are stopped. */
  lastActivityAt: z.number().nullable(),
  hasFailed: z.boolean(),
});
type SyncState = z.infer<typeof syncSchema>;

const initialState: SyncState = { lastSyncedAt: null, lastActivityAt: null, hasFailed: false };

// Only lastSyncedAt remains valid after a restart.
export const syncCacheFormat: CacheFormat<SyncState> = {
  version: 1,
  schema: syncSchema.transform(({ lastSyncedAt }) => ({ ...initialState, lastSyncedAt })),
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    recordSyncStart(state, { payload: now }: PayloadAction<number>) {
      state.lastActivityAt = now;
    },
    recordSyncSuccess(state, { payload: now }: PayloadAction<number>) {
      state.lastSyncedAt = now;
      state.lastActivityAt = now;
    },
    recordSyncStop(state, { payload: now }: PayloadAction<number>) {
      const hasSyncedSinceStart = state.lastSyncedAt === state.lastActivityAt;
      const isCurrent = hasSyncedSinceStart && !state.hasFailed;
      return { ...initialState, lastSyncedAt: isCurrent ? now : state.lastSyncedAt };
    },
    setHasSyncFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasFailed = payload;
    },
  },
  selectors: { selectSyncState: (state) => state },
});

export const { recordSyncStart, recordSyncSuccess, recordSyncStop, setHasSyncFailed } =
  syncSlice.actions;
export const { selectSyncState } = syncSlice.selectors;
