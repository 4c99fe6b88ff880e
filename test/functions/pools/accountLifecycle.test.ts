import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import {
  addGlobalMembership,
  removeUserFromPools,
} from '../../../functions/src/pools/accountLifecycle';
import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { buildUser } from '../../support/builders';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { seedMembers, seedPool, seedPredictions } from '../../support/poolDocuments';
import { captureChange } from '../../support/poolTriggers';
import { retryClosedTransaction } from '../../support/retryClosedTransaction';
import {
  deleteDocument,
  listDocumentIds,
  readAllDocuments,
  readFields,
  seedDocument,
} from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

describe('addGlobalMembership', () => {
  it('writes one membership, without a shared counter', async () => {
    await getFirestore().runTransaction(async (transaction) => {
      addGlobalMembership(transaction, buildUser({ createdAt: 1000 }));
    });

    expect(await readAllDocuments()).toEqual({
      'memberships/global_user-1': {
        poolId: 'global',
        userId: 'user-1',
        displayName: 'Alex',
        points: 0,
        exactHits: 0,
        outcomeHits: 0,
        pointsByMatch: {},
        joinedAt: Timestamp.fromMillis(1000),
      },
    });
  });
});

describe('onDisplayNameChanged', () => {
  async function updateProfile(fields) {
    const data = await captureChange('users/user-1', (reference) => reference.update(fields));
    return { data, params: { userId: 'user-1' } };
  }

  beforeEach(async () => {
    await seedPool({ memberIds: ['user-1'] });
    await seedMembers('global', ['user-1']);
  });

  it.each(['global', 'pool-1'])('copies the name to the membership of %s', async (poolId) => {
    const event = await updateProfile({ displayName: 'Sam' });

    await functions.onDisplayNameChanged.run(event);

    expect(await readFields(`memberships/${poolId}_user-1`)).toMatchObject({ displayName: 'Sam' });
  });

  it('keeps the latest name when an earlier event arrives last', async () => {
    const earlierEvent = await updateProfile({ displayName: 'Sam' });
    await functions.onDisplayNameChanged.run(await updateProfile({ displayName: 'Kim' }));

    await functions.onDisplayNameChanged.run(earlierEvent);

    expect(await readFields('memberships/global_user-1')).toMatchObject({ displayName: 'Kim' });
  });

  it('recreates nothing for a user who was deleted meanwhile', async () => {
    const event = await updateProfile({ displayName: 'Sam' });
    await deleteDocument('users/user-1');
    await removeUserFromPools('user-1');

    await functions.onDisplayNameChanged.run(event);

    expect(await readAllDocuments()).toEqual({});
  });
});

describe('removeUserFromPools', () => {
  beforeEach(async () => {
    await seedMembers('global', ['user-1', 'user-2']);
    await seedPool({ memberIds: ['user-1', 'user-3', 'user-2'] });
    await seedPool({ id: 'pool-2', inviteCode: 'R4WN8T', memberIds: ['user-1'] });
    await seedDocument('inviteCodes/AAAAAA', { poolId: 'pool-3', removedUserIds: ['user-1'] });
    await seedPredictions([{ poolId: 'global' }, { poolId: 'pool-1' }, { userId: 'user-2' }]);
    await deleteDocument('users/user-1');
  });

  it('leaves the user id in no document', async () => {
    await removeUserFromPools('user-1');

    expect(JSON.stringify(await readAllDocuments())).not.toContain('user-1');
  });

  it('passes an owned pool to the earliest member', async () => {
    await removeUserFromPools('user-1');

    expect(await readFields('pools/pool-1')).toMatchObject({ ownerId: 'user-3' });
  });

  it('deletes a pool that becomes empty', async () => {
    await removeUserFromPools('user-1');

    expect(await listDocumentIds('pools')).toEqual(['pool-1']);
  });

  it('keeps the predictions of other users', async () => {
    await removeUserFromPools('user-1');

    expect(await listDocumentIds('predictions')).toEqual(['pool-1_M001_user-2']);
  });

  it('decrements memberCount once for two concurrent calls', async () => {
    const removeUser = () => retryClosedTransaction(() => removeUserFromPools('user-1'));

    await Promise.all([removeUser(), removeUser()]);

    expect(await readFields('pools/pool-1')).toMatchObject({ memberCount: 2 });
  });
});
