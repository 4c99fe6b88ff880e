import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { RADIUS, SPACING } from '../../constants/theme';
import type { TeamStats } from '../../domain/tournament/matchDetails';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { formatTeamStatistic } from '../../lib/i18n/teamStatistics';
import { selectTeams } from '../../store/tournament';

interface StatisticSection {
  name: 'attack' | 'possession' | 'defence';
  statistics: (keyof TeamStats)[];
}

const SECTIONS: StatisticSection[] = [
  {
    name: 'attack',
    statistics: ['expectedGoals', 'shots', 'shotsOnTarget', 'corners', 'crosses', 'offsides'],
  },
  {
    name: 'possession',
    statistics: [
      'possessionPercent',
      'passes',
      'passesCompleted',
      'lineBreaks',
      'longBallPercent',
      'counterAttackPercent',
    ],
  },
  {
    name: 'defence',
    statistics: [
      'forcedTurnovers',
      'highPressPercent',
      'midBlockPercent',
      'lowBlockPercent',
      'fouls',
    ],
  },
];

interface AverageBarProps {
  statistic: keyof TeamStats;
  average: number | undefined;
}

function AverageBar({ statistic, average }: AverageBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const teams = useAppSelector(selectTeams);
  if (average === undefined) return null;

  const maxAverage = Math.max(...teams.map((team) => team.averageStats?.[statistic] ?? 0));
  const percent = maxAverage === 0 ? 0 : (100 * average) / maxAverage;
  const label = t(`common.teamStats.${statistic}`);
  const valueText = formatTeamStatistic(statistic, average, formatters);
  return (
    <View accessible aria-label={`${label}: ${valueText}`} style={styles.average}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="rowTitle">{valueText}</AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.standingsGraphic }]}
        />
      </View>
    </View>
  );
}

export function TeamStatsTab({ averageStats }: { averageStats: TeamStats | null }): ReactElement {
  const { t } = useTranslation();
  const reportedSections = SECTIONS.filter(({ statistics }) =>
    statistics.some((statistic) => averageStats?.[statistic] !== undefined),
  );
  if (reportedSections.length === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t('teams.stats.emptyTitle')}
        message={t('teams.stats.emptyMessage')}
      />
    );
  }
  return (
    <>
      {reportedSections.map(({ name, statistics }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`teams.stats.${name}`)} />
          <Card>
            {statistics.map((statistic) => (
              <AverageBar
                key={statistic}
                statistic={statistic}
                average={averageStats?.[statistic]}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <AppText variant="footnote" color="textMuted">
        {t('teams.stats.caption')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  average: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.pill },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
