import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { DAY_MS } from '../../domain/time';
import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { seedDocument, seedUser } from '../support/seed';

const PUBLIC_COLLECTIONS = [
  'teams',
  'players',
  'matches',
  'events',
  'standings',
  'matchDetails',
  'feedStatus',
];
const OWNER_COLLECTIONS = ['chatMessages', 'aiUsage'];
const PREMIUM_COLLECTIONS = ['aiReports', 'forecasts'];
const SERVER_COLLECTIONS = [
  'abuseReports',
  'aiBudget',
  'forecastState',
  'inviteCodes',
  'notificationDeliveries',
  'rateLimits',
  'receipts',
  'refreshState',
  'reminders',
  'reportLeases',
  'signInTokens',
];

const getClient = registerRulesEnvironment();

describe.each(PUBLIC_COLLECTIONS)('%s', (collectionId) => {
  it('allows a guest to get a document', async () => {
    await assertSucceeds(getClient(null).doc(`${collectionId}/document-1`).get());
  });

  it('allows a guest to list the collection', async () => {
    await assertSucceeds(getClient(null).collection(collectionId).get());
  });
});

describe.each(OWNER_COLLECTIONS)('%s', (collectionId) => {
  const path = `${collectionId}/document-1`;

  function listOwnerDocuments(callerId) {
    return getClient(callerId).collection(collectionId).where('userId', '==', 'user-1').get();
  }

  beforeEach(() => seedDocument(path, { userId: 'user-1' }));

  it('allows the owner to get a document', async () => {
    await assertSucceeds(getClient('user-1').doc(path).get());
  });

  it('allows the owner to list by userId', async () => {
    await assertSucceeds(listOwnerDocuments('user-1'));
  });

  it('denies a get by another user', async () => {
    await assertFails(getClient('user-2').doc(path).get());
  });

  it('denies a list by another user', async () => {
    await assertFails(listOwnerDocuments('user-2'));
  });

  it('denies a list without a userId filter', async () => {
    await assertFails(getClient('user-1').collection(collectionId).get());
  });

  it('denies a guest a document whose userId is null', async () => {
    await seedDocument(path, { userId: null });

    await assertFails(getClient(null).doc(path).get());
  });
});

describe.each(PREMIUM_COLLECTIONS)('%s', (collectionId) => {
  describe.each([
    ['get', (client) => client.doc(`${collectionId}/M001`).get()],
    ['list', (client) => client.collection(collectionId).get()],
  ])('%s', (_operation, readData) => {
    it('is allowed while premiumUntil is in the future', async () => {
      await seedUser({ isPremium: true, premiumUntil: Date.now() + DAY_MS });

      await assertSucceeds(readData(getClient('user-1')));
    });

    it('is denied once premiumUntil has passed, although isPremium is still set', async () => {
      await seedUser({ isPremium: true, premiumUntil: Date.now() - DAY_MS });

      await assertFails(readData(getClient('user-1')));
    });

    it('is denied to a free user', async () => {
      await seedUser();

      await assertFails(readData(getClient('user-1')));
    });

    it('is denied to a deleted user', async () => {
      await assertFails(readData(getClient('user-1')));
    });

    it('is denied to a guest', async () => {
      await assertFails(readData(getClient(null)));
    });
  });
});

describe.each(SERVER_COLLECTIONS)('%s', (collectionId) => {
  beforeEach(() => seedDocument(`${collectionId}/user-1`, { userId: 'user-1' }));

  it('denies a get of a document about the caller', async () => {
    await assertFails(getClient('user-1').doc(`${collectionId}/user-1`).get());
  });

  it('denies a list of the documents about the caller', async () => {
    const collection = getClient('user-1').collection(collectionId);

    await assertFails(collection.where('userId', '==', 'user-1').get());
  });
});

describe.each([
  ...PUBLIC_COLLECTIONS,
  ...OWNER_COLLECTIONS,
  ...PREMIUM_COLLECTIONS,
  ...SERVER_COLLECTIONS,
])('%s', (collectionId) => {
  it.each([
    ['create', (collection) => collection.doc('document-2').set({ userId: 'user-1' })],
    ['update', (collection) => collection.doc('document-1').update({ count: 0 })],
    ['delete', (collection) => collection.doc('document-1').delete()],
  ])('denies %s to a Premium user', async (_operation, writeData) => {
    await seedUser({ isPremium: true, premiumUntil: Date.now() + DAY_MS });
    await seedDocument(`${collectionId}/document-1`, { userId: 'user-1' });

    await assertFails(writeData(getClient('user-1').collection(collectionId)));
  });
});
