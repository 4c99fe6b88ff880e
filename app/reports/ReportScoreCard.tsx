import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Scoreboard } from '../../components/Scoreboard';
import { ACCENT_GRADIENTS } from '../../constants/theme';
import { translateCity } from '../../domain/cityNames';
import type { Match } from '../../domain/tournament/match';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useAppSelector } from '../../hooks/useStore';
import { formatStageLabel } from '../../lib/i18n/matchLabels';
import { selectLanguage } from '../../store/settings';

/** The scoreboard on a gradient in the colour of AI content. */
export function ReportScoreCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const gradientId = useId();
  const { width, height, onLayout } = useMeasuredSize();

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={ACCENT_GRADIENTS.assistant.end} stopOpacity={0.3} />
            <Stop offset={1} stopColor={ACCENT_GRADIENTS.assistant.end} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText variant="label" color="textSecondary" align="center">
        {formatStageLabel(match, t)} · {translateCity(match.city, language)}
      </AppText>
      <Scoreboard match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
