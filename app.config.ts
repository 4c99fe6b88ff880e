import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.noventa';
const { GOOGLE_SERVICES_FILE, GOOGLE_IOS_URL_SCHEME } = process.env;

const googleSignInPlugins: ExpoConfig['plugins'] = GOOGLE_IOS_URL_SCHEME
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: GOOGLE_IOS_URL_SCHEME }]]
  : [];

const config: ExpoConfig = {
  name: 'Noventa',
  slug: 'noventa',
  scheme: 'noventa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#12275c',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    ['expo-localization', { supportedLocales: ['en', 'pt', 'es'] }],
    // The bar's buttons follow the app's theme only while Android adds no scrim of its own.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#f59e0b' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#e6eef2',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#030d18' },
      },
    ],
    ...googleSignInPlugins,
  ],
};

export default config;
