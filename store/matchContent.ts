import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { matchDetailsSchema } from '../domain/tournament/matchDetails';
import { matchEventSchema } from '../domain/tournament/matchEvent';
import type { CacheFormat } from '../lib/cache';

const matchContentSchema = z.object({
  /** In chronological order. */
  events: z.array(matchEventSchema),
  /** Null while the server has no details for the match. */
  details: matchDetailsSchema.nullable(),
});
export type MatchContent = z.infer<typeof matchContentSchema>;

type MatchContentState = Record<string, MatchContent>;

export const matchContentCacheFormat: CacheFormat<MatchContentState> = {
  version: 1,
  schema: z.record(z.string(), matchContentSchema),
};

const initialState: MatchContentState = {};

/** Events and details of the matches that the user has opened, by match id. */
export const matchContentSlice = createSlice({
  name: 'matchContent',
  initialState,
  reducers: {
    // Replacing the content whole removes retracted events.
    setMatchContent(state, { payload }: PayloadAction<{ matchId: string; content: MatchContent }>) {
      state[payload.matchId] = payload.content;
    },
    clearMatchContent: () => initialState,
  },
  selectors: { selectMatchContent: (state, matchId: string) => state[matchId] },
});

export const { setMatchContent, clearMatchContent } = matchContentSlice.actions;
export const { selectMatchContent } = matchContentSlice.selectors;
