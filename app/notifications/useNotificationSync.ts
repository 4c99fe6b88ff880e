import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PushTarget } from '../../domain/notifications/push';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanSync, selectIsForeground } from '../../store/device';
import { selectPushPermission } from '../../store/notifications';
import {
  refreshPushPermission,
  registerPushDevice,
  savePushToken,
  unregisterPushDevice,
} from '../../store/pushRegistration';
import { selectUserId } from '../../store/session';

function useNotificationChannel(): void {
  const { pushGateway } = useServices();
  const channelName = useTranslation().t('notifications.channelName');

  useEffect(() => {
    void pushGateway.configureChannel(channelName);
  }, [pushGateway, channelName]);
}

/** The user can change the permission in the system settings while the app is in the background. */
function usePushPermissionSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (isForeground) void dispatch(refreshPushPermission());
  }, [dispatch, isForeground]);
}

/** Keeps this device's token on the signed-in user's profile, and on no profile for a guest. */
function usePushTokenSync(): void {
  const { pushGateway } = useServices();
  const dispatch = useAppDispatch();
  const canSync = useAppSelector(selectCanSync);
  const userId = useAppSelector(selectUserId);
  const isGranted = useAppSelector(selectPushPermission) === 'granted';

  useEffect(() => {
    if (!canSync || userId === null || !isGranted) return undefined;
    void dispatch(registerPushDevice());
    return pushGateway.onTokenChange((token) => void dispatch(savePushToken(token)));
  }, [dispatch, pushGateway, canSync, userId, isGranted]);

  useEffect(() => {
    if (canSync && userId === null) void dispatch(unregisterPushDevice());
  }, [dispatch, canSync, userId]);
}

function useNotificationTaps(): void {
  const { pushGateway } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openTarget(target: PushTarget): void {
      switch (target.screen) {
        case 'match':
          return navigation.navigate('MatchDetail', { matchId: target.matchId });
        case 'summary':
          return navigation.navigate('MatchReport', { matchId: target.matchId, kind: 'SUMMARY' });
        case 'predict':
          return navigation.navigate('Predict', { view: 'upcoming' });
      }
    }
    return pushGateway.onReceive(openTarget);
  }, [navigation, pushGateway]);
}

export function useNotificationSync(): void {
  useNotificationChannel();
  usePushPermissionSync();
  usePushTokenSync();
  useNotificationTaps();
}
