import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { MINUTE_MS } from '../../domain/time';
import { seedPool, seedPredictions } from '../support/poolDocuments';
import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { seedMatch, seedUser } from '../support/seed';

const getClient = registerRulesEnvironment();

function getMemberPrediction(callerId, poolId) {
  return getClient(callerId).doc(`predictions/${poolId}_M001_member`).get();
}

function queryPredictions(callerId, field, value) {
  return getClient(callerId).collection('predictions').where(field, '==', value);
}

function listMatchPredictions(callerId, poolId) {
  return queryPredictions(callerId, 'poolId', poolId).where('matchId', '==', 'M001').get();
}

function seedStartedMatch() {
  return seedMatch({ status: 'LIVE', kickoffUtc: Date.now(), startedAt: Date.now() });
}

beforeEach(() =>
  Promise.all([
    seedMatch(),
    seedUser({ id: 'non-member' }),
    seedPool({ memberIds: ['owner', 'member'] }),
    seedPredictions([{ userId: 'member' }, { userId: 'member', poolId: 'global' }]),
  ]),
);

describe('own predictions', () => {
  it('allows a get before the match starts', async () => {
    await assertSucceeds(getMemberPrediction('member', 'global'));
  });

  it('allows a get of a missing prediction', async () => {
    await assertSucceeds(getClient('owner').doc('predictions/pool-1_M001_owner').get());
  });

  it('allows a list by userId', async () => {
    await assertSucceeds(queryPredictions('member', 'userId', 'member').get());
  });
});

describe.each([
  ['get', getMemberPrediction],
  ['list', listMatchPredictions],
])('%s of the prediction of another member', (_operation, readPredictions) => {
  it('denies the pool owner before the match starts', async () => {
    await assertFails(readPredictions('owner', 'pool-1'));
  });

  it('denies the pool owner after kickoffUtc while startedAt is unset', async () => {
    await seedMatch({ kickoffUtc: Date.now() - MINUTE_MS });

    await assertFails(readPredictions('owner', 'pool-1'));
  });

  it('allows the pool owner after the match starts', async () => {
    await seedStartedMatch();

    await assertSucceeds(readPredictions('owner', 'pool-1'));
  });

  it('denies a non-member before the match starts', async () => {
    await assertFails(readPredictions('non-member', 'pool-1'));
  });

  it.each([
    ['a non-member', 'non-member', 'pool-1'],
    ['a guest', null, 'pool-1'],
    ['a member of the global pool', 'owner', 'global'],
  ])('denies %s after the match starts', async (_caller, callerId, poolId) => {
    await seedStartedMatch();

    await assertFails(readPredictions(callerId, poolId));
  });
});

it('does not reveal before the start that a member has no prediction', async () => {
  await assertFails(getClient('member').doc('predictions/pool-1_M001_owner').get());
});

it.each([
  ['userId', 'member'],
  ['poolId', 'pool-1'],
  ['matchId', 'M001'],
])('denies the pool owner a list with only the filter %s == %s', async (field, value) => {
  await seedStartedMatch();

  await assertFails(queryPredictions('owner', field, value).get());
});
