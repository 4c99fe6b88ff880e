import { useTranslation } from 'react-i18next';

import { listNextMatchesToLock } from '../../../domain/pools/predictionSchedule';
import type { Match } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMatchSelection } from '../hooks/useMatchSelection';
import { usePredictions } from '../hooks/usePredictions';

interface PredictionProgress {
  nextMatches: Match[];
  /** The items of `nextMatches` without a prediction; undefined until the predictions load. */
  unpredictedMatches: Match[] | undefined;
  /** `Next lock in 2 h 16 min`, for the first unpredicted match or else the first match. */
  nextLockText: string | null;
}

/** How much of the next match day the user has predicted. */
export function usePredictionProgress(userId: string): PredictionProgress {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nextMatches = useMatchSelection(listNextMatchesToLock);
  const { data: predictions } = usePredictions(nextMatches, { userId });
  const unpredictedMatches =
    predictions &&
    nextMatches.filter(({ id }) => !predictions.some(({ matchId }) => matchId === id));

  const nextMatch = unpredictedMatches?.[0] ?? nextMatches[0];
  const nextLockText = useClockValue((now) => {
    if (!nextMatch) return null;
    const duration = formatDuration(nextMatch.kickoffUtc - now);
    return t('predictions.prompt.nextLock', { duration });
  });

  return { nextMatches, unpredictedMatches, nextLockText };
}
