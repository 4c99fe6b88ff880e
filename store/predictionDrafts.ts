import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type Score, scoreSchema } from '../domain/tournament/match';
import type { CacheFormat } from '../lib/cache';
import { clearSession } from './session';

const draftSchema = z.object({
  scoresByPool: z.record(z.string(), scoreSchema),
  status: z.enum(['PENDING', 'SAVING', 'FAILED']),
});
/** The edits of one match that the server has not acknowledged. */
type PredictionDraft = z.infer<typeof draftSchema>;
type DraftsByMatch = Record<string, PredictionDraft>;

interface PredictionEdit {
  matchId: string;
  poolIds: readonly string[];
  score: Score;
}

// Firestore's write queue does not survive a restart, so a write in flight must be sent again.
function restoreDraft(draft: PredictionDraft): PredictionDraft {
  return draft.status === 'SAVING' ? { ...draft, status: 'PENDING' } : draft;
}

export const predictionDraftsCacheFormat: CacheFormat<DraftsByMatch> = {
  version: 1,
  schema: z.record(z.string(), draftSchema.transform(restoreDraft)),
};

const initialState: DraftsByMatch = {};

export const predictionDraftsSlice = createSlice({
  name: 'predictionDrafts',
  initialState,
  reducers: {
    editDraft(state, { payload: { matchId, poolIds, score } }: PayloadAction<PredictionEdit>) {
      const scoresByPool = { ...state[matchId]?.scoresByPool };
      for (const poolId of poolIds) scoresByPool[poolId] = score;
      state[matchId] = { scoresByPool, status: 'PENDING' };
    },
    setDraftStatus(
      state,
      { payload }: PayloadAction<{ matchId: string; status: PredictionDraft['status'] }>,
    ) {
      const draft = state[payload.matchId];
      if (draft) draft.status = payload.status;
    },
    removeDraft(state, { payload: matchId }: PayloadAction<string>) {
      delete state[matchId];
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
  selectors: {
    selectDraftsByMatch: (state) => state,
    selectDraft: (state, matchId: string) => state[matchId],
  },
});

export const { editDraft, setDraftStatus, removeDraft } = predictionDraftsSlice.actions;
export const { selectDraftsByMatch, selectDraft } = predictionDraftsSlice.selectors;
