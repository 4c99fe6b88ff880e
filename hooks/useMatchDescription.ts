import { useTranslation } from 'react-i18next';

import { getRunningScore, type Match } from '../domain/tournament/match';
import { formatLongStatus, formatStageLabel } from '../lib/i18n/matchLabels';
import { useFormatters } from './useFormatters';
import { useSideName } from './useSideName';

/** The match as one sentence: `Spain 1, Argentina 0, After extra time, Final`. */
export function useMatchDescription(match: Match): string {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const home = useSideName(match, 'home');
  const away = useSideName(match, 'away');
  const score = getRunningScore(match);

  const teams = score
    ? `${home} ${score.home}, ${away} ${score.away}`
    : t('common.versus', { home, away });
  const status =
    formatLongStatus(match, t) ??
    `${formatLongDate(match.kickoffUtc)} ${formatTime(match.kickoffUtc)}`;
  return `${teams}, ${status}, ${formatStageLabel(match, t)}`;
}
