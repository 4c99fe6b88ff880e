import { applicationId } from 'expo-application';

import { APPLE_PROVIDER_ID } from './auth';
import type { FirebaseClient } from './client';

export function isAppleAccount({ auth }: FirebaseClient): boolean {
  const providers = auth.currentUser?.providerData ?? [];
  return providers.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
}

/**
 * Sends the request of Firebase's iOS SDK. The JavaScript SDK's `revokeAccessToken` accepts only an
 * access token, which Apple's native dialog does not return.
 */
export async function revokeAppleAuthorization(
  { auth }: FirebaseClient,
  authorizationCode: string,
): Promise<void> {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': applicationId ?? '' },
    body: JSON.stringify({
      providerId: APPLE_PROVIDER_ID,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser?.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
}
