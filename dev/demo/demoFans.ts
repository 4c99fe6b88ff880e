import type { Follow } from '../../domain/follows/follow';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import { TEST_LOGINS } from '../testLogins';

export interface DemoFan {
  userId: string;
  displayName: string;
  /** How many of the next open matches the fan has predicted. */
  upcomingPredictionCount: number;
}

export interface DemoPool {
  id: string;
  name: string;
  inviteCode: string;
  ownerId: string;
  /** In joining order. */
  memberIds: string[];
}

const FRIEND_NAMES = 'Diego Priya Tomás Yuki Kwame Lena Rosa Beto Inés'.split(' ');
const GIVEN_NAMES = [
  ...'Aisha Bruno Camila Dani Emre Fatima Gabriel Hana Idris Julia Kenji Lucía'.split(' '),
  ...'Mateo Nadia Omar Paula Rafa Sami Thiago Uma Valentina Wei Ximena'.split(' '),
];
const INITIALS = 'ABCDFGHKLMNPRSTVW';
const GLOBAL_ONLY_FAN_COUNT = 108;

export const DEMO_POOLS: DemoPool[] = [
  {
    id: 'sunday-league',
    name: 'Sunday League',
    inviteCode: 'K7PX2M',
    ownerId: 'test-owner',
    memberIds: [
      'test-owner',
      'friend-1',
      'test-premium',
      'friend-2',
      'friend-3',
      'friend-4',
      'friend-5',
      'friend-6',
    ],
  },
  {
    id: 'familia',
    name: 'Familia',
    inviteCode: 'R4WN8T',
    ownerId: 'friend-7',
    memberIds: ['friend-7', 'test-free', 'friend-8', 'friend-9', 'test-owner'],
  },
];

export const DEMO_FOLLOWS: Follow[] = [
  { userId: 'test-premium', targetType: 'TEAM', targetId: 'ESP', teamId: 'ESP', notify: true },
  { userId: 'test-premium', targetType: 'TEAM', targetId: 'BRA', teamId: 'BRA', notify: true },
  { userId: 'test-premium', targetType: 'TEAM', targetId: 'MEX', teamId: 'MEX', notify: false },
  { userId: 'test-premium', targetType: 'PLAYER', targetId: 'FRA-10', teamId: 'FRA', notify: true },
  { userId: 'test-premium', targetType: 'PLAYER', targetId: 'NOR-09', teamId: 'NOR', notify: true },
];

function buildGlobalOnlyFan(index: number): DemoFan {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const displayName = `${givenName} ${INITIALS[index % INITIALS.length]}.`;
  return { userId: `fan-${index + 1}`, displayName, upcomingPredictionCount: 4 };
}

export const DEMO_FANS: DemoFan[] = [
  ...TEST_LOGINS.map(({ userId, displayName, role }) => ({
    userId,
    displayName,
    upcomingPredictionCount: role === 'free' ? 0 : 2,
  })),
  ...FRIEND_NAMES.map((displayName, index) => ({
    userId: `friend-${index + 1}`,
    displayName,
    upcomingPredictionCount: 12,
  })),
  ...Array.from({ length: GLOBAL_ONLY_FAN_COUNT }, (_, index) => buildGlobalOnlyFan(index)),
];

export function getDemoPoolIds(userId: string): string[] {
  const pools = DEMO_POOLS.filter(({ memberIds }) => memberIds.includes(userId));
  return [GLOBAL_POOL_ID, ...pools.map(({ id }) => id)];
}
