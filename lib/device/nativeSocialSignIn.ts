import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { DomainError } from '../../domain/errors';
import type { SocialCredential, SocialProvider, SocialSignIn } from '../services/SocialSignIn';

interface SocialSignInSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

function listProviders(settings: SocialSignInSettings): SocialProvider[] {
  const { googleWebClientId, googleIosClientId } = settings;
  if (Platform.OS !== 'ios') return googleWebClientId ? ['google'] : [];
  return googleWebClientId && googleIosClientId ? ['google', 'apple'] : ['apple'];
}

async function requestGoogleCredential(
  settings: SocialSignInSettings,
): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Firebase holds the session. A second one here would skip the account picker after a sign-out.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new DomainError('SIGN_IN_FAILED', 'Google returned no idToken');
  return { provider: 'google', idToken };
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new DomainError('SIGN_IN_FAILED', 'Apple omitted identityToken or authorizationCode');
    }
    return { provider: 'apple', idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

export function createNativeSocialSignIn(settings: SocialSignInSettings): SocialSignIn {
  return {
    providers: listProviders(settings),
    requestCredential: (provider) =>
      provider === 'google' ? requestGoogleCredential(settings) : requestAppleCredential(),
  };
}
