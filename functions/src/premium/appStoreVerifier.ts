import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { parseStoreResponse, sendStoreRequest } from './storeRequest';

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;
// Production returns 404 for a sandbox transaction, and 401 until the app's first release.
const SANDBOX_FALLBACK_STATUSES = [401, 404];

interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  productIds: string[];
  issuerId: string;
  keyId: string;
  privateKey: string;
}

// The signature is not verified, because the JWS comes from Apple over TLS and not from the client.
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const subscriptionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  environment: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

async function signApiToken(settings: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: settings.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
    .setIssuer(settings.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.privateKey, 'ES256'));
}

async function requestStatuses(settings: AppStoreSettings, receipt: string): Promise<Response> {
  const sendRequest = (baseUrl: string): Promise<Response> =>
    sendStoreRequest({
      url: `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(receipt)}`,
      method: 'GET',
      getBearerToken: () => signApiToken(settings),
    });

  const productionResponse = await sendRequest(settings.productionUrl);
  if (!SANDBOX_FALLBACK_STATUSES.includes(productionResponse.status)) return productionResponse;
  const sandboxResponse = await sendRequest(settings.sandboxUrl);
  return sandboxResponse.status === 404 ? productionResponse : sandboxResponse;
}

function getActiveUntil(subscription: z.infer<typeof subscriptionSchema>): number | null {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = subscription;
  if (transaction.revocationDate !== undefined) return null;
  if (status === GRACE_PERIOD_STATUS) return renewal.gracePeriodExpiresDate ?? null;
  return status === ACTIVE_STATUS ? transaction.expiresDate : null;
}

/** Uses Get All Subscription Statuses of the App Store Server API. */
export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  return {
    async fetchSubscription({ receipt }) {
      const response = await requestStatuses(settings, receipt);
      const { environment, data } = await parseStoreResponse(response, statusResponseSchema);
      const subscriptions = data
        .flatMap(({ lastTransactions }) => lastTransactions)
        .filter(
          ({ signedTransactionInfo: { bundleId, productId } }) =>
            bundleId === settings.bundleId && settings.productIds.includes(productId),
        );
      const subscription =
        subscriptions.find((candidate) => getActiveUntil(candidate) !== null) ?? subscriptions[0];
      if (!subscription) {
        throw new DomainError(
          'RECEIPT_INVALID',
          'The receipt has no Premium productId of this app',
        );
      }
      return {
        originalReceipt: subscription.originalTransactionId,
        replacedReceipt: null,
        activeUntil: getActiveUntil(subscription),
        isSandbox: environment !== 'Production',
        acknowledge: null,
      };
    },
  };
}
