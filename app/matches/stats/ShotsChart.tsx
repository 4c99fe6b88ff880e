import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ACCENT_FILLS, RADIUS, SIDE_ACCENTS, SPACING } from '../../../constants/theme';
import { getTeamId, type Match, type Side, SIDES } from '../../../domain/tournament/match';
import type { MatchDetails } from '../../../domain/tournament/matchDetails';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useTeamName } from '../../../hooks/useTeamName';
import { useTheme } from '../../../hooks/useTheme';

const CHART_HEIGHT = 96;
const STROKE_WIDTH = 2.5;
const TICK_LABEL_WIDTH = 40;
const MIN_AXIS_SHOT_COUNT = 5;

interface ShotSeries {
  side: Side;
  teamId: string | null;
  minutes: number[];
}

interface ShotsChartProps {
  match: Match;
  shots: MatchDetails['shots'];
}

function getElapsedMinutes({ status, minute, hasExtraTime }: Match): number {
  if (status === 'HALFTIME') return 45;
  if (status === 'LIVE') return minute ?? 0;
  return hasExtraTime ? 120 : 90;
}

function LegendItem({ side, teamId, minutes }: ShotSeries): ReactElement {
  const teamName = useTeamName(teamId);
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: ACCENT_FILLS[SIDE_ACCENTS[side]] }]} />
      <AppText variant="caption" color="textSecondary">
        {teamName} {minutes.length}
      </AppText>
    </View>
  );
}

/** Each team's cumulative shot count as a step line. */
export function ShotsChart({ match, shots }: ShotsChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();

  const allSeries = SIDES.map((side): ShotSeries => {
    const teamId = getTeamId(match, side);
    const minutes = shots.filter((shot) => shot.teamId === teamId).map((shot) => shot.clockMinute);
    return { side, teamId, minutes: minutes.sort((first, second) => first - second) };
  });
  const tickMinutes = match.hasExtraTime ? [45, 90, 120] : [45, 90];
  const lastMinute = Math.max(getElapsedMinutes(match), ...shots.map((shot) => shot.clockMinute));
  const axisMinutes = Math.max(lastMinute, ...tickMinutes);
  const axisShotCount = Math.max(
    MIN_AXIS_SHOT_COUNT,
    ...allSeries.map(({ minutes }) => minutes.length),
  );

  const getX = (minute: number): number => (minute / axisMinutes) * (width - SPACING.sm);
  const getY = (shotCount: number): number =>
    STROKE_WIDTH + (1 - shotCount / axisShotCount) * (CHART_HEIGHT - 2 * STROKE_WIDTH);

  function buildStepPath(minutes: number[]): string {
    const steps = minutes.map((minute, index) => `H ${getX(minute)} V ${getY(index + 1)}`);
    return `M 0 ${getY(0)} ${steps.join(' ')} H ${getX(lastMinute)}`;
  }

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('matches.stats.shotsOverTime')}
      </AppText>
      <View aria-hidden onLayout={onLayout} style={styles.chart}>
        <Svg width={width} height={CHART_HEIGHT}>
          {tickMinutes.map((minute) => (
            <Line
              key={minute}
              x1={getX(minute)}
              y1={0}
              x2={getX(minute)}
              y2={CHART_HEIGHT}
              stroke={colors.surfaceVariant}
            />
          ))}
          {allSeries.map(({ side, minutes }) => (
            <Path
              key={side}
              d={buildStepPath(minutes)}
              fill="none"
              stroke={ACCENT_FILLS[SIDE_ACCENTS[side]]}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {tickMinutes.map((minute) => (
          <AppText
            key={minute}
            variant="caption"
            color="textMuted"
            align="center"
            style={[styles.tickLabel, { left: getX(minute) - TICK_LABEL_WIDTH / 2 }]}
          >
            {`${minute}'`}
          </AppText>
        ))}
      </View>
      <View style={styles.legend}>
        {allSeries.map((series) => (
          <LegendItem key={series.side} {...series} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACING.lg },
  tickLabel: { position: 'absolute', top: CHART_HEIGHT + SPACING.xs, width: TICK_LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
