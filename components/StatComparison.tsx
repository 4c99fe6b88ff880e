import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCENT_FILLS, RADIUS, SIDE_ACCENTS, SPACING } from '../constants/theme';
import { type Side, SIDES } from '../domain/tournament/match';
import type { TeamStats } from '../domain/tournament/matchDetails';
import { useFormatters } from '../hooks/useFormatters';
import { useTheme } from '../hooks/useTheme';
import { formatTeamStatistic } from '../lib/i18n/teamStatistics';
import { AppText } from './AppText';

interface StatComparisonProps {
  label: string;
  values: Record<Side, number>;
  formatValue(value: number): string;
}

/** Two values with bars that grow from the centre, each by its share of their sum. */
export function StatComparison({ label, values, formatValue }: StatComparisonProps): ReactElement {
  const { colors } = useTheme();
  const total = values.home + values.away;
  const homeText = formatValue(values.home);
  const awayText = formatValue(values.away);
  return (
    <View accessible aria-label={`${label}: ${homeText}, ${awayText}`} style={styles.comparison}>
      <View style={styles.row}>
        <AppText variant="rowTitle" style={styles.value}>
          {homeText}
        </AppText>
        <AppText variant="label" color="textSecondary" align="center" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="rowTitle" align="right" style={styles.value}>
          {awayText}
        </AppText>
      </View>
      <View style={styles.row}>
        {SIDES.map((side) => {
          const percent = total === 0 ? 0 : (100 * values[side]) / total;
          const backgroundColor = ACCENT_FILLS[SIDE_ACCENTS[side]];
          return (
            <View
              key={side}
              style={[
                styles.track,
                side === 'home' && styles.homeTrack,
                { backgroundColor: colors.surfaceVariant },
              ]}
            >
              <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface TeamStatComparisonProps {
  statistic: keyof TeamStats;
  teamStats: Record<Side, TeamStats>;
}

/** Renders nothing when the feed has not reported `statistic` for both teams. */
export function TeamStatComparison({
  statistic,
  teamStats,
}: TeamStatComparisonProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const home = teamStats.home[statistic];
  const away = teamStats.away[statistic];
  if (home === undefined || away === undefined) return null;
  return (
    <StatComparison
      label={t(`common.teamStats.${statistic}`)}
      values={{ home, away }}
      formatValue={(value) => formatTeamStatistic(statistic, value, formatters)}
    />
  );
}

const styles = StyleSheet.create({
  comparison: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 44 },
  label: { flex: 1 },
  track: { flex: 1, borderRadius: RADIUS.pill },
  homeTrack: { alignItems: 'flex-end' },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
