import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './poolScreens';

/** Signs in as the free test login, from Onboarding or Sign In. It needs the Functions emulator. */
export async function selectTestLogin() {
  await pressButton(/Google/);
  await pressButton('Alex, Free plan');
}

export async function submitEmailAddress(email) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Send link');
}

/** Everything that the app has persisted, as one string. */
export async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
