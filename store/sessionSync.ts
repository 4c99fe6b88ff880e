import type { User } from '../domain/accounts/user';
import { endAuthSession, getAuthUserId } from '../lib/api/auth';
import { getErrorCode } from '../lib/api/errors';
import { ensureProfile, subscribeToProfile, updateProfile } from '../lib/api/profile';
import type { Unsubscribe } from '../lib/api/subscriptions';
import { getDeviceTimeZone } from '../lib/device/locale';
import type { AppThunk } from './createStore';
import type { RootState } from './rootReducer';
import { clearSession, selectProfile, selectUserId, setProfile } from './session';
import { selectLanguage, selectThemePreference, setLanguage, setThemePreference } from './settings';

function getDevicePreferences(state: RootState): Pick<User, 'language' | 'theme' | 'timeZone'> {
  return {
    language: selectLanguage(state),
    theme: selectThemePreference(state),
    timeZone: getDeviceTimeZone(),
  };
}

// The stored profile stays in use, and the sync starts again on the next return to the foreground.
function logSyncError(error: unknown): void {
  if (getErrorCode(error) === 'UNEXPECTED') console.warn('Failed to sync the profile', error);
}

/** Clears the stored session when it does not belong to the Auth user. */
export function applyAuthUser(authUserId: string | null): AppThunk {
  return (dispatch, getState) => {
    const storedUserId = selectUserId(getState());
    if (storedUserId !== null && storedUserId !== authUserId) dispatch(clearSession());
  };
}

// Only a preference that changed in the profile is adopted, so that an offline choice survives.
function applyProfile(profile: User): AppThunk {
  return (dispatch, getState) => {
    const previousProfile = selectProfile(getState());
    if (profile.language !== previousProfile?.language) dispatch(setLanguage(profile.language));
    if (profile.theme !== previousProfile?.theme) dispatch(setThemePreference(profile.theme));
    dispatch(setProfile(profile));
  };
}

function uploadDevicePreferences(profile: User): AppThunk {
  return (_dispatch, getState, { firebase }) => {
    const preferences = getDevicePreferences(getState());
    const isCurrent =
      preferences.language === profile.language &&
      preferences.theme === profile.theme &&
      preferences.timeZone === profile.timeZone;
    if (!isCurrent) updateProfile(firebase, profile.id, preferences).catch(logSyncError);
  };
}

// The server refuses a deleted account, which signs it out on each of its devices.
function createProfileOrSignOut(userId: string): AppThunk {
  return (_dispatch, getState, { firebase }) => {
    ensureProfile(firebase, getDevicePreferences(getState())).catch(async () => {
      // Another user may have signed in while the request ran.
      if (getAuthUserId(firebase) === userId) await endAuthSession(firebase);
    });
  };
}

/** Mirrors the Auth user's profile into the store, and creates it when it is missing. */
export function startProfileSync(userId: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { firebase }) => {
    let hasUploadedPreferences = false;
    return subscribeToProfile(firebase, userId, {
      onData(profile) {
        // A snapshot can arrive between a sign-out and the removal of this listener.
        if (getAuthUserId(firebase) !== userId) return;
        if (!profile) {
          dispatch(createProfileOrSignOut(userId));
          return;
        }
        dispatch(applyProfile(profile));
        // Only once: two devices in different time zones would otherwise write in a loop.
        if (!hasUploadedPreferences) dispatch(uploadDevicePreferences(profile));
        hasUploadedPreferences = true;
      },
      onError: logSyncError,
    });
  };
}
