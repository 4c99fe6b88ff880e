import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';

import { isMatchOpen } from '../../domain/pools/prediction';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { buildMatch } from '../support/builders';
import { buildPoolIds, seedPool, seedPrediction } from '../support/poolDocuments';
import { registerRulesEnvironment } from '../support/rulesEnvironment';
import { deleteDocument, readFields, seedMatch, seedUser } from '../support/seed';

const SAVED_PATH = 'predictions/pool-1_M001_user-1';
const NEW_PATH = 'predictions/global_M001_user-1';
const PAST_INSTANT = Date.now() - MINUTE_MS;
const FUTURE_INSTANT = Date.now() + DAY_MS;

const getClient = registerRulesEnvironment();

function buildFields(overrides) {
  const identifiers = { userId: 'user-1', poolId: 'global', matchId: 'M001' };
  return { ...identifiers, home: 0, away: 20, updatedAt: serverTimestamp(), ...overrides };
}

const writeOperations = [
  ['create', (client) => client.doc(NEW_PATH).set(buildFields())],
  ['update', (client) => client.doc(SAVED_PATH).set(buildFields({ poolId: 'pool-1' }))],
  ['delete', (client) => client.doc(SAVED_PATH).delete()],
];

beforeEach(() =>
  Promise.all([seedMatch(), seedPool({ memberIds: ['owner', 'user-1'] }), seedPrediction()]),
);

describe.each(writeOperations)('%s', (_operation, runOperation) => {
  it('allows the author while the match is open', async () => {
    await assertSucceeds(runOperation(getClient('user-1')));
  });

  it('denies the pool owner', async () => {
    await assertFails(runOperation(getClient('owner')));
  });

  it('denies a guest', async () => {
    await assertFails(runOperation(getClient(null)));
  });

  it('denies a deleted user', async () => {
    await deleteDocument('users/user-1');

    await assertFails(runOperation(getClient('user-1')));
  });

  it('leaves the saved 2–1 unchanged at kickoff, while the status is SCHEDULED', async () => {
    await seedMatch({ kickoffUtc: Date.now() });

    await assertFails(runOperation(getClient('user-1')));

    expect(await readFields(SAVED_PATH)).toMatchObject({ home: 2, away: 1 });
  });
});

describe.each([
  ['POSTPONED to a future kickoff', { status: 'POSTPONED', kickoffUtc: FUTURE_INSTANT }],
  [
    'POSTPONED without a new kickoff',
    { status: 'POSTPONED', kickoffUtc: PAST_INSTANT, isKickoffConfirmed: false },
  ],
])('a match that is %s', (_description, matchFields) => {
  it('accepts a prediction', async () => {
    await seedMatch(matchFields);

    await assertSucceeds(getClient('user-1').doc(NEW_PATH).set(buildFields()));
  });

  it('is open according to isMatchOpen', () => {
    expect(isMatchOpen(buildMatch(matchFields), Date.now())).toBe(true);
  });
});

describe.each([
  ['POSTPONED past its new kickoff', { status: 'POSTPONED', kickoffUtc: PAST_INSTANT }],
  [
    'POSTPONED after it started',
    { status: 'POSTPONED', startedAt: PAST_INSTANT, isKickoffConfirmed: false },
  ],
  ['LIVE before kickoffUtc', { status: 'LIVE', startedAt: PAST_INSTANT }],
  ['CANCELLED', { status: 'CANCELLED' }],
  ['without a home team', { homeTeamId: null }],
  ['without an away team', { awayTeamId: null }],
])('a match that is %s', (_description, matchFields) => {
  it('rejects a prediction', async () => {
    await seedMatch(matchFields);

    await assertFails(getClient('user-1').doc(NEW_PATH).set(buildFields()));
  });

  it('is locked according to isMatchOpen', () => {
    expect(isMatchOpen(buildMatch(matchFields), Date.now())).toBe(false);
  });
});

it.each([
  ['home below 0', buildFields({ home: -1 })],
  ['away above 20', buildFields({ away: 21 })],
  ['a fractional goal count', buildFields({ home: 1.5 })],
  ['a string goal count', buildFields({ home: '2' })],
  ['a missing field', omit(buildFields(), ['away'])],
  ['points', buildFields({ points: 3 })],
  ['lockedAt', buildFields({ lockedAt: null })],
  ['a backdated updatedAt', buildFields({ updatedAt: new Date(PAST_INSTANT) })],
  ['a userId that differs from the id', buildFields({ userId: 'owner' })],
  ['a poolId that differs from the id', buildFields({ poolId: 'pool-1' })],
])('denies a write with %s', async (_description, fields) => {
  await assertFails(getClient('user-1').doc(NEW_PATH).set(fields));
});

it('denies an update that keeps the earlier updatedAt', async () => {
  await assertFails(getClient('user-1').doc(SAVED_PATH).update({ home: 3 }));
});

it('denies a write to a locked match that names an open one in matchId', async () => {
  await Promise.all([seedMatch({ kickoffUtc: PAST_INSTANT }), seedMatch({ id: 'M002' })]);
  const fields = buildFields({ matchId: 'M002' });

  await assertFails(getClient('user-1').doc(NEW_PATH).set(fields));
});

it('denies a write to a match that does not exist', async () => {
  await deleteDocument('matches/M001');

  await assertFails(getClient('user-1').doc(NEW_PATH).set(buildFields()));
});

it('denies a write to a pool that the author is not in', async () => {
  const reference = getClient('user-1').doc('predictions/pool-2_M001_user-1');

  await assertFails(reference.set(buildFields({ poolId: 'pool-2' })));
});

it('allows one batch to 21 pools', async () => {
  const poolIds = buildPoolIds(20);
  await seedUser({ poolIds });
  const client = getClient('user-1');
  const batch = client.batch();
  for (const poolId of poolIds) {
    batch.set(client.doc(`predictions/${poolId}_M001_user-1`), buildFields({ poolId }));
  }

  await assertSucceeds(batch.commit());
});
