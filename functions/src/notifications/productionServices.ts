import { once } from 'es-toolkit';
import { getMessaging } from 'firebase-admin/messaging';
import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { readSettings } from '../common/readSettings';
import { registerStartupCheck } from '../common/startupChecks';
import type { NotificationServices } from './createNotificationFunctions';
import { createFcmPushGateway } from './fcmPushGateway';
import type { PushGateway } from './PushGateway';

const PARAMETERS = [
  defineString('APNS_KEY_ID', { default: '', description: 'Leave empty without an iOS app.' }),
  defineString('APNS_TEAM_ID', { default: '' }),
  defineString('APNS_BUNDLE_ID', { default: 'app.noventa' }),
  defineString('APNS_ENVIRONMENT', { default: 'production' }),
];
const apnsPrivateKey = defineSecret('APNS_PRIVATE_KEY');

const settingsSchema = z
  .object({
    APNS_KEY_ID: z.string(),
    APNS_TEAM_ID: z.string(),
    APNS_BUNDLE_ID: z.string().min(1),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
  })
  .refine((settings) => settings.APNS_KEY_ID === '' || settings.APNS_TEAM_ID !== '', {
    path: ['APNS_TEAM_ID'],
    error: 'Required when APNS_KEY_ID is set',
  });

async function loadApnsGateway(): Promise<PushGateway> {
  const settings = readSettings(PARAMETERS, settingsSchema);
  if (settings.APNS_KEY_ID === '') throw new Error('APNS_KEY_ID is required to send to iOS');

  // Imported on first use, to keep the APNs client out of every other function's cold start.
  const { Provider } = await import('@parse/node-apn');
  const { createApnsPushGateway } = await import('./apnsPushGateway');
  const provider = new Provider({
    token: {
      key: apnsPrivateKey.value(),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
    },
    production: settings.APNS_ENVIRONMENT === 'production',
  });
  return createApnsPushGateway(provider, settings.APNS_BUNDLE_ID);
}

export function createNotificationServices(): Omit<NotificationServices, 'taskQueue'> {
  registerStartupCheck(() => readSettings(PARAMETERS, settingsSchema));
  const getFcmGateway = once(() => createFcmPushGateway(getMessaging()));
  const getApnsGateway = once(loadApnsGateway);

  return {
    pushSecrets: [apnsPrivateKey],
    pushGateway: {
      async send(token, payload) {
        const gateway = token.platform === 'ios' ? await getApnsGateway() : getFcmGateway();
        return gateway.send(token, payload);
      },
    },
  };
}
