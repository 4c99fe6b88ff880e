import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../domain/errors';
import { DAY_MS } from '../../../domain/time';
import {
  ACTIVE_UNTIL,
  buildStoreSubscription,
  createPremiumBackend,
  readPremiumFields,
} from '../../support/premiumBackend';
import { listDocumentIds, readAllDocuments, seedUser } from '../../support/seed';

const FREE_FIELDS = { isPremium: false, premiumUntil: null };

let fetchSubscription, verifyPurchase;

beforeEach(async () => {
  ({ fetchSubscription, verifyPurchase } = createPremiumBackend());
  await Promise.all([seedUser({ id: 'ana' }), seedUser({ id: 'ben' })]);
});

afterEach(() => jest.restoreAllMocks());

function expectErrorCode(result, code) {
  return expect(result).rejects.toMatchObject({ details: { code } });
}

async function failTenAttempts(code) {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    fetchSubscription.mockRejectedValueOnce(new DomainError(code, code));
    await expectErrorCode(verifyPurchase('ana'), code);
  }
}

it('grants Premium until the expiry that the store reports', async () => {
  const response = await verifyPurchase('ana');

  expect(response).toEqual({ premiumUntil: ACTIVE_UNTIL });
  expect(await readPremiumFields('ana')).toEqual({ isPremium: true, premiumUntil: ACTIVE_UNTIL });
});

it('stores one receipt when its owner restores it', async () => {
  await verifyPurchase('ana');

  await verifyPurchase('ana');

  expect(await listDocumentIds('receipts')).toHaveLength(1);
});

it('keeps a later premiumUntil that was granted without a receipt', async () => {
  const premiumUntil = ACTIVE_UNTIL + DAY_MS;
  await seedUser({ id: 'ana', isPremium: true, premiumUntil });

  expect(await verifyPurchase('ana')).toEqual({ premiumUntil });
});

it.each([
  ['revoked', { activeUntil: null }],
  ['expired', { activeUntil: Date.now() - DAY_MS }],
  ['from the sandbox', { isSandbox: true }],
])('grants nothing for a subscription that is %s', async (_state, overrides) => {
  fetchSubscription.mockResolvedValue(buildStoreSubscription(overrides));

  await expectErrorCode(verifyPurchase('ana'), 'RECEIPT_INVALID');
  expect(await readPremiumFields('ana')).toEqual(FREE_FIELDS);
});

it('accepts a sandbox purchase from a configured account', async () => {
  await seedUser({ id: 'tester' });
  fetchSubscription.mockResolvedValue(buildStoreSubscription({ isSandbox: true }));

  expect(await verifyPurchase('tester')).toEqual({ premiumUntil: ACTIVE_UNTIL });
});

describe('one account per purchase', () => {
  it('rejects another receipt of the same subscription from a second account', async () => {
    await verifyPurchase('ana');

    const result = verifyPurchase('ben', { store: 'playStore', receipt: 'receipt-2' });

    await expectErrorCode(result, 'RECEIPT_IN_USE');
  });

  it('rejects a change of plan from a second account', async () => {
    await verifyPurchase('ana');
    fetchSubscription.mockResolvedValue(
      buildStoreSubscription({ originalReceipt: 'original-2', replacedReceipt: 'original-1' }),
    );

    await expectErrorCode(verifyPurchase('ben'), 'RECEIPT_IN_USE');
  });

  it('accepts one of two accounts that verify concurrently', async () => {
    const results = await Promise.allSettled([verifyPurchase('ana'), verifyPurchase('ben')]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('acknowledgement', () => {
  it('follows the grant', async () => {
    const acknowledge = jest.fn(() => readPremiumFields('ana'));
    fetchSubscription.mockResolvedValue(buildStoreSubscription({ acknowledge }));

    await verifyPurchase('ana');

    expect(await acknowledge.mock.results[0].value).toMatchObject({ isPremium: true });
  });

  it('does not fail the purchase', async () => {
    jest.spyOn(logger, 'error').mockImplementation(() => {});
    const acknowledge = jest.fn().mockRejectedValue(new Error('Service unavailable'));
    fetchSubscription.mockResolvedValue(buildStoreSubscription({ acknowledge }));

    expect(await verifyPurchase('ana')).toEqual({ premiumUntil: ACTIVE_UNTIL });
  });
});

it('limits an account to ten invalid receipts an hour', async () => {
  await failTenAttempts('RECEIPT_INVALID');

  await expectErrorCode(verifyPurchase('ana'), 'RATE_LIMITED');
});

it('consumes nothing while the store is down', async () => {
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  await failTenAttempts('STORE_UNAVAILABLE');

  expect(await verifyPurchase('ana')).toEqual({ premiumUntil: ACTIVE_UNTIL });
});

it.each([
  ['a guest', undefined],
  ['a deleted user', 'deleted-user'],
])('rejects %s without asking the store', async (_caller, userId) => {
  await expectErrorCode(verifyPurchase(userId), 'UNAUTHENTICATED');
  expect(fetchSubscription).not.toHaveBeenCalled();
});

it.each([
  ['missing input', null],
  ['a mistyped receipt', { store: 'appStore', receipt: 42 }],
  ['an oversized receipt', { store: 'appStore', receipt: '1'.repeat(2049) }],
  ['a relative path as the receipt', { store: 'playStore', receipt: '..' }],
  ['an unknown store', { store: 'other', receipt: '1' }],
  ['an extra field', { store: 'appStore', receipt: '1', premiumUntil: ACTIVE_UNTIL }],
])('rejects %s without a write', async (_problem, request) => {
  const documentsBefore = await readAllDocuments();

  await expectErrorCode(verifyPurchase('ana', request), 'INVALID_REQUEST');
  expect(await readAllDocuments()).toEqual(documentsBefore);
});
