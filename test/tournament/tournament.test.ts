import { MINUTE_MS } from '../../domain/time';
import { FANS } from './fans';
import { playTournament } from './playTournament';
import {
  listActualPairings,
  recountNotifications,
  recountStandings,
  recountTotals,
} from './recount';
import { getPushTokenValue } from './registerFans';

const TIMEOUT_MS = 30 * MINUTE_MS;

let outcome;

function mapFansById(getValue) {
  return Object.fromEntries(FANS.map((fan) => [fan.userId, getValue(fan)]));
}

function getStoredTotals(poolId, { userId }) {
  const { points, exactHits, outcomeHits } = outcome.memberships[`${poolId}_${userId}`];
  return { points, exactHits, outcomeHits };
}

function countSendsByType(fan) {
  const counts = { kickoff: 0, goal: 0, goalCancelled: 0, halfTime: 0, fullTime: 0, summary: 0 };
  const tokenValue = getPushTokenValue(fan);
  for (const { payload } of outcome.sends.filter(({ token }) => token.value === tokenValue)) {
    const [, type] = payload.eventId.split(':');
    counts[type] += 1;
  }
  return counts;
}

beforeAll(async () => {
  outcome = await playTournament();
}, TIMEOUT_MS);

describe('104 matches with 200 fans in 10 pools', () => {
  it('ends with the recounted standings', () => {
    expect(outcome.standings).toMatchObject(recountStandings());
  });

  it('resolves the actual teams of every match before its kickoff', () => {
    expect(outcome.pairingsBeforeKickoff).toEqual(listActualPairings());
  });

  it('ends with the recounted totals in the global pool', () => {
    const totals = mapFansById((fan) => getStoredTotals('global', fan));

    expect(totals).toEqual(mapFansById(recountTotals));
  });

  it('ends with the recounted totals in the private pools', () => {
    const totals = mapFansById((fan) => getStoredTotals(outcome.poolIds[fan.poolIndex], fan));

    expect(totals).toEqual(mapFansById(recountTotals));
  });

  it('sends each fan the recounted number of notifications of each type', () => {
    expect(mapFansById(countSendsByType)).toEqual(mapFansById(recountNotifications));
  });
});
