import { nanoid } from '@reduxjs/toolkit';

import type { DeviceIdProvider } from '../../lib/services/DeviceIdProvider';

const STORAGE_KEY = 'noventa.dev.deviceId';

export const browserDeviceIdProvider: DeviceIdProvider = {
  async getDeviceId() {
    const deviceId = localStorage.getItem(STORAGE_KEY) ?? `browser-${nanoid()}`;
    localStorage.setItem(STORAGE_KEY, deviceId);
    return deviceId;
  },
};
