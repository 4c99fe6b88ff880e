import { createPlayStoreVerifier } from '../../../functions/src/premium/playStoreVerifier';
import { startStoreServer } from '../../support/storeServer';

const PURCHASE = { store: 'playStore', receipt: 'token.AO-J1_a' };
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.noventa/purchases';
const EXPIRES_AT = Date.parse('2026-07-11T12:00:00.123Z');

let store, verifier;

beforeEach(async () => {
  store = await startStoreServer();
  verifier = createPlayStoreVerifier({
    baseUrl: store.baseUrl,
    packageName: 'app.noventa',
    productIds: ['premium_monthly'],
    getBearerToken: async () => 'access-token',
  });
});

afterEach(() => store.close());

function buildResponse(overrides = {}) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: 'premium_monthly', expiryTime: '2026-07-11T12:00:00.123Z' }],
    ...overrides,
  };
  return { body };
}

it('looks the purchase token up under the package name', async () => {
  store.respond = () => buildResponse();

  await verifier.fetchSubscription(PURCHASE);

  expect(store.requests).toEqual([
    {
      method: 'GET',
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/token.AO-J1_a`,
      authorization: 'Bearer access-token',
    },
  ]);
});

it('reports an active subscription', async () => {
  store.respond = () => buildResponse({ linkedPurchaseToken: 'previous-token' });

  expect(await verifier.fetchSubscription(PURCHASE)).toEqual({
    originalReceipt: 'token.AO-J1_a',
    replacedReceipt: 'previous-token',
    activeUntil: EXPIRES_AT,
    isSandbox: false,
    acknowledge: null,
  });
});

it.each([
  ['SUBSCRIPTION_STATE_CANCELED', EXPIRES_AT],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', EXPIRES_AT],
  ['SUBSCRIPTION_STATE_EXPIRED', null],
  ['SUBSCRIPTION_STATE_ON_HOLD', null],
  ['SUBSCRIPTION_STATE_PAUSED', null],
  ['SUBSCRIPTION_STATE_PENDING', null],
])('maps %s to the activeUntil %p', async (subscriptionState, expectedActiveUntil) => {
  store.respond = () => buildResponse({ subscriptionState });

  expect((await verifier.fetchSubscription(PURCHASE)).activeUntil).toBe(expectedActiveUntil);
});

it('marks a test purchase as sandbox', async () => {
  store.respond = () => buildResponse({ testPurchase: {} });

  expect((await verifier.fetchSubscription(PURCHASE)).isSandbox).toBe(true);
});

it('acknowledges a new purchase', async () => {
  store.respond = () => buildResponse({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
  const subscription = await verifier.fetchSubscription(PURCHASE);

  await subscription.acknowledge();

  expect(store.requests[1]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/premium_monthly/tokens/token.AO-J1_a:acknowledge`,
  });
});

it.each([
  ['RECEIPT_INVALID', 'a malformed token', { status: 400 }],
  ['RECEIPT_INVALID', 'a long-expired token', { status: 410 }],
  ['RECEIPT_INVALID', 'another product', buildResponse({ lineItems: [{ productId: 'other' }] })],
  ['STORE_UNAVAILABLE', 'a missing permission', { status: 403 }],
  ['STORE_UNAVAILABLE', 'status 503', { status: 503 }],
  ['STORE_UNAVAILABLE', 'truncated JSON', { body: '{"lineItems":[' }],
  ['STORE_UNAVAILABLE', 'a dropped connection', null],
])('rejects with %s for %s', async (code, _condition, response) => {
  store.respond = () => response;

  await expect(verifier.fetchSubscription(PURCHASE)).rejects.toMatchObject({ code });
});
