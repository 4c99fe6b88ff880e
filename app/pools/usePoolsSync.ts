import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsForeground, selectIsOnline } from '../../store/device';
import { selectDraftsByMatch } from '../../store/predictionDrafts';
import { saveDraft } from '../../store/predictionSaving';
import { requestPushPermission } from '../../store/pushRegistration';
import { setToast } from '../../store/toast';
import { selectMatchesById } from '../../store/tournament';
import { useSaveFailureFormatter } from './predictions/useSaveFailureFormatter';

const SAVE_DEBOUNCE_MS = 500;

/** Saves prediction drafts and reports a failure, whichever screen is open by then. */
export function usePoolsSync(): void {
  const dispatch = useAppDispatch();
  const formatSaveFailure = useSaveFailureFormatter();
  const draftsByMatch = useAppSelector(selectDraftsByMatch);
  const matchesById = useAppSelector(selectMatchesById);
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const hasRequestedPermissionRef = useRef(false);

  const saveAndReportDraft = useEffectEvent(async (matchId: string) => {
    const outcome = await dispatch(saveDraft(matchId));
    const match = matchesById[matchId];
    if (outcome === 'FAILED' && match) {
      dispatch(setToast({ kind: 'error', message: formatSaveFailure(match, Date.now()) }));
    }
    if (outcome === 'SAVED' && !hasRequestedPermissionRef.current) {
      hasRequestedPermissionRef.current = true;
      await dispatch(requestPushPermission());
    }
  });

  useEffect(() => {
    const pendingMatchIds = Object.keys(draftsByMatch).filter(
      (matchId) => draftsByMatch[matchId]?.status === 'PENDING',
    );
    if (!isOnline || pendingMatchIds.length === 0) return undefined;

    function savePendingDrafts(): void {
      for (const matchId of pendingMatchIds) void saveAndReportDraft(matchId);
    }

    // Timers do not fire in the background.
    if (!isForeground) {
      savePendingDrafts();
      return undefined;
    }
    const timeoutId = setTimeout(savePendingDrafts, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [draftsByMatch, isOnline, isForeground]);
}
