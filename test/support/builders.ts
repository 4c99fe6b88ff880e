import { NOTIFICATION_TYPES } from '../../domain/accounts/user';
import { HOUR_MS } from '../../domain/time';

/** Mexico v South Africa, SCHEDULED one hour from now. */
export function buildMatch(overrides = {}) {
  return {
    id: 'M001',
    stage: 'GROUP',
    group: 'A',
    kickoffUtc: Date.now() + HOUR_MS,
    isKickoffConfirmed: true,
    startedAt: null,
    isBackfilled: false,
    venue: 'Estadio Azteca',
    city: 'Mexico City',
    countryCode: 'MX',
    homeTeamId: 'MEX',
    awayTeamId: 'RSA',
    homeSlot: null,
    awaySlot: null,
    status: 'SCHEDULED',
    matchPeriod: null,
    minute: null,
    addedMinute: null,
    homeGoals: null,
    awayGoals: null,
    halfTimeScore: null,
    regulationScore: null,
    hasExtraTime: false,
    shootoutScore: null,
    winnerTeamId: null,
    goals: [],
    conductScore: { home: 0, away: 0 },
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    displayName: 'Alex',
    language: 'en',
    theme: 'auto',
    timeZone: 'UTC',
    isPremium: false,
    premiumUntil: null,
    pushToken: null,
    pushPlatform: null,
    notificationsOn: true,
    notificationTypes: Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, true])),
    poolIds: ['global'],
    createdAt: Date.now(),
    ...overrides,
  };
}
