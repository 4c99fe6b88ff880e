import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';

/** Renders nothing while the device is online. */
export function SignInOfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;
  return <Banner icon="cloud-offline-outline" message={t('accounts.options.offline')} />;
}
