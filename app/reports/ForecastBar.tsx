import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ACCENT_FILLS, RADIUS, SIDE_ACCENTS, SPACING } from '../../constants/theme';
import { type OutcomeProbabilities, roundToPercentages } from '../../domain/forecast/forecast';
import type { Match } from '../../domain/tournament/match';
import { useTeamName } from '../../hooks/useTeamName';
import { useTheme } from '../../hooks/useTheme';

const BAR_HEIGHT = 12;

interface ForecastBarProps {
  match: Match;
  probabilities: OutcomeProbabilities;
}

/** The three outcomes as percentages over one segmented bar. */
export function ForecastBar({ match, probabilities }: ForecastBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const homeName = useTeamName(match.homeTeamId);
  const awayName = useTeamName(match.awayTeamId);
  const percentages = roundToPercentages(probabilities);
  const outcomes = [
    {
      label: homeName,
      percent: percentages.home,
      align: 'left',
      color: SIDE_ACCENTS.home,
      fill: ACCENT_FILLS[SIDE_ACCENTS.home],
    },
    {
      label: t('common.results.DRAW'),
      percent: percentages.draw,
      align: 'center',
      color: 'textSecondary',
      fill: colors.outline,
    },
    {
      label: awayName,
      percent: percentages.away,
      align: 'right',
      color: SIDE_ACCENTS.away,
      fill: ACCENT_FILLS[SIDE_ACCENTS.away],
    },
  ] as const;
  const description = outcomes.map(({ label, percent }) => `${label} ${percent}%`).join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.row}>
        {outcomes.map(({ label, percent, align, color }) => (
          <View key={align} style={styles.outcome}>
            <AppText variant="screenTitle" color={color} align={align}>
              {percent}%
            </AppText>
            <AppText variant="caption" color="textSecondary" align={align}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {outcomes.map(({ percent, align, fill }) => (
          <View
            key={align}
            style={[styles.segment, { flexGrow: percent, backgroundColor: fill }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  outcome: { flex: 1 },
  segment: { flexBasis: 0, minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
