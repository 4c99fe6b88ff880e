import { rankMembers } from '../../../domain/pools/ranking';

const member = { userId: 'user-2', points: 6, exactHits: 1, joinedAt: 2000 };

it.each([
  ['points', { userId: 'user-3', points: 7, exactHits: 0, joinedAt: 3000 }],
  ['exactHits at equal points', { userId: 'user-3', points: 6, exactHits: 2, joinedAt: 3000 }],
  ['joinedAt at equal exactHits', { userId: 'user-3', points: 6, exactHits: 1, joinedAt: 1000 }],
  ['userId at equal joinedAt', { userId: 'user-1', points: 6, exactHits: 1, joinedAt: 2000 }],
])('ranks by %s', (_criterion, expectedLeader) => {
  expect(rankMembers([member, expectedLeader])).toEqual([
    { ...expectedLeader, rank: 1 },
    { ...member, rank: 2 },
  ]);
});

it('leaves its input in order', () => {
  const members = [member, { ...member, userId: 'user-1' }];

  rankMembers(members);

  expect(members.map(({ userId }) => userId)).toEqual(['user-2', 'user-1']);
});
