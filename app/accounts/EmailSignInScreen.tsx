import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Illustration } from '../../components/Illustration';
import { ACCENT_FILLS, SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { selectEmailRequest, selectProfile, setEmailRequest } from '../../store/session';
import { sendSignInEmail, signInWithLink } from '../../store/signIn';
import type { StackScreenProps } from '../navigation/routes';
import { EmailAddressStep } from './EmailAddressStep';
import { EmailCodeStep } from './EmailCodeStep';
import { EmailStep } from './EmailStep';

function LinkProgressStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmailStep>
      <View accessible role="progressbar" aria-live="polite" style={styles.progress}>
        <Illustration name="mail" />
        <AppText variant="cardTitle">{t('accounts.link.progress')}</AppText>
        <ActivityIndicator color={ACCENT_FILLS.primary} />
      </View>
    </EmailStep>
  );
}

function SignedInStep({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmailStep>
      <EmptyState
        illustration="shirt"
        title={t('accounts.signedIn.title')}
        message={t('accounts.signedIn.message', { name: displayName })}
        action={{ label: t('accounts.signedIn.action'), onPress: goBack }}
      />
    </EmailStep>
  );
}

export function EmailSignInScreen({
  navigation,
  route,
}: StackScreenProps<'EmailSignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const request = useAppSelector(selectEmailRequest);
  const canVerifyLink = useAppSelector(selectIsOnline) && profile === null;
  const { runAction, isBusy, errorCode: linkErrorCode, clearError } = useAsyncAction();
  const [previousEmail, setPreviousEmail] = useState('');
  const token = route.params?.token;

  useEffect(() => {
    if (token === undefined || !canVerifyLink) return;
    // Without the parameter, opening the same link again is a change that starts a new attempt.
    navigation.setParams({ token: undefined });
    void runAction(() => dispatch(signInWithLink(token)));
  }, [dispatch, navigation, runAction, token, canVerifyLink]);

  function sendEmail(email: string): Promise<void> {
    // The next step mounts its own KeyboardAvoidingView, and Android reports only a keyboard that
    // opens, not one that stays open.
    Keyboard.dismiss();
    clearError();
    return dispatch(sendSignInEmail(email));
  }

  function editAddress(email: string): void {
    clearError();
    setPreviousEmail(email);
    dispatch(setEmailRequest(null));
  }

  if (profile) return <SignedInStep displayName={profile.displayName} />;
  if (isBusy || (token !== undefined && canVerifyLink)) return <LinkProgressStep />;
  if (!request) {
    return (
      <EmailAddressStep
        initialEmail={previousEmail}
        linkErrorCode={linkErrorCode}
        onSend={sendEmail}
      />
    );
  }
  return (
    <EmailCodeStep
      key={request.requestedAt}
      request={request}
      linkErrorCode={linkErrorCode}
      onSend={sendEmail}
      onChangeAddress={() => editAddress(request.email)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
