import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/session';
import type { StackScreenProps } from '../navigation/routes';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { Avatar } from './Avatar';
import { LanguageControl } from './LanguageControl';
import { ThemeControl } from './ThemeControl';

function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptSignIn = useSignInPrompt();
  const profile = useAppSelector(selectProfile);

  if (!profile) {
    return (
      <ListRow
        title={t('common.signIn')}
        subtitle={t('settings.guestSubtitle')}
        leading={<Avatar />}
        onPress={promptSignIn}
      />
    );
  }
  return (
    <ListRow
      title={profile.displayName}
      subtitle={t('settings.account.title')}
      leading={<Avatar displayName={profile.displayName} />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const planLabel = t(isPremium ? 'premium.status.active' : 'premium.status.free');

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <ListCard>
          <AccountRow />
        </ListCard>
        <ListCard>
          <ListRow
            title={t('premium.title')}
            accessibilityLabel={`${t('premium.title')}, ${planLabel}`}
            leading={<Icon name="diamond-outline" color="textSecondary" />}
            trailing={
              <AppText variant="label" color={isPremium ? 'live' : 'textMuted'}>
                {planLabel}
              </AppText>
            }
            onPress={() => navigation.navigate('Premium')}
          />
          <ListRow
            title={t('settings.favourites')}
            leading={<Icon name="star-outline" color="textSecondary" />}
            onPress={() => navigation.navigate('Favourites')}
          />
        </ListCard>
        <SectionHeader title={t('settings.theme')} />
        <ThemeControl />
        <SectionHeader title={t('settings.language')} />
        <LanguageControl />
        <NotificationSettings />
        <ListCard>
          <ListRow
            title={t('settings.about.title')}
            leading={<Icon name="information-circle-outline" color="textSecondary" />}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
