import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllPoolIds } from '../../store/pools';
import { selectUserId } from '../../store/session';
import type { StackScreenProps } from '../navigation/routes';
import { useMembership } from './hooks/useMembers';
import { PoolPicker } from './predictions/PoolPicker';
import { UpcomingPredictions } from './predictions/UpcomingPredictions';
import { MemberResults } from './results/MemberResults';
import { GuestScreen } from './states/GuestState';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { SubscriptionFallback } from './states/SubscriptionFallback';

const VIEWS = ['upcoming', 'results'] as const;

function OwnResults({ poolId, userId }: { poolId: string; userId: string }): ReactElement {
  const subscription = useMembership(poolId, userId);
  if (subscription.data) return <MemberResults membership={subscription.data} />;
  return (
    <ScrollContent>
      <SubscriptionFallback subscription={subscription} />
    </ScrollContent>
  );
}

export function PredictScreen({ navigation, route }: StackScreenProps<'Predict'>): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const poolIds = useAppSelector(selectAllPoolIds);
  // Kept apart from the route's poolId, so that viewing one pool's results never narrows an edit.
  const [chosenResultsPoolId, setChosenResultsPoolId] = useState<string | null>(null);
  if (userId === null) return <GuestScreen title={t('predictions.title')} />;

  const isResultsView = route.params?.view === 'results';
  const editedPoolId = poolIds.find((poolId) => poolId === route.params?.poolId) ?? null;
  // Points differ between pools, so results always belong to one.
  const resultsPoolId =
    poolIds.find((poolId) => poolId === chosenResultsPoolId) ?? editedPoolId ?? GLOBAL_POOL_ID;
  const poolPicker = isResultsView ? (
    <PoolPicker
      selectedPoolId={resultsPoolId}
      canSelectAll={false}
      onSelect={setChosenResultsPoolId}
    />
  ) : (
    <PoolPicker
      selectedPoolId={editedPoolId}
      canSelectAll
      onSelect={(poolId) => navigation.setParams({ poolId: poolId ?? undefined })}
    />
  );

  return (
    <Screen
      header={
        <>
          <Header title={t('predictions.title')} action={poolIds.length > 1 && poolPicker} />
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`predictions.${value}`) }))}
            selectedValue={isResultsView ? 'results' : 'upcoming'}
            onSelect={(view) => navigation.setParams({ view })}
          />
          <PoolConnectionBanner />
        </>
      }
    >
      {isResultsView ? (
        <OwnResults poolId={resultsPoolId} userId={userId} />
      ) : (
        <UpcomingPredictions
          userId={userId}
          poolId={editedPoolId}
          onShowResults={() => navigation.setParams({ view: 'results' })}
        />
      )}
    </Screen>
  );
}
