import { useTranslation } from 'react-i18next';

import { selectLanguage } from '../store/settings';
import { selectTeam } from '../store/tournament';
import { useAppSelector } from './useStore';

/** The team's name in the user's language, or "TBD" for an undecided team. */
export function useTeamName(teamId: string | null): string {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectTeam(state, teamId)?.names[selectLanguage(state)]);
  return name ?? t('common.toBeDecided');
}
