import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { SPACING } from '../../constants/theme';
import { NOTIFICATION_TYPES, type NotificationType, type User } from '../../domain/accounts/user';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { ProfileUpdate } from '../../lib/api/profile';
import { saveProfileFields } from '../../store/account';
import { selectIsOnline } from '../../store/device';

const TYPE_ICONS: Record<NotificationType, IconName> = {
  kickoff: 'play-outline',
  goal: 'football-outline',
  halfTime: 'pause-outline',
  fullTime: 'flag-outline',
  summary: 'newspaper-outline',
  reminder: 'alarm-outline',
};

export function NotificationSwitches({ profile }: { profile: User }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isPremium = useIsPremium();
  const { notificationsOn, notificationTypes } = profile;

  // The profile listener shows the pending write at once, and reverts it after a rejection.
  function saveSwitches(fields: ProfileUpdate): void {
    dispatch(saveProfileFields(profile.id, fields)).catch(showError);
  }

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('notifications.offline')} />}
      <ListCard>
        <ListRow
          title={t('notifications.all')}
          leading={<Icon name="notifications-outline" color="textSecondary" />}
          trailing={
            <Toggle
              label={t('notifications.all')}
              isOn={notificationsOn}
              isDisabled={!isOnline}
              onChange={(isOn) => saveSwitches({ notificationsOn: isOn })}
            />
          }
        />
        {NOTIFICATION_TYPES.map((type) => (
          <ListRow
            key={type}
            title={t(`notifications.types.${type}`)}
            titleColor={notificationsOn ? 'textPrimary' : 'textMuted'}
            subtitle={type === 'summary' && !isPremium ? t('notifications.premiumOnly') : undefined}
            leading={<Icon name={TYPE_ICONS[type]} color="textSecondary" />}
            trailing={
              <Toggle
                label={t(`notifications.types.${type}`)}
                isOn={notificationsOn && notificationTypes[type]}
                isDisabled={!isOnline || !notificationsOn}
                onChange={(isOn) =>
                  saveSwitches({ notificationTypes: { ...notificationTypes, [type]: isOn } })
                }
              />
            }
          />
        ))}
      </ListCard>
      <AppText variant="footnote" color="textMuted" style={styles.footnote}>
        {t('notifications.footnote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.xs, marginBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});
