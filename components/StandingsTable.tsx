import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { isRemainingGroupMatch } from '../domain/standings/computeStandings';
import type { QualificationZone } from '../domain/standings/qualificationZone';
import { hasTeam, isMatchInPlay, type Match } from '../domain/tournament/match';
import type { StandingRow } from '../domain/tournament/standingRow';
import { AppText } from './AppText';
import { Card } from './Card';
import { LiveIndicator } from './LiveIndicator';
import { StandingsColumnHeaders, StandingsTableRow } from './StandingsTableRow';

interface StandingsTableProps {
  title: string;
  rows: StandingRow[];
  /** The matches that the rows depend on, which label the table as live or final. */
  matches: Match[];
  highlightedTeamIds: string[];
  getZone(row: StandingRow): QualificationZone | undefined;
}

export function StandingsTable({
  title,
  rows,
  matches,
  highlightedTeamIds,
  getZone,
}: StandingsTableProps): ReactElement {
  const { t } = useTranslation();
  const liveMatches = matches.filter(isMatchInPlay);
  const isComplete = !matches.some(isRemainingGroupMatch);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="rowValue">
          {title}
        </AppText>
        {liveMatches.length > 0 && <LiveIndicator label={t('standings.table.live')} />}
        {isComplete && (
          <AppText variant="label" color="textMuted">
            {t('standings.table.complete')}
          </AppText>
        )}
      </View>
      <StandingsColumnHeaders />
      {rows.map((row) => (
        <StandingsTableRow
          key={row.teamId}
          {...row}
          zone={getZone(row)}
          isHighlighted={highlightedTeamIds.includes(row.teamId)}
          isInPlay={liveMatches.some((match) => hasTeam(match, row.teamId))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, padding: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
