import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import type { User } from '../../domain/accounts/user';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { getAccountEmail } from '../../lib/api/auth';
import { selectIsOnline } from '../../store/device';
import { selectProfile } from '../../store/session';
import { SignInScreen } from '../accounts/SignInScreen';
import { AccountActions } from './AccountActions';
import { Avatar } from './Avatar';
import { DisplayNameField } from './DisplayNameField';
import { useDisplayNameForm } from './useDisplayNameForm';

function ProfileCard({ profile }: { profile: User }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const email = getAccountEmail(useServices().firebase);
  return (
    <Card style={styles.profile}>
      <Avatar displayName={profile.displayName} size="large" />
      <View style={styles.details}>
        <AppText variant="cardTitle">{profile.displayName}</AppText>
        {email !== null && (
          <AppText variant="footnote" color="textSecondary">
            {email}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {t('settings.account.joined', { date: formatFullDate(profile.createdAt) })}
        </AppText>
      </View>
    </Card>
  );
}

function SignedInAccount({ profile }: { profile: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const nameForm = useDisplayNameForm(profile);
  const hasChanges = nameForm.fieldState.isDirty;
  const footer = hasChanges && (
    <>
      <ErrorBanner errorCode={nameForm.errorCode} />
      <Button
        label={t('common.save')}
        isBusy={nameForm.isSaving}
        isDisabled={!nameForm.canSubmit}
        onPress={nameForm.submitForm}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('settings.account.title')} />} footer={footer}>
      <ScrollContent>
        {!isOnline && (
          <Banner icon="cloud-offline-outline" message={t('settings.account.offline')} />
        )}
        <ProfileCard profile={profile} />
        <Card>
          <DisplayNameField form={nameForm} />
        </Card>
        <AccountActions />
      </ScrollContent>
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  return profile ? <SignedInAccount profile={profile} /> : <SignInScreen />;
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xxs },
});
