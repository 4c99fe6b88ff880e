import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { App } from './app/App';
import finalSnapshot from './data/snapshots/final.json';
import type { TournamentSnapshot } from './domain/tournament/snapshot';
import { createFirebaseClient } from './lib/api/client';
import { createDeviceAuthPersistence } from './lib/api/deviceAuthPersistence';
import { parseAppConfig } from './lib/config';
import { deviceIdProvider } from './lib/device/deviceIdProvider';
import { createDevicePushGateway } from './lib/device/devicePushGateway';
import { createNativeSocialSignIn } from './lib/device/nativeSocialSignIn';
import { networkMonitor } from './lib/device/networkMonitor';
import type { AppServices } from './lib/services/AppServices';
import { premiumAdSource } from './lib/services/premiumAdSource';
import { unavailableBilling } from './lib/services/unavailableBilling';

// Expo inlines a variable only where it is written as a full `process.env.NAME` expression.
const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_BASE_URL: process.env.EXPO_PUBLIC_BASE_URL,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

const services: AppServices = {
  firebase: createFirebaseClient({
    options: {
      apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: config.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    persistence: createDeviceAuthPersistence(),
  }),
  initialSnapshot: finalSnapshot as TournamentSnapshot,
  publicBaseUrl: config.EXPO_PUBLIC_BASE_URL,
  linkPrefix: createURL(''),
  networkMonitor,
  systemAppearance: Appearance,
  deviceIdProvider,
  socialSignIn: createNativeSocialSignIn({
    googleWebClientId: config.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: config.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  pushGateway: createDevicePushGateway(),
  billing: unavailableBilling,
  adSource: premiumAdSource,
};

registerRootComponent(() => createElement(App, { services }));
