import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Skeleton } from '../../components/Skeleton';
import { formatScore, type Match, type Score } from '../../domain/tournament/match';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useTeamName } from '../../hooks/useTeamName';
import { useForecast } from './useForecast';

interface SuggestionChipProps {
  match: Match;
  isDisabled: boolean;
  onApply(score: Score): void;
}

function ForecastChip({ match, isDisabled, onApply }: SuggestionChipProps): ReactElement | null {
  const { t } = useTranslation();
  const home = useTeamName(match.homeTeamId);
  const away = useTeamName(match.awayTeamId);
  const { data: forecast, errorCode } = useForecast(match.id);

  // The skeleton has the chip's height, so that the steppers below do not move under a finger.
  if (forecast === undefined && errorCode === null) {
    return (
      <View style={styles.container}>
        <Skeleton width={160} height={36} />
      </View>
    );
  }
  if (!forecast) return null;

  const score = formatScore(forecast.suggestedScore);
  const teams = t('common.versus', { home, away });
  return (
    <View style={styles.container}>
      <Chip
        label={`${t('reports.suggestion.title')} · ${score}`}
        accessibilityLabel={t('reports.suggestion.apply', { score, teams })}
        icon="sparkles"
        color="assistant"
        isDisabled={isDisabled}
        onPress={() => onApply(forecast.suggestedScore)}
      />
    </View>
  );
}

/** Predict's "AI suggestion" chip. Renders nothing without Premium or without a forecast. */
export function SuggestionChip(props: SuggestionChipProps): ReactElement | null {
  return useIsPremium() ? <ForecastChip {...props} /> : null;
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
