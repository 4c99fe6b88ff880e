import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';

import { createAppStoreVerifier } from '../../../functions/src/premium/appStoreVerifier';
import { startStoreServer } from '../../support/storeServer';

const PURCHASE = { store: 'appStore', receipt: '2000000002' };
const EXPIRES_AT = Date.parse('2026-07-11T12:00Z');
const GRACE_PERIOD_END = Date.parse('2026-07-27T12:00Z');
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let store, verifier;

beforeEach(async () => {
  store = await startStoreServer();
  verifier = createAppStoreVerifier({
    productionUrl: `${store.baseUrl}/production`,
    sandboxUrl: `${store.baseUrl}/sandbox`,
    bundleId: 'app.noventa',
    productIds: ['premium_monthly'],
    issuerId: 'issuer-1',
    keyId: 'key-1',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
});

afterEach(() => store.close());

function buildResponse({
  status = 1,
  environment = 'Production',
  renewal = {},
  ...overrides
} = {}) {
  const transaction = {
    bundleId: 'app.noventa',
    productId: 'premium_monthly',
    expiresDate: EXPIRES_AT,
    ...overrides,
  };
  const subscription = {
    status,
    originalTransactionId: '2000000001',
    signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
  return { body: { environment, data: [{ lastTransactions: [subscription] }] } };
}

it('identifies an active subscription by its original transaction', async () => {
  store.respond = ({ url }) =>
    url === '/production/inApps/v1/subscriptions/2000000002' ? buildResponse() : { status: 404 };

  expect(await verifier.fetchSubscription(PURCHASE)).toEqual({
    originalReceipt: '2000000001',
    replacedReceipt: null,
    activeUntil: EXPIRES_AT,
    isSandbox: false,
    acknowledge: null,
  });
});

it('authenticates with an ES256 token for the bundle id', async () => {
  store.respond = () => buildResponse();

  await verifier.fetchSubscription(PURCHASE);

  const token = store.requests[0].authorization.replace('Bearer ', '');
  expect(await jwtVerify(token, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
    payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'app.noventa' },
  });
});

it.each([
  ['expired', { status: 2 }],
  ['in billing retry', { status: 3 }],
  ['revoked', { status: 5 }],
  ['refunded', { revocationDate: EXPIRES_AT - 1 }],
])('gives no access for a subscription that is %s', async (_state, overrides) => {
  store.respond = () => buildResponse(overrides);

  expect((await verifier.fetchSubscription(PURCHASE)).activeUntil).toBeNull();
});

it('keeps access until the end of a grace period', async () => {
  store.respond = () =>
    buildResponse({ status: 4, renewal: { gracePeriodExpiresDate: GRACE_PERIOD_END } });

  expect((await verifier.fetchSubscription(PURCHASE)).activeUntil).toBe(GRACE_PERIOD_END);
});

it.each([401, 404])('asks the sandbox when production returns %i', async (status) => {
  store.respond = ({ url }) =>
    url.startsWith('/sandbox') ? buildResponse({ environment: 'Sandbox' }) : { status };

  expect((await verifier.fetchSubscription(PURCHASE)).isSandbox).toBe(true);
});

it.each([
  ['RECEIPT_INVALID', 'an unknown transaction', { status: 404 }],
  ['RECEIPT_INVALID', 'another app', buildResponse({ bundleId: 'com.example.other' })],
  ['RECEIPT_INVALID', 'another product', buildResponse({ productId: 'other' })],
  ['STORE_UNAVAILABLE', 'a refused key', { status: 401 }],
  ['STORE_UNAVAILABLE', 'status 429', { status: 429 }],
  ['STORE_UNAVAILABLE', 'status 500', { status: 500 }],
  ['STORE_UNAVAILABLE', 'an HTML body', { body: '<html></html>' }],
  ['STORE_UNAVAILABLE', 'a dropped connection', null],
])('rejects with %s for %s', async (code, _condition, response) => {
  store.respond = () => response;

  await expect(verifier.fetchSubscription(PURCHASE)).rejects.toMatchObject({ code });
});
