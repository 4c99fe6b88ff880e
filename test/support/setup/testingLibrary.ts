import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetDevice } from '../device';
import { closeTestClients } from '../testClient';

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Emulator listeners update the tree at any time, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  await AsyncStorage.clear();
});

afterEach(closeTestClients);
