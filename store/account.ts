import { SECOND_MS } from '../domain/time';
import { isAppleAccount, revokeAppleAuthorization } from '../lib/api/appleAuthorization';
import { endAuthSession } from '../lib/api/auth';
import { deleteMyData, type ProfileUpdate, updateProfile } from '../lib/api/profile';
import type { AppServices } from '../lib/services/AppServices';
import { applyTimeout } from '../lib/timeout';
import type { AppThunk } from './createStore';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects when Firestore is unreachable, where `updateProfile` stays pending. */
export function saveProfileFields(userId: string, fields: ProfileUpdate): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { firebase }) => {
    const update = updateProfile(firebase, userId, fields);
    return applyTimeout(update, REQUEST_TIMEOUT_MS, 'NETWORK_UNAVAILABLE');
  };
}

/** `useSessionSync` then clears the device, and `useNotificationSync` removes the push token. */
export function signOutUser(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { firebase }) => endAuthSession(firebase);
}

/** Apple requires an app to revoke its authorization when the account is deleted. */
export function requiresAppleRevocation({ firebase, socialSignIn }: AppServices): boolean {
  return socialSignIn.providers.includes('apple') && isAppleAccount(firebase);
}

/** Resolves to false when the user cancels Apple's dialog. */
async function disconnectAppleAccount({ firebase, socialSignIn }: AppServices): Promise<boolean> {
  try {
    const credential = await socialSignIn.requestCredential('apple');
    if (!credential?.authorizationCode) return false;
    const revocation = revokeAppleAuthorization(firebase, credential.authorizationCode);
    await applyTimeout(revocation, REQUEST_TIMEOUT_MS, 'NETWORK_UNAVAILABLE');
  } catch (error) {
    // A failure at Apple must not keep anyone from deleting their data.
    console.warn('Failed to revoke the Apple authorization', error);
  }
  return true;
}

export function deleteAccount(): AppThunk<Promise<'deleted' | 'cancelled'>> {
  return async (_dispatch, _getState, services) => {
    if (requiresAppleRevocation(services)) {
      const isConfirmed = await disconnectAppleAccount(services);
      if (!isConfirmed) return 'cancelled';
    }
    await deleteMyData(services.firebase);
    await endAuthSession(services.firebase);
    return 'deleted';
  };
}
