import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { RADIUS, SPACING } from '../../constants/theme';
import { scorePrediction } from '../../domain/pools/scoring';
import { formatScore, type Match, type Score } from '../../domain/tournament/match';
import { useTheme } from '../../hooks/useTheme';
import { ForecastBar } from './ForecastBar';
import { useForecast } from './useForecast';

function SuggestionRow({ match, score }: { match: Match; score: Score }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const result = match.status === 'FINISHED' ? match.regulationScore : null;
  return (
    <View accessible style={[styles.suggestion, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="sparkles" color="assistant" />
      <View style={styles.suggestionText}>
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

/** Renders nothing when the match has no forecast, or when it cannot be loaded. */
export function ForecastCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const { data: forecast, errorCode } = useForecast(match.id);
  const isLoading = forecast === undefined && errorCode === null;
  if (!forecast && !isLoading) return null;

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t(match.startedAt === null ? 'reports.forecast.title' : 'reports.forecast.pastTitle')}
      </AppText>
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
      <AppText variant="caption" color="textMuted" align="center">
        {t('reports.disclaimer')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
  },
  suggestionText: { flex: 1 },
});
