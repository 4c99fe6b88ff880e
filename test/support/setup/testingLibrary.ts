import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetDevice } from '../device';
import { closeTestClients } from '../testClient';

configure({ asyncUtilTimeout: 30_000 });

// A write that coincides with a new listener can corrupt the Firestore emulator's stream, after
// which the client waits a minute: https://github.com/firebase/firebase-tools/issues/8654
jest.retryTimes(2, { logErrorsBeforeRetry: true });

beforeEach(async () => {
  // Emulator listeners update the tree at any time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  await AsyncStorage.clear();
});

afterEach(closeTestClients);
