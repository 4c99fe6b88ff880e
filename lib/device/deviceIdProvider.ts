import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { DeviceIdProvider } from '../services/DeviceIdProvider';

const STORAGE_KEY = 'noventa.deviceId';

async function readPlatformDeviceId(): Promise<string> {
  if (Platform.OS === 'android') return getAndroidId();
  // iOS returns null between a restart and the first unlock.
  return (await getIosIdForVendorAsync()) ?? randomUUID();
}

// iOS resets the vendor id on reinstallation; the keychain entry persists.
export const deviceIdProvider: DeviceIdProvider = {
  async getDeviceId() {
    const storedDeviceId = await getItemAsync(STORAGE_KEY);
    if (storedDeviceId) return storedDeviceId;
    const deviceId = await readPlatformDeviceId();
    await setItemAsync(STORAGE_KEY, deviceId);
    return deviceId;
  },
};
