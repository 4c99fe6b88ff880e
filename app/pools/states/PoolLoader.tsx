import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import { documentIdSchema } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectUserId } from '../../../store/session';
import { type PoolLeaderboard, usePoolLeaderboard } from '../hooks/usePoolLeaderboard';
import { GuestScreen } from './GuestState';
import { SubscriptionFallbackScreen } from './SubscriptionFallback';

export interface LoadedPool {
  leaderboard: PoolLeaderboard;
  subscription: Subscription<unknown>;
}

interface PoolLoaderProps {
  poolId: string;
  /** While set, it is rendered instead of the live data. */
  frozenPool?: LoadedPool;
  children(loadedPool: LoadedPool): ReactElement;
}

function PoolNotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('common.tabs.Pools')} />}>
      <ScrollContent>
        <EmptyState
          illustration="search"
          title={t('pools.notFound.title')}
          message={t('errors.POOL_NOT_FOUND')}
          action={{
            label: t('pools.notFound.action'),
            onPress: () => navigation.dispatch(StackActions.popTo('Main', { screen: 'Pools' })),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}

function PoolSubscriber({ poolId, frozenPool, children }: PoolLoaderProps): ReactElement {
  const subscription = usePoolLeaderboard(poolId);
  const leaderboard = subscription.data;
  if (frozenPool) return children(frozenPool);
  if (leaderboard === null) return <PoolNotFoundScreen />;
  if (leaderboard === undefined) return <SubscriptionFallbackScreen subscription={subscription} />;
  return children({ leaderboard, subscription });
}

/** Renders a private pool's screen once it has loaded, or else its guest, loading or error state. */
export function PoolLoader({ poolId, frozenPool, children }: PoolLoaderProps): ReactElement {
  const userId = useAppSelector(selectUserId);
  // poolId can come from a deep link.
  const isPrivatePoolId = poolId !== GLOBAL_POOL_ID && documentIdSchema.safeParse(poolId).success;
  if (userId === null) return <GuestScreen />;
  if (!isPrivatePoolId) return <PoolNotFoundScreen />;
  return (
    <PoolSubscriber key={poolId} poolId={poolId} frozenPool={frozenPool}>
      {children}
    </PoolSubscriber>
  );
}
