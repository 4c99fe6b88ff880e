import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { matchDetailsSchema, type MatchDetails } from '../domain/tournament/matchDetails';
import { matchEventSchema, type MatchEvent } from '../domain/tournament/matchEvent';
import type { CacheFormat } from '../lib/cache';

const matchContentSchema = z.object({
  eventsByMatchId: z.record(z.string(), z.array(matchEventSchema)),
  /** Null records that the server has no details for the match yet. */
  detailsByMatchId: z.record(z.string(), matchDetailsSchema.nullable()),
});
type MatchContentState = z.infer<typeof matchContentSchema>;

export const matchContentCacheFormat: CacheFormat<MatchContentState> = {
  version: 1,
  schema: matchContentSchema,
};

const initialState: MatchContentState = { eventsByMatchId: {}, detailsByMatchId: {} };

/** Events and details of the matches that the user has opened. Each is replaced whole. */
export const matchContentSlice = createSlice({
  name: 'matchContent',
  initialState,
  reducers: {
    setMatchEvents(state, { payload }: PayloadAction<{ matchId: string; events: MatchEvent[] }>) {
      state.eventsByMatchId[payload.matchId] = [...payload.events].sort(
        (first, second) => first.sequence - second.sequence,
      );
    },
    setMatchDetails(
      state,
      { payload }: PayloadAction<{ matchId: string; details: MatchDetails | null }>,
    ) {
      state.detailsByMatchId[payload.matchId] = payload.details;
    },
    clearMatchContent: () => initialState,
  },
  selectors: {
    selectMatchEvents: (state, matchId: string) => state.eventsByMatchId[matchId],
    selectMatchDetails: (state, matchId: string) => state.detailsByMatchId[matchId],
  },
});

export const { setMatchEvents, setMatchDetails, clearMatchContent } = matchContentSlice.actions;
export const { selectMatchEvents, selectMatchDetails } = matchContentSlice.selectors;
