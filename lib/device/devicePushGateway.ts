import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import {
  ANDROID_CHANNEL_ID,
  type PushTarget,
  pushTargetSchema,
  type PushToken,
  pushTokenSchema,
} from '../../domain/notifications/push';
import type { PushGateway, PushPermission } from '../services/PushGateway';

const HAS_PROMPTED_KEY = 'noventa.hasPromptedForNotifications';

function parsePushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return pushTokenSchema.parse({ platform: type, value: data });
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports the same state before the first prompt and after the first refusal.
  const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) !== null;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  }
  return getPermission();
}

function subscribeToTaps(handler: (target: PushTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The last response would otherwise be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    const target = pushTargetSchema.safeParse(notification.request.content.data);
    if (target.success) handler(target.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDevicePushGateway(): PushGateway {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(name) {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    getPermission,
    requestPermission,
    register: async () => parsePushToken(await Notifications.getDevicePushTokenAsync()),
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(parsePushToken(token)),
      );
      return () => subscription.remove();
    },
    onReceive: subscribeToTaps,
  };
}
