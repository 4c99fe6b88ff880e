import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ScrollContent } from '../../components/ScrollContent';
import { StandingsTable } from '../../components/StandingsTable';
import { THIRD_PLACED_QUALIFIER_COUNT } from '../../domain/standings/thirdPlacedTeams';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedTeamIds } from '../../store/follows';
import { selectThirdPlacedRows } from '../../store/standings';
import { selectMatches } from '../../store/tournament';
import { ZoneLegend } from './ZoneLegend';

export function ThirdPlacedTable(): ReactElement {
  const { t } = useTranslation();
  const rows = useAppSelector(selectThirdPlacedRows);
  const matches = useAppSelector(selectMatches);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  return (
    <>
      <ScrollContent>
        <StandingsTable
          title={t('standings.table.thirdPlaced')}
          rows={rows.map((row, index) => ({ ...row, rank: index + 1 }))}
          matches={matches.filter((match) => match.stage === 'GROUP')}
          highlightedTeamIds={followedTeamIds}
          getZone={({ rank }) => (rank <= THIRD_PLACED_QUALIFIER_COUNT ? 'QUALIFYING' : undefined)}
        />
        <AppText variant="footnote" color="textMuted">
          {t('standings.table.thirdPlacedRule', { qualifierCount: THIRD_PLACED_QUALIFIER_COUNT })}
        </AppText>
      </ScrollContent>
      <ZoneLegend zones={['QUALIFYING']} />
    </>
  );
}
