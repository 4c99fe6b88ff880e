import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectIsOnline } from '../../../store/device';

interface SubscriptionFallbackProps {
  subscription: Subscription<unknown>;
}

/** The offline, error or loading state of a subscription that has no data yet. */
export function SubscriptionFallback({ subscription }: SubscriptionFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('pools.offline.title')}
        message={t('pools.offline.message')}
      />
    );
  }
  if (subscription.errorCode === null) return <ListSkeleton rowCount={7} />;
  return <ErrorState errorCode={subscription.errorCode} onRetry={subscription.retry} />;
}

export function SubscriptionFallbackScreen({
  title,
  subscription,
}: SubscriptionFallbackProps & { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title ?? t('common.tabs.Pools')} />}>
      <ScrollContent>
        <SubscriptionFallback subscription={subscription} />
      </ScrollContent>
    </Screen>
  );
}
