import { getFollowId } from '../../domain/follows/follow';
import { MINUTE_MS } from '../../domain/time';
import { buildMatch, buildUser } from './builders';
import { seedDocument, seedUser } from './seed';

export const TEAM_NAMES = {
  home: { en: 'Mexico', pt: 'México', es: 'México' },
  away: { en: 'South Africa', pt: 'África do Sul', es: 'Sudáfrica' },
};

export const GOAL_PAYLOAD = {
  eventId: 'M001:goal:M001-E01',
  title: 'Goal! Mexico 1–0 South Africa',
  body: "Julián Quiñones 9'",
  target: { screen: 'match', matchId: 'M001' },
};

export function buildGoal(overrides = {}) {
  return {
    id: 'goal-1',
    type: 'GOAL',
    minute: 9,
    addedMinute: null,
    teamId: 'MEX',
    playerId: 'MEX-16',
    playerName: 'Julián Quiñones',
    ...overrides,
  };
}

/** Mexico v South Africa in play, with the score that `goals` give. */
export function buildLiveMatch(goals = [], overrides = {}) {
  const homeGoals = goals.filter(({ teamId }) => teamId === 'MEX').length;
  const startedAt = Date.now() - 30 * MINUTE_MS;
  return buildMatch({
    status: 'LIVE',
    kickoffUtc: startedAt,
    startedAt,
    homeGoals,
    awayGoals: goals.length - homeGoals,
    goals,
    ...overrides,
  });
}

export function buildTypeSwitches(overrides) {
  return { ...buildUser().notificationTypes, ...overrides };
}

export function seedTeamNames() {
  return Promise.all([
    seedDocument('teams/MEX', { names: TEAM_NAMES.home }),
    seedDocument('teams/RSA', { names: TEAM_NAMES.away }),
  ]);
}

/** Seeds a user whose push token is `token-${id}`. */
export function seedPushUser(id, overrides = {}) {
  return seedUser({ id, pushToken: `token-${id}`, pushPlatform: 'android', ...overrides });
}

/** The default target is the team Mexico. */
export function seedFollow(userId, overrides = {}) {
  const target = { targetType: 'TEAM', targetId: 'MEX', teamId: 'MEX' };
  const follow = { userId, ...target, notify: true, ...overrides };
  return seedDocument(`follows/${getFollowId(userId, follow.targetId)}`, follow);
}

export function seedFollower(id, overrides) {
  return Promise.all([seedPushUser(id, overrides), seedFollow(id)]);
}
