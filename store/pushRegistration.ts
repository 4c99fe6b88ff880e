import type { PushToken } from '../domain/notifications/push';
import { registerPushToken, unregisterPushToken } from '../lib/api/notifications';
import { readProfilePushToken } from '../lib/api/profile';
import type { AppThunk } from './createStore';
import {
  reportPushSyncFailure,
  selectRegisteredToken,
  setPushPermission,
  setRegisteredToken,
} from './notifications';
import { selectUserId } from './session';

type PushThunk = AppThunk<Promise<void>>;

// A push failure must not fail the follow or sign-out that caused it. Settings shows the failure,
// and the next return to the foreground retries.
function catchSyncFailure(thunk: PushThunk): PushThunk {
  return async (dispatch) => {
    try {
      await dispatch(thunk);
    } catch {
      dispatch(reportPushSyncFailure());
    }
  };
}

export function refreshPushPermission(): PushThunk {
  return catchSyncFailure(async (dispatch, _getState, { pushGateway }) => {
    dispatch(setPushPermission(await pushGateway.getPermission()));
  });
}

/** Shows the system prompt, unless the user has already answered it. */
export function requestPushPermission(): PushThunk {
  return catchSyncFailure(async (dispatch, _getState, { pushGateway }) => {
    dispatch(setPushPermission(await pushGateway.requestPermission()));
  });
}

export function savePushToken(token: PushToken): PushThunk {
  return catchSyncFailure(async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    if (userId === null) return;
    // The stored profile can predate the registration of the account's other phone.
    const isSaved = (await readProfilePushToken(firebase, userId)) === token.value;
    if (!isSaved) await registerPushToken(firebase, token);
    dispatch(setRegisteredToken(token));
  });
}

export function registerPushDevice(): PushThunk {
  return catchSyncFailure(async (dispatch, _getState, { pushGateway }) => {
    await dispatch(savePushToken(await pushGateway.register()));
  });
}

/** Needs no session, so a sign-out without a connection can complete it later. */
export function unregisterPushDevice(): PushThunk {
  return catchSyncFailure(async (dispatch, getState, { firebase }) => {
    const token = selectRegisteredToken(getState());
    if (!token) return;
    await unregisterPushToken(firebase, token);
    dispatch(setRegisteredToken(null));
  });
}
