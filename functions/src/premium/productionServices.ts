import { once } from 'es-toolkit';
import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import { readSettings } from '../common/readSettings';
import { registerStartupCheck } from '../common/startupChecks';
import type { PremiumServices } from './createPremiumFunctions';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { ReceiptVerifier } from './ReceiptVerifier';

const PARAMETERS = [
  defineString('STORE_APPLICATION_ID', { default: 'app.noventa' }),
  defineString('PREMIUM_PRODUCT_IDS', { default: '', description: 'Comma-separated.' }),
  defineString('SANDBOX_USER_IDS', { default: '', description: 'Comma-separated.' }),
  defineString('APP_STORE_KEY_ID', { default: '' }),
  defineString('APP_STORE_ISSUER_ID', { default: '' }),
];
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

const listSchema = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z
  .object({
    STORE_APPLICATION_ID: z.string().min(1),
    PREMIUM_PRODUCT_IDS: listSchema,
    SANDBOX_USER_IDS: listSchema,
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
  })
  .refine((settings) => settings.APP_STORE_KEY_ID === '' || settings.APP_STORE_ISSUER_ID !== '', {
    path: ['APP_STORE_ISSUER_ID'],
    error: 'Required when APP_STORE_KEY_ID is set',
  });

const getSettings = once(() => readSettings(PARAMETERS, settingsSchema));

// Each store's library is imported on first use, to keep it out of other functions' cold starts.
async function loadAppStoreVerifier(): Promise<ReceiptVerifier> {
  const settings = getSettings();
  if (settings.APP_STORE_KEY_ID === '') {
    throw new DomainError('STORE_UNAVAILABLE', 'APP_STORE_KEY_ID is not set');
  }
  const { createAppStoreVerifier } = await import('./appStoreVerifier');
  return createAppStoreVerifier({
    productionUrl: 'https://api.storekit.itunes.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.itunes.apple.com',
    bundleId: settings.STORE_APPLICATION_ID,
    productIds: settings.PREMIUM_PRODUCT_IDS,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: appStorePrivateKey.value(),
  });
}

async function loadPlayStoreVerifier(): Promise<ReceiptVerifier> {
  const settings = getSettings();
  const { GoogleAuth } = await import('google-auth-library');
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return createPlayStoreVerifier({
    baseUrl: 'https://androidpublisher.googleapis.com',
    packageName: settings.STORE_APPLICATION_ID,
    productIds: settings.PREMIUM_PRODUCT_IDS,
    getBearerToken: async () => z.string().parse(await auth.getAccessToken()),
  });
}

export function createPremiumServices(): PremiumServices {
  registerStartupCheck(getSettings);
  const verifierLoaders = {
    appStore: once(loadAppStoreVerifier),
    playStore: once(loadPlayStoreVerifier),
  };

  return {
    premiumSecrets: [appStorePrivateKey],
    isSandboxAccount: (userId) => getSettings().SANDBOX_USER_IDS.includes(userId),
    receiptVerifier: {
      async fetchSubscription(purchase) {
        if (getSettings().PREMIUM_PRODUCT_IDS.length === 0) {
          throw new DomainError('STORE_UNAVAILABLE', 'PREMIUM_PRODUCT_IDS is not set');
        }
        const verifier = await verifierLoaders[purchase.store]();
        return verifier.fetchSubscription(purchase);
      },
    },
  };
}
