import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type PushToken, pushTokenSchema } from '../domain/notifications/push';
import type { CacheFormat } from '../lib/cache';
import { PUSH_PERMISSIONS, type PushPermission } from '../lib/services/PushGateway';

const notificationsSchema = z.object({
  /** Null until the system has reported it. */
  permission: z.enum(PUSH_PERMISSIONS).nullable(),
  /** This device's token on the server. It outlives a sign-out until the server has removed it. */
  registeredToken: pushTokenSchema.nullable(),
  hasSyncFailed: z.boolean(),
});
type NotificationsState = z.infer<typeof notificationsSchema>;

export const notificationsCacheFormat: CacheFormat<NotificationsState> = {
  version: 1,
  schema: notificationsSchema,
};

const initialState: NotificationsState = {
  permission: null,
  registeredToken: null,
  hasSyncFailed: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setPushPermission(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    setRegisteredToken(state, { payload }: PayloadAction<PushToken | null>) {
      state.registeredToken = payload;
      state.hasSyncFailed = false;
    },
    reportPushSyncFailure(state) {
      state.hasSyncFailed = true;
    },
  },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectRegisteredToken: (state) => state.registeredToken,
    selectHasPushSyncFailed: (state) => state.hasSyncFailed,
  },
});

export const { setPushPermission, setRegisteredToken, reportPushSyncFailure } =
  notificationsSlice.actions;
export const { selectPushPermission, selectRegisteredToken, selectHasPushSyncFailed } =
  notificationsSlice.selectors;
