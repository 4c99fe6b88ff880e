import {
  indexScoresByPool,
  isSameScore,
  type ScoresByPool,
} from '../domain/pools/predictionEditing';
import type { FirebaseClient } from '../lib/api/client';
import { fetchPredictions, type PredictionTarget, savePredictions } from '../lib/api/predictions';
import type { AppThunk } from './createStore';
import { removeDraft, selectDraft, setDraftStatus } from './predictionDrafts';
import { selectProfile } from './session';

/** SUPERSEDED: a newer edit or a sign-out replaced the draft before the server answered. */
type SaveOutcome = 'SAVED' | 'FAILED' | 'SUPERSEDED';

// A draft restored after a restart may have been stored already. Sending it again after kickoff
// is rejected, although nothing was lost.
async function ensureScoresStored(
  firebase: FirebaseClient,
  target: PredictionTarget,
  scoresByPool: ScoresByPool,
): Promise<void> {
  try {
    await savePredictions(firebase, target, scoresByPool);
  } catch (error) {
    const storedScores = indexScoresByPool(await fetchPredictions(firebase, target));
    const isAlreadyStored = Object.entries(scoresByPool).every(([poolId, score]) =>
      isSameScore(score, storedScores[poolId]),
    );
    if (!isAlreadyStored) throw error;
  }
}

/** Sends the draft of `matchId`, then removes it or marks it FAILED. Never rejects. */
export function saveDraft(matchId: string): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { firebase }) => {
    const profile = selectProfile(getState());
    const draft = selectDraft(getState(), matchId);
    if (!profile || draft?.status !== 'PENDING') return 'SUPERSEDED';

    // One write to a pool that the user has since left would fail the whole batch.
    const scoresByPool = Object.fromEntries(
      Object.entries(draft.scoresByPool).filter(([poolId]) => profile.poolIds.includes(poolId)),
    );
    const isSuperseded = (): boolean =>
      selectDraft(getState(), matchId)?.scoresByPool !== draft.scoresByPool;

    dispatch(setDraftStatus({ matchId, status: 'SAVING' }));
    try {
      await ensureScoresStored(firebase, { userId: profile.id, matchId }, scoresByPool);
    } catch {
      if (isSuperseded()) return 'SUPERSEDED';
      dispatch(setDraftStatus({ matchId, status: 'FAILED' }));
      return 'FAILED';
    }
    if (isSuperseded()) return 'SUPERSEDED';
    dispatch(removeDraft(matchId));
    return 'SAVED';
  };
}
