import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../components/LinkCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/session';
import { NotificationSwitches } from './NotificationSwitches';
import { PermissionBanner } from './PermissionBanner';

/** The Notifications section of Settings, with its SectionHeader. */
export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  const profile = useAppSelector(selectProfile);

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      {profile ? (
        <>
          <PermissionBanner />
          <NotificationSwitches profile={profile} />
        </>
      ) : (
        <LinkCard
          icon="notifications"
          accent="primary"
          title={t('notifications.guest.title')}
          subtitle={t('notifications.guest.action')}
          onPress={promptSignIn}
        />
      )}
    </>
  );
}
