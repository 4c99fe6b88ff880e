import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { CONTENT_STYLE } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { listMatchesToPredict } from '../../../domain/pools/predictionSchedule';
import type { Match } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppSelector } from '../../../hooks/useStore';
import { selectAllPoolIds, selectIsTournamentOver } from '../../../store/pools';
import { SuggestionNotice } from '../../reports/SuggestionNotice';
import { useMatchSelection } from '../hooks/useMatchSelection';
import { PredictionCard } from './PredictionCard';
import { SaveFailureNotices } from './SaveFailureNotices';

function DayHeader({ instant }: { instant: number }): ReactElement {
  const { formatRelativeDay, formatLongDate } = useFormatters();
  const relativeDay = useClockValue((now) => formatRelativeDay(instant, now));
  return <SectionHeader title={relativeDay ?? formatLongDate(instant)} />;
}

interface UpcomingPredictionsProps {
  userId: string;
  /** Null edits all of the user's pools. */
  poolId: string | null;
  onShowResults(): void;
}

export function UpcomingPredictions({
  userId,
  poolId,
  onShowResults,
}: UpcomingPredictionsProps): ReactElement {
  const { t } = useTranslation();
  const matches = useMatchSelection(listMatchesToPredict);
  const isTournamentOver = useAppSelector(selectIsTournamentOver);
  const allPoolIds = useAppSelector(selectAllPoolIds);
  const poolIds = useMemo(() => (poolId === null ? allPoolIds : [poolId]), [poolId, allPoolIds]);
  const emptyReason = isTournamentOver ? 'tournamentOver' : 'noOpenMatches';

  function renderMatch({ item: match, index }: ListRenderItemInfo<Match>): ReactElement {
    const previousMatch = matches[index - 1];
    const isFirstOfDay = !previousMatch || !isSameDay(previousMatch.kickoffUtc, match.kickoffUtc);
    return (
      <View style={styles.stack}>
        {isFirstOfDay && <DayHeader instant={match.kickoffUtc} />}
        <PredictionCard match={match} userId={userId} poolIds={poolIds} />
      </View>
    );
  }

  // Each rendered card listens to its own predictions, so the window also bounds the reads.
  return (
    <FlatList
      data={matches}
      keyExtractor={(match) => match.id}
      renderItem={renderMatch}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View style={styles.stack}>
          <SaveFailureNotices />
          {matches.length > 0 && (
            <View style={styles.rules}>
              <AppText variant="footnote" color="textSecondary">
                {t('predictions.rules')}
              </AppText>
              <SuggestionNotice />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="pencil"
          title={t(`predictions.${emptyReason}.title`)}
          message={t(`predictions.${emptyReason}.message`)}
          action={{
            label: t('predictions.seeResults'),
            accent: 'predictions',
            onPress: onShowResults,
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  rules: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
