import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { CONTENT_STYLE } from '../../../components/ScrollContent';
import { SPACING } from '../../../constants/theme';
import type { Membership } from '../../../domain/pools/membership';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import { listMemberResultMatches } from '../../../domain/pools/predictionSchedule';
import type { MembershipTotals } from '../../../domain/pools/scoring';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsTournamentOver } from '../../../store/pools';
import { selectUserId } from '../../../store/session';
import { selectMatches } from '../../../store/tournament';
import { ExactHitConfetti } from './ExactHitConfetti';
import { MatchPointsRow } from './MatchPointsRow';
import { PredictionResultRow } from './PredictionResultRow';

function TotalsCard({ totals }: { totals: MembershipTotals }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.totals}>
      {(['points', 'exactHits', 'outcomeHits'] as const).map((field) => (
        <View key={field} accessible style={styles.total}>
          <AppText variant="score" color={field === 'points' ? 'predictions' : 'textPrimary'}>
            {totals[field]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`predictions.totals.${field}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function NoResultsState({ isOwn }: { isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTournamentOver = useAppSelector(selectIsTournamentOver);
  const emptyReason = isTournamentOver ? 'noFinalResults' : 'noResults';
  const predictAction = {
    label: t('predictions.title'),
    accent: 'predictions',
    onPress: () => navigation.navigate('Predict', { view: 'upcoming' }),
  } as const;
  return (
    <EmptyState
      illustration="chart"
      title={t(`predictions.${emptyReason}.title`)}
      message={t(`predictions.${emptyReason}.message`)}
      action={isOwn && !isTournamentOver ? predictAction : undefined}
    />
  );
}

/** A member's totals in one pool, and their points match by match. */
export function MemberResults({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { poolId, userId, pointsByMatch } = membership;
  const isOwn = useAppSelector(selectUserId) === userId;
  const matches = listMemberResultMatches(useAppSelector(selectMatches), membership);
  const canReadPredictions = isOwn || poolId !== GLOBAL_POOL_ID;

  function renderMatch({ item: match }: { item: Match }): ReactElement {
    const points = pointsByMatch[match.id] ?? null;
    if (!canReadPredictions) return <MatchPointsRow match={match} points={points} />;
    return (
      <PredictionResultRow match={match} poolId={poolId} userId={userId} storedPoints={points} />
    );
  }

  return (
    <>
      <FlatList
        data={canReadPredictions ? matches : matches.filter(({ id }) => id in pointsByMatch)}
        keyExtractor={(match) => match.id}
        renderItem={renderMatch}
        windowSize={3}
        contentContainerStyle={[CONTENT_STYLE, styles.list]}
        ListHeaderComponent={
          <View style={styles.list}>
            <TotalsCard totals={membership} />
            {!canReadPredictions && (
              <AppText variant="footnote" color="textMuted" align="center">
                {t('pools.member.hiddenPredictions')}
              </AppText>
            )}
          </View>
        }
        ListEmptyComponent={<NoResultsState isOwn={isOwn} />}
      />
      {isOwn && <ExactHitConfetti key={poolId} exactHits={membership.exactHits} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  totals: { flexDirection: 'row' },
  total: { flex: 1, alignItems: 'center' },
});
