import AsyncStorage from '@react-native-async-storage/async-storage';

import { readPersistedState } from '../../store/persistence';
import storedEntries from '../fixtures/deviceStorageVersion1.json';

it.each(Object.entries(storedEntries))('restores %s of format version 1', async (key, entry) => {
  await AsyncStorage.setItem(key, JSON.stringify(entry));

  const state = await readPersistedState();

  expect(Object.values(state)).toMatchObject([entry.value]);
});
