import * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { assertStoreSuccess, parseStoreResponse, sendStoreRequest } from './storeRequest';

// A cancelled subscription has only stopped renewing: it runs until its `expiryTime`.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

interface PlayStoreSettings {
  baseUrl: string;
  packageName: string;
  productIds: string[];
  getBearerToken(): Promise<string>;
}

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().nullable().default(null),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime().optional() })),
});

/** Uses `purchases.subscriptionsv2.get` of the Google Play Developer API. */
export function createPlayStoreVerifier(settings: PlayStoreSettings): ReceiptVerifier {
  const { baseUrl, packageName, productIds, getBearerToken } = settings;
  const purchasesUrl = `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function acknowledgePurchase(productId: string, receipt: string): Promise<void> {
    const token = encodeURIComponent(receipt);
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    assertStoreSuccess(await sendStoreRequest({ url, method: 'POST', getBearerToken }));
  }

  return {
    async fetchSubscription({ receipt }) {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(receipt)}`;
      const response = await sendStoreRequest({ url, method: 'GET', getBearerToken });
      const subscription = await parseStoreResponse(response, subscriptionSchema);
      const lineItem = subscription.lineItems.find((item) => productIds.includes(item.productId));
      if (!lineItem) {
        throw new DomainError('RECEIPT_INVALID', 'The receipt has no Premium productId');
      }

      const { productId, expiryTime } = lineItem;
      const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
      const needsAcknowledgement =
        isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        originalReceipt: receipt,
        replacedReceipt: subscription.linkedPurchaseToken,
        activeUntil: isEntitled && expiryTime ? Date.parse(expiryTime) : null,
        isSandbox: subscription.testPurchase !== undefined,
        acknowledge: needsAcknowledgement ? () => acknowledgePurchase(productId, receipt) : null,
      };
    },
  };
}
