import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { isMatchOpen } from '../../../domain/pools/prediction';
import {
  findFirstScore,
  getPredictionCoverage,
  indexScoresByPool,
  type PredictionCoverage,
  type ScoresByPool,
} from '../../../domain/pools/predictionEditing';
import { formatScore, type Match, type Score } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { playSelectionHaptic } from '../../../lib/device/haptics';
import { editDraft, selectDraft, setDraftStatus } from '../../../store/predictionDrafts';
import { useIsConnected } from '../hooks/useIsConnected';
import { usePredictions } from '../hooks/usePredictions';

/** A coverage value means that the server holds what is on screen. */
export type PredictionStatus =
  PredictionCoverage | 'LOADING' | 'UNAVAILABLE' | 'SAVING' | 'QUEUED' | 'FAILED' | 'LOCKED';

interface PredictionEditor {
  /** The stored scores, overlaid with unsaved edits. */
  scoresByPool: ScoresByPool;
  score: Score | null;
  status: PredictionStatus;
  hasConflict: boolean;
  isEditable: boolean;
  canRetryLoad: boolean;
  /** Sets the score in every edited pool. `usePoolsSync` saves it. */
  setScore(score: Score): void;
  retryLoad(): void;
  retrySave(): void;
}

/** The user's prediction for `match` in the pools of `poolIds`. */
export function usePredictionEditor(
  match: Match,
  userId: string,
  poolIds: readonly string[],
): PredictionEditor {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const isOpen = useClockValue((now) => isMatchOpen(match, now));
  const latestDraft = useAppSelector((state) => selectDraft(state, match.id));
  const { data: predictions, isStale, errorCode, retry } = usePredictions([match], { userId });

  // After the lock a failed edit can never be saved, so the stored prediction is shown again.
  const draft = latestDraft?.status === 'FAILED' && !isOpen ? undefined : latestDraft;
  const scoresByPool = { ...indexScoresByPool(predictions ?? []), ...draft?.scoresByPool };
  const coverage = getPredictionCoverage(scoresByPool, poolIds);
  // Stale predictions lack a draft that was saved while the app was in the background.
  const isScoreCurrent = predictions !== undefined && (!isStale || draft !== undefined);

  function getStatus(): PredictionStatus {
    if (draft?.status === 'FAILED') return 'FAILED';
    if (draft) return isConnected ? 'SAVING' : 'QUEUED';
    if (!isOpen) return 'LOCKED';
    if (!predictions) return errorCode === null ? 'LOADING' : 'UNAVAILABLE';
    return coverage;
  }

  return {
    scoresByPool,
    score: findFirstScore(scoresByPool, poolIds),
    status: getStatus(),
    hasConflict: coverage === 'CONFLICTING',
    // An edit made before the stored predictions have loaded could overwrite them unseen.
    isEditable: isOpen && isConnected && isScoreCurrent && errorCode === null,
    canRetryLoad: isConnected && errorCode !== null,
    setScore(score) {
      playSelectionHaptic();
      AccessibilityInfo.announceForAccessibility(
        t('predictions.ownScore', { score: formatScore(score) }),
      );
      dispatch(editDraft({ matchId: match.id, poolIds, score }));
    },
    retryLoad: retry,
    retrySave: () => dispatch(setDraftStatus({ matchId: match.id, status: 'PENDING' })),
  };
}
