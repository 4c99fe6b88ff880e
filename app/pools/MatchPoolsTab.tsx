import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { hasStartedOrBeenCancelled } from '../../domain/pools/predictionSchedule';
import type { Match } from '../../domain/tournament/match';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllPoolIds, selectFeaturedPoolId } from '../../store/pools';
import { selectUserId } from '../../store/session';
import { SuggestionNotice } from '../reports/SuggestionNotice';
import { useIsConnected } from './hooks/useIsConnected';
import { PredictionCard } from './predictions/PredictionCard';
import { SaveFailureNotices } from './predictions/SaveFailureNotices';
import { FriendPredictions } from './results/FriendPredictions';
import { OwnResultCard } from './results/OwnResultCard';
import { useFeaturedPrediction } from './results/useFeaturedPrediction';
import { GuestState } from './states/GuestState';
import { PoolOfflineBanner } from './states/PoolConnectionBanner';
import { SubscriptionFallback } from './states/SubscriptionFallback';

interface MatchContentProps {
  match: Match;
  userId: string;
}

function CreatePoolCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="people"
      accent="pools"
      title={t('pools.list.emptyTitle')}
      subtitle={t('pools.create.title')}
      onPress={() => navigation.navigate('CreatePool')}
    />
  );
}

function UpcomingMatchContent({ match, userId }: MatchContentProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const poolIds = useAppSelector(selectAllPoolIds);
  const hasPrivatePool = useAppSelector(selectFeaturedPoolId) !== null;
  return (
    <>
      {!isConnected && <PoolOfflineBanner />}
      <SectionHeader title={t('predictions.match.own')} />
      <PredictionCard key={match.id} match={match} userId={userId} poolIds={poolIds} />
      <SuggestionNotice />
      {hasPrivatePool ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon="eye-off" accent="pools" />}
            title={t('predictions.match.friends')}
            subtitle={t('predictions.match.hidden')}
          />
        </ListCard>
      ) : (
        <CreatePoolCard />
      )}
    </>
  );
}

function StartedMatchContent({ match, userId }: MatchContentProps): ReactElement {
  const poolId = useAppSelector(selectFeaturedPoolId);
  const subscription = useFeaturedPrediction(match, userId);
  if (subscription.data === undefined) return <SubscriptionFallback subscription={subscription} />;
  return (
    <>
      <OwnResultCard match={match} prediction={subscription.data} />
      {poolId === null && <CreatePoolCard />}
      {poolId !== null && match.startedAt !== null && (
        <FriendPredictions match={match} poolId={poolId} />
      )}
    </>
  );
}

/** Match Detail's Pools tab: my prediction and my friends'. Rendered inside a ScrollContent. */
export function MatchPoolsTab({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  if (userId === null) return <GuestState />;
  if (match.homeTeamId === null || match.awayTeamId === null) {
    return (
      <EmptyState
        illustration="pencil"
        title={t('predictions.match.undecidedTitle')}
        message={t('predictions.noOpenMatches.message')}
      />
    );
  }
  return (
    <>
      <SaveFailureNotices />
      {hasStartedOrBeenCancelled(match) ? (
        <StartedMatchContent match={match} userId={userId} />
      ) : (
        <UpcomingMatchContent match={match} userId={userId} />
      )}
    </>
  );
}
