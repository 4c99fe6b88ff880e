import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { selectHasPushSyncFailed, selectPushPermission } from '../../store/notifications';
import { registerPushDevice, requestPushPermission } from '../../store/pushRegistration';

/** Says why this device cannot receive notifications, and offers the action that resolves it. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const permission = useAppSelector(selectPushPermission);
  const hasSyncFailed = useAppSelector(selectHasPushSyncFailed);

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t('notifications.blocked')}
        onPress={() => Linking.openSettings()}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message={t('notifications.allow')}
        onPress={() => dispatch(requestPushPermission())}
      />
    );
  }
  if (!hasSyncFailed || !isOnline) return null;
  return (
    <Banner
      icon="refresh"
      message={t('notifications.registrationFailed')}
      onPress={() => dispatch(registerPushDevice())}
    />
  );
}
