import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectStandingRow } from '../../store/standings';

/** `1st in Group C`, or `Group C` before the team's first result. */
export function useGroupPositionLabel(teamId: string): string | undefined {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormatters();
  const row = useAppSelector((state) => selectStandingRow(state, teamId));
  if (!row) return undefined;
  if (row.played === 0) return t('common.group', { group: row.group });
  return t('teams.groupPosition', { rank: formatOrdinal(row.rank), group: row.group });
}
