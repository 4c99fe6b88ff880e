import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../hooks/useStore';
import { selectLiveStandingRows, selectQualificationZones } from '../store/standings';
import { selectMatches } from '../store/tournament';
import { StandingsTable } from './StandingsTable';

interface GroupTableProps {
  group: string;
  highlightedTeamIds?: string[];
}

/** A card with one group's table, live during play. */
export function GroupTable({ group, highlightedTeamIds = [] }: GroupTableProps): ReactElement {
  const { t } = useTranslation();
  const rows = useAppSelector(selectLiveStandingRows);
  const matches = useAppSelector(selectMatches);
  const zonesByTeamId = useAppSelector(selectQualificationZones);
  return (
    <StandingsTable
      title={t('common.group', { group })}
      rows={rows.filter((row) => row.group === group)}
      matches={matches.filter((match) => match.group === group)}
      highlightedTeamIds={highlightedTeamIds}
      getZone={(row) => zonesByTeamId.get(row.teamId)}
    />
  );
}
