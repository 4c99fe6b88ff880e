import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { browserLocalPersistence } from 'firebase/auth';
import { Appearance, Platform } from 'react-native';

import { App } from '../../app/App';
import scheduleSnapshot from '../../data/snapshots/schedule.json';
import type { TournamentSnapshot } from '../../domain/tournament/snapshot';
import { createDeviceAuthPersistence } from '../../lib/api/deviceAuthPersistence';
import { deviceIdProvider } from '../../lib/device/deviceIdProvider';
import { networkMonitor } from '../../lib/device/networkMonitor';
import type { AppServices } from '../../lib/services/AppServices';
import { DEV_PROJECT_ID, getDevPublicBaseUrl, LOOPBACK_HOST } from '../emulators';
import { browserDeviceIdProvider } from './browserDeviceIdProvider';
import { createEmulatorClient } from './emulatorClient';
import { FakeAdSource } from './FakeAdSource';
import { FakeBilling } from './FakeBilling';
import { FakePushGateway } from './FakePushGateway';
import { FakeSocialSignIn } from './FakeSocialSignIn';
import { PushBanner } from './PushBanner';
import { suppressDragClicks } from './suppressDragClicks';
import { TestLoginPicker } from './TestLoginPicker';

const isBrowser = Platform.OS === 'web';
if (isBrowser) suppressDragClicks();

// The emulators run on the machine that serves the bundle.
const bundlerHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const host = bundlerHost ?? LOOPBACK_HOST;

const firebase = createEmulatorClient({
  host,
  projectId: DEV_PROJECT_ID,
  persistence: isBrowser ? browserLocalPersistence : createDeviceAuthPersistence(),
});
const socialSignIn = new FakeSocialSignIn();
const pushGateway = new FakePushGateway(firebase);

const services: AppServices = {
  firebase,
  initialSnapshot: scheduleSnapshot as TournamentSnapshot,
  publicBaseUrl: getDevPublicBaseUrl(host),
  linkPrefix: createURL('/'),
  networkMonitor,
  // react-native-web has no Appearance.setColorScheme.
  systemAppearance: isBrowser ? { setColorScheme: () => undefined } : Appearance,
  deviceIdProvider: isBrowser ? browserDeviceIdProvider : deviceIdProvider,
  socialSignIn,
  pushGateway,
  billing: new FakeBilling(),
  adSource: new FakeAdSource(),
};

registerRootComponent(() => (
  <App services={services}>
    <TestLoginPicker socialSignIn={socialSignIn} />
    <PushBanner pushGateway={pushGateway} />
  </App>
));
