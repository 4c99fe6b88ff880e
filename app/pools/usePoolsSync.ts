import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsForeground, selectIsOnline } from '../../store/device';
import { selectDraftsByMatch } from '../../store/predictionDrafts';
import { saveDraft } from '../../store/predictionSaving';
import { requestPushPermission } from '../../store/pushRegistration';
import { setToast } from '../../store/toast';
import { selectMatchesById } from '../../store/tournament';
import { useSaveFailureFormatter } from './predictions/useSaveFailureFormatter';

const SAVE_DEBOUNCE_MS = 500;

/**
 * Requests the push permission at the next navigation. Right after a save, the system prompt would
 * open under a finger that is still pressing the steppers, and a refusal is final.
 */
function useDeferredPermissionRequest(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const removeListener = navigation.addListener('state', () => {
      removeListener();
      void dispatch(requestPushPermission());
    });
    return removeListener;
  }, [dispatch, navigation, isEnabled]);
}

/** Saves prediction drafts and reports a failure, whichever screen is open by then. */
export function usePoolsSync(): void {
  const dispatch = useAppDispatch();
  const formatSaveFailure = useSaveFailureFormatter();
  const draftsByMatch = useAppSelector(selectDraftsByMatch);
  const matchesById = useAppSelector(selectMatchesById);
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const [hasSavedPrediction, setHasSavedPrediction] = useState(false);
  useDeferredPermissionRequest(hasSavedPrediction);

  const saveAndReportDraft = useEffectEvent(async (matchId: string) => {
    const outcome = await dispatch(saveDraft(matchId));
    const match = matchesById[matchId];
    if (outcome === 'FAILED' && match) {
      dispatch(setToast({ kind: 'error', message: formatSaveFailure(match, Date.now()) }));
    }
    if (outcome === 'SAVED') setHasSavedPrediction(true);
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
