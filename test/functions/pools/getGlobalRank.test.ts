import { rankMembers } from '../../../domain/pools/ranking';
import { createPoolFunctions } from '../../../functions/src/pools/createPoolFunctions';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { invokeCallable } from '../../support/invokeCallable';
import { buildUserIds, seedMembers, seedPool } from '../../support/poolDocuments';
import { seedDocument } from '../../support/seed';

const functions = createPoolFunctions({ taskQueue: new FakeTaskQueue() });

const members = [
  { userId: 'user-1', points: 3, exactHits: 1, joinedAt: 1000 },
  { userId: 'user-2', points: 6, exactHits: 1, joinedAt: 3000 },
  { userId: 'user-3', points: 6, exactHits: 1, joinedAt: 3000 },
  { userId: 'user-4', points: 6, exactHits: 1, joinedAt: 2000 },
  { userId: 'user-5', points: 6, exactHits: 2, joinedAt: 4000 },
  { userId: 'user-6', points: 7, exactHits: 0, joinedAt: 5000 },
];

function getGlobalRank(userId) {
  return invokeCallable(functions.getGlobalRank, null, { userId });
}

function seedGlobalMember(member) {
  return seedDocument(`memberships/global_${member.userId}`, { poolId: 'global', ...member });
}

it.each([
  ['user-6', 1],
  ['user-5', 2],
  ['user-4', 3],
  ['user-2', 4],
  ['user-3', 5],
  ['user-1', 6],
])('gives %s rank %i, as rankMembers does', async (userId, rank) => {
  await Promise.all(members.map(seedGlobalMember));

  const response = await getGlobalRank(userId);

  expect(response).toEqual({ rank, memberCount: 6 });
  expect(rankMembers(members)).toContainEqual(expect.objectContaining({ userId, rank }));
});

it('ranks a fan outside the top 100', async () => {
  await seedMembers('global', buildUserIds(120));

  await expect(getGlobalRank('user-117')).resolves.toEqual({ rank: 117, memberCount: 120 });
});

it('ignores the memberships of private pools', async () => {
  await seedPool({ memberIds: ['user-2', 'user-1'] });
  await seedMembers('global', ['user-1']);

  await expect(getGlobalRank('user-1')).resolves.toEqual({ rank: 1, memberCount: 1 });
});
