import type { UnknownAction } from '@reduxjs/toolkit';

import { DomainError } from '../domain/errors';
import type { Follow, FollowTarget } from '../domain/follows/follow';
import { SECOND_MS } from '../domain/time';
import type { FirebaseClient } from '../lib/api/client';
import { deleteFollow, writeFollow } from '../lib/api/follows';
import { applyTimeout } from '../lib/timeout';
import type { AppThunk } from './createStore';
import { selectIsOnline } from './device';
import { removeFollow, selectFollow, upsertFollow } from './follows';
import { requestPushPermission } from './pushRegistration';
import { selectUserId } from './session';

const WRITE_TIMEOUT_MS = 15 * SECOND_MS;

interface OptimisticWrite {
  updateAction: UnknownAction;
  rollbackAction: UnknownAction;
  sendWrite(firebase: FirebaseClient): Promise<void>;
}

/** Updates the store at once. Rolls back and rejects unless the server acknowledges the write. */
function runOptimisticWrite(write: OptimisticWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    // Firestore queues an offline write in memory only, so a restart would lose it unreported.
    if (!selectIsOnline(getState())) {
      throw new DomainError('NETWORK_UNAVAILABLE', 'A follow cannot be written while offline');
    }
    const userId = selectUserId(getState());
    dispatch(write.updateAction);
    try {
      await applyTimeout(write.sendWrite(firebase), WRITE_TIMEOUT_MS, 'NETWORK_UNAVAILABLE');
    } catch (error) {
      if (selectUserId(getState()) === userId) dispatch(write.rollbackAction);
      throw error;
    }
  };
}

/** Follows `target` with notifications on. An existing follow is left unchanged. */
export function followTarget(userId: string, target: FollowTarget): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectFollow(getState(), target.targetId)) return;
    const follow = { ...target, userId, notify: true };
    await dispatch(
      runOptimisticWrite({
        updateAction: upsertFollow(follow),
        rollbackAction: removeFollow(follow),
        sendWrite: (firebase) => writeFollow(firebase, follow),
      }),
    );
    void dispatch(requestPushPermission());
  };
}

export function unfollowTarget(follow: Follow): AppThunk<Promise<void>> {
  return runOptimisticWrite({
    updateAction: removeFollow(follow),
    rollbackAction: upsertFollow(follow),
    sendWrite: (firebase) => deleteFollow(firebase, follow),
  });
}

export function setFollowNotify(follow: Follow, notify: boolean): AppThunk<Promise<void>> {
  const updatedFollow = { ...follow, notify };
  return runOptimisticWrite({
    updateAction: upsertFollow(updatedFollow),
    rollbackAction: upsertFollow(follow),
    sendWrite: (firebase) => writeFollow(firebase, updatedFollow),
  });
}
