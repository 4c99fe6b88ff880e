import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../constants/theme';
import { isMatchOpen } from '../../domain/pools/prediction';
import { scorePrediction } from '../../domain/pools/scoring';
import { formatScore, type Match, type Score } from '../../domain/tournament/match';
import { useClockValue } from '../../hooks/useClock';
import { useTheme } from '../../hooks/useTheme';
import { ForecastBar } from './ForecastBar';
import { useForecast } from './useForecast';

function SuggestionRow({ match, score }: { match: Match; score: Score }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const result = match.status === 'FINISHED' ? match.regulationScore : null;
  return (
    <View
      accessible
      style={[styles.row, styles.suggestion, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name="sparkles" color="assistant" />
      <View style={styles.fill}>
        <AppText variant="rowTitle" color="assistant">
          {t('reports.suggestion.title')}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {result
            ? t('reports.suggestion.points', { count: scorePrediction(score, result) })
            : t('reports.suggestion.reason')}
        </AppText>
      </View>
      <AppText variant="screenTitle">{formatScore(score)}</AppText>
    </View>
  );
}

function ForecastFooter({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = useClockValue((now) => isMatchOpen(match, now));

  function openPrediction(): void {
    navigation.navigate('MatchDetail', { matchId: match.id, tab: 'pools' }, { pop: true });
  }

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {t('reports.disclaimer')}
      </AppText>
      {isOpen && (
        <Chip
          label={t('predictions.title')}
          color="predictions"
          trailingIcon="chevron-forward"
          onPress={openPrediction}
        />
      )}
    </View>
  );
}

/** Renders nothing when the match has no forecast, or when it cannot be loaded. */
export function ForecastCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const { data: forecast, errorCode } = useForecast(match.id);
  const isLoading = forecast === undefined && errorCode === null;
  if (!forecast && !isLoading) return null;

  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="rowTitle" style={styles.fill}>
          {t(match.startedAt === null ? 'reports.forecast.title' : 'reports.forecast.pastTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('reports.forecast.period')}
        </AppText>
      </View>
      {forecast ? (
        <>
          <ForecastBar match={match} probabilities={forecast} />
          <SuggestionRow match={match} score={forecast.suggestedScore} />
        </>
      ) : (
        <>
          <Skeleton height={66} borderRadius={RADIUS.row} />
          <Skeleton height={54} borderRadius={RADIUS.row} />
        </>
      )}
      <ForecastFooter match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  suggestion: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
  },
  fill: { flex: 1 },
});
