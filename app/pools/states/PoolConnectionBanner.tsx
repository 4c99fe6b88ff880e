import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { useAppSelector } from '../../../hooks/useStore';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectIsOnline } from '../../../store/device';

export function PoolOfflineBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon="cloud-offline-outline" message={t('pools.offline.title')} />;
}

interface PoolConnectionBannerProps {
  /** The source of the data on screen, whose failure the banner offers to retry. */
  subscription?: Subscription<unknown>;
}

/** Says why a pool screen is out of date or read-only. Renders nothing while it is current. */
export function PoolConnectionBanner({ subscription }: PoolConnectionBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) return <PoolOfflineBanner />;
  if (subscription?.errorCode) {
    return <Banner icon="refresh" message={t('pools.notUpdating')} onPress={subscription.retry} />;
  }
  return <ConnectionBanner />;
}
