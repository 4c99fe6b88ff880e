import { buildReplayDocument } from '../../dev/replay/buildReplayDocument';
import { parseFeedDocument } from '../../domain/feed/parseFeedDocument';

/** The kickoff of M001, Mexico v South Africa. */
const KICKOFF_ISO = '2026-06-11T19:00:00.000Z';
export const KICKOFF = Date.parse(KICKOFF_ISO);

/** A feed document of group A before its first match, with `matchFields` applied to M001. */
export function buildFeedDocument(matchFields = {}, documentFields = {}) {
  const { teams, players, venues, matches } = buildReplayDocument(KICKOFF - 1);
  const groupTeams = teams.filter(({ group }) => group === 'A');
  const [firstMatch, ...otherMatches] = matches.filter(({ group }) => group === 'A');
  return {
    datasetId: 'test',
    version: 1,
    teams: groupTeams,
    players: players.filter(({ teamId }) => teamId === 'MEX' || teamId === 'RSA'),
    venues,
    matches: [{ ...firstMatch, ...matchFields }, ...otherMatches],
    ...documentFields,
  };
}

export function buildParsedFeedDocument(matchFields) {
  return parseFeedDocument(buildFeedDocument(matchFields));
}

/** A goal for Mexico. */
export function buildFeedEvent(overrides = {}) {
  return { id: 'a', type: 'GOAL', minute: 9, teamId: 'MEX', playerId: 'MEX-09', ...overrides };
}

/** The fields of M001 in the 30th minute, with one goal for Mexico per event. */
export function buildLiveFields(goalEvents = [], overrides = {}) {
  return {
    status: 'LIVE',
    startedAt: KICKOFF_ISO,
    matchPeriod: 'FIRST_HALF',
    minute: 30,
    score: { current: { home: goalEvents.length, away: 0 } },
    events: goalEvents,
    ...overrides,
  };
}

/** The fields of M001 after a 2–0 win. */
export function buildFinishedFields(overrides = {}) {
  return {
    status: 'FINISHED',
    startedAt: KICKOFF_ISO,
    score: { regulation: { home: 2, away: 0 } },
    ...overrides,
  };
}

export function createStaticFeed(document) {
  return { fetchDocument: async () => document };
}
