import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { ChatMessage } from '../../domain/assistant/chatMessage';
import { getQuotaResetTime } from '../../domain/assistant/quota';
import { useClockValue } from '../../hooks/useClock';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { type Subscribe, type Subscription, useSubscription } from '../../hooks/useSubscription';
import { subscribeToChatHistory } from '../../lib/api/assistant';
import { receiveHistory, setRemainingQuestionCount } from '../../store/assistant';
import { refreshQuota } from '../../store/assistantRequests';
import { selectCanSync } from '../../store/device';
import { selectUserId } from '../../store/session';

/** Keeps the quota and the stored history in the store. Returns the history's subscription. */
export function useAssistantSync(): Subscription<ChatMessage[]> {
  const dispatch = useAppDispatch();
  const { firebase } = useServices();
  const userId = useAppSelector(selectUserId);
  const canSync = useAppSelector(selectCanSync);
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const quotaResetTime = useClockValue(getQuotaResetTime);

  // A count is valid for one user, plan and day.
  useEffect(() => {
    dispatch(setRemainingQuestionCount(null));
  }, [dispatch, userId, isPremium, quotaResetTime]);

  useEffect(() => {
    if (isFocused && canSync) void dispatch(refreshQuota());
  }, [dispatch, isFocused, canSync, userId, isPremium, quotaResetTime]);

  const subscribe = useCallback<Subscribe<ChatMessage[]>>(
    (observer) =>
      userId === null ? undefined : subscribeToChatHistory(firebase, userId, observer),
    [firebase, userId],
  );
  const history = useSubscription(subscribe);

  useEffect(() => {
    if (history.data) dispatch(receiveHistory(history.data));
  }, [dispatch, history.data]);

  return history;
}
