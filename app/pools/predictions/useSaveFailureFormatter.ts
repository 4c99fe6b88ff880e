import { useTranslation } from 'react-i18next';

import { isMatchOpen } from '../../../domain/pools/prediction';
import { getTeamId, type Match, SIDES } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../store/settings';
import { selectTeamsById } from '../../../store/tournament';

/** Returns a function that says which prediction was not saved, and whether the lock is why. */
export function useSaveFailureFormatter(): (match: Match, now: number) => string {
  const { t } = useTranslation();
  const teamsById = useAppSelector(selectTeamsById);
  const language = useAppSelector(selectLanguage);

  return (match, now) => {
    const [home, away] = SIDES.map(
      (side) => teamsById[getTeamId(match, side) ?? '']?.names[language] ?? t('common.toBeDecided'),
    );
    const reason = isMatchOpen(match, now) ? 'unsaved' : 'locked';
    return t(`predictions.failure.${reason}`, { match: t('common.versus', { home, away }) });
  };
}
