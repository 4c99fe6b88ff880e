import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DomainError } from '../../../domain/errors';
import { DAY_MS } from '../../../domain/time';
import {
  ACTIVE_UNTIL,
  buildStoreSubscription,
  createPremiumBackend,
  readPremiumFields,
} from '../../support/premiumBackend';
import { deleteDocument, listDocumentIds, seedUser } from '../../support/seed';

let functions, fetchSubscription, verifyPurchase;

beforeEach(async () => {
  ({ functions, fetchSubscription, verifyPurchase } = createPremiumBackend());
  await seedUser({ id: 'ana' });
  await verifyPurchase('ana');
  fetchSubscription.mockClear();
});

afterEach(() => jest.restoreAllMocks());

async function recheckAllReceipts() {
  const { docs } = await getFirestore().collection('receipts').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ recheckAt: new Date(0) })));
  await functions.recheckReceipts.run();
}

it('does not ask the store before recheckAt', async () => {
  await functions.recheckReceipts.run();

  expect(fetchSubscription).not.toHaveBeenCalled();
});

it('extends Premium after a renewal', async () => {
  const activeUntil = ACTIVE_UNTIL + 30 * DAY_MS;
  fetchSubscription.mockResolvedValue(buildStoreSubscription({ activeUntil }));

  await recheckAllReceipts();

  expect(await readPremiumFields('ana')).toEqual({ isPremium: true, premiumUntil: activeUntil });
});

it('ends Premium after a refund', async () => {
  fetchSubscription.mockResolvedValue(buildStoreSubscription({ activeUntil: null }));

  await recheckAllReceipts();

  const { isPremium, premiumUntil } = await readPremiumFields('ana');
  expect(isPremium).toBe(false);
  expect(premiumUntil).toBeLessThanOrEqual(Date.now());
});

it('keeps Premium from a second subscription after a refund of the first', async () => {
  const activeUntil = ACTIVE_UNTIL - DAY_MS;
  const subscriptionsByStore = {
    appStore: buildStoreSubscription({ originalReceipt: 'original-2', activeUntil }),
    playStore: buildStoreSubscription({ activeUntil: null }),
  };
  fetchSubscription.mockImplementation(async ({ store }) => subscriptionsByStore[store]);
  await verifyPurchase('ana', { store: 'appStore', receipt: 'receipt-2' });

  await recheckAllReceipts();

  expect(await readPremiumFields('ana')).toEqual({ isPremium: true, premiumUntil: activeUntil });
});

it('keeps Premium while the store is down', async () => {
  jest.spyOn(logger, 'warn').mockImplementation(() => {});
  fetchSubscription.mockRejectedValue(new DomainError('STORE_UNAVAILABLE', 'Status 503'));

  await recheckAllReceipts();

  expect(await readPremiumFields('ana')).toEqual({ isPremium: true, premiumUntil: ACTIVE_UNTIL });
});

it("renews other receipts when one user's profile is invalid", async () => {
  jest.spyOn(logger, 'error').mockImplementation(() => {});
  const activeUntil = ACTIVE_UNTIL + 30 * DAY_MS;
  fetchSubscription.mockResolvedValue(
    buildStoreSubscription({ originalReceipt: 'original-2', activeUntil }),
  );
  await seedUser({ id: 'ben' });
  await verifyPurchase('ben');
  await seedUser({ id: 'ben', language: 'unknown' });

  await recheckAllReceipts();

  expect(await readPremiumFields('ana')).toEqual({ isPremium: true, premiumUntil: activeUntil });
});

it('acknowledges a purchase that is still unacknowledged', async () => {
  const acknowledge = jest.fn();
  fetchSubscription.mockResolvedValue(buildStoreSubscription({ acknowledge }));

  await recheckAllReceipts();

  expect(acknowledge).toHaveBeenCalledTimes(1);
});

it('deletes the receipt of a user who no longer exists', async () => {
  await deleteDocument('users/ana');

  await recheckAllReceipts();

  expect(await listDocumentIds('receipts')).toEqual([]);
});
