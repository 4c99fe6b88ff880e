import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { SPACING } from '../../constants/theme';
import type { Team } from '../../domain/tournament/team';
import { listTeamResults } from '../../domain/tournament/teamResults';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { selectStandingRow } from '../../store/standings';
import { selectMatches } from '../../store/tournament';
import { StatisticTiles } from './StatisticTiles';
import { useGroupPositionLabel } from './useGroupPositionLabel';

export function TeamSummaryCard({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const teamName = useTeamName(team.id);
  const positionLabel = useGroupPositionLabel(team.id);
  const points = useAppSelector((state) => selectStandingRow(state, team.id)?.points ?? 0);
  const results = listTeamResults(useAppSelector(selectMatches), team.id);
  const goalsFor = results.reduce((sum, result) => sum + result.goalsFor, 0);
  const goalsAgainst = results.reduce((sum, result) => sum + result.goalsAgainst, 0);

  return (
    <Card>
      <View style={styles.identity}>
        <Flag teamId={team.id} width={78} />
        <View style={styles.text}>
          <AppText role="heading" variant="screenTitle">
            {teamName}
          </AppText>
          <AppText variant="label" color="standings">
            {positionLabel}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('teams.coach', { name: team.coach })}
          </AppText>
        </View>
      </View>
      <StatisticTiles
        statistics={[
          { label: t('teams.groupPoints'), value: points },
          { label: t('teams.scored'), value: goalsFor },
          { label: t('teams.conceded'), value: goalsAgainst },
          { label: t('teams.worldRanking'), value: `#${team.worldRanking}` },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
