import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { followTarget } from '../../store/followEditing';
import { selectHasLoadedFollows } from '../../store/follows';
import { selectPendingAction, selectUserId, setPendingAction } from '../../store/session';
import { useFollowsSubscription } from './useFollowsSubscription';

/** Keeps the follows current, and resumes the follow that a guest started before signing in. */
export function useFollowsSync(): void {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const userId = useAppSelector(selectUserId);
  const pendingAction = useAppSelector(selectPendingAction);
  // The account may follow the target already, with notifications switched off.
  const hasLoadedFollows = useAppSelector(selectHasLoadedFollows);

  useFollowsSubscription();

  useEffect(() => {
    if (userId === null || !hasLoadedFollows || pendingAction?.type !== 'follow') return;
    dispatch(setPendingAction(null));
    dispatch(followTarget(userId, pendingAction.target)).catch(showError);
  }, [dispatch, showError, userId, hasLoadedFollows, pendingAction]);
}
