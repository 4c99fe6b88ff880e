import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { SocialProvider } from '../../lib/services/SocialSignIn';
import { selectIsOnline } from '../../store/device';
import { signInWithProvider } from '../../store/signIn';
import { SignInOfflineBanner } from './SignInOfflineBanner';

const PROVIDER_NAMES: Record<SocialProvider, string> = { google: 'Google', apple: 'Apple' };

/** The email button and one button for each configured provider. */
export function SignInOptions(): ReactElement {
  const { t } = useTranslation();
  const { providers } = useServices().socialSignIn;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const [selectedProvider, setSelectedProvider] = useState<SocialProvider | null>(null);

  function startSignIn(provider: SocialProvider): Promise<void> {
    setSelectedProvider(provider);
    return runAction(() => dispatch(signInWithProvider(provider)));
  }

  return (
    <View style={styles.options}>
      <SignInOfflineBanner />
      {isOnline && <ErrorBanner errorCode={errorCode} />}
      <Button
        label={t('accounts.options.email')}
        icon="mail"
        isDisabled={!isOnline || isBusy}
        onPress={() => navigation.navigate('EmailSignIn')}
      />
      {providers.length > 0 && (
        <View style={styles.providers}>
          {providers.map((provider) => (
            <Button
              key={provider}
              label={PROVIDER_NAMES[provider]}
              accessibilityLabel={t('accounts.options.provider', {
                provider: PROVIDER_NAMES[provider],
              })}
              icon={`logo-${provider}`}
              variant="secondary"
              isBusy={isBusy && provider === selectedProvider}
              isDisabled={!isOnline || (isBusy && provider !== selectedProvider)}
              onPress={() => startSignIn(provider)}
              style={styles.provider}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  providers: { flexDirection: 'row', gap: SPACING.md },
  provider: { flex: 1 },
});
