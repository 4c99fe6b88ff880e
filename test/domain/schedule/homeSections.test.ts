import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { buildHomeSections, getTournamentPhase } from '../../../domain/schedule/homeSections';
import { compareByKickoff } from '../../../domain/tournament/match';
import { buildMatch } from '../../support/builders';

const GROUP_STAGE = '2026-06-24T22:36Z';
const REST_DAY = '2026-07-16T12:00Z';

function listMatchesAt(isoInstant) {
  return [...buildTournamentAt(isoInstant).matches].sort(compareByKickoff);
}

function buildSectionsAt(isoInstant, followedTeamIds = []) {
  return buildHomeSections(listMatchesAt(isoInstant), followedTeamIds, Date.parse(isoInstant));
}

function listIds(matches) {
  return matches.map(({ id }) => id);
}

describe('getTournamentPhase', () => {
  it.each([
    ['2026-06-11T16:00Z', { name: 'BEFORE_KICKOFF', openingMatch: { id: 'M001' } }],
    [GROUP_STAGE, { name: 'IN_PROGRESS', stage: 'GROUP', dayNumber: 14 }],
    ['2026-06-29T22:15Z', { name: 'IN_PROGRESS', stage: 'R32', dayNumber: 19 }],
    ['2027-01-08T12:00Z', { name: 'FINISHED', finalMatch: { winnerTeamId: 'ESP' } }],
  ])('at %s is %j', (isoInstant, expected) => {
    expect(getTournamentPhase(listMatchesAt(isoInstant), Date.parse(isoInstant))).toMatchObject(
      expected,
    );
  });
});

describe('buildHomeSections', () => {
  it('lists the matches in play', () => {
    expect(listIds(buildSectionsAt(GROUP_STAGE).liveMatches)).toEqual(['M049', 'M050']);
  });

  it('keeps a match live four hours after a kickoff on the previous day', () => {
    const match = buildMatch({ status: 'LIVE', kickoffUtc: Date.parse('2026-06-11T22:00Z') });

    const sections = buildHomeSections([match], [], Date.parse('2026-06-12T02:00Z'));

    expect(listIds(sections.liveMatches)).toEqual(['M001']);
  });

  it('orders the upcoming matches of today before its results', () => {
    const statuses = buildSectionsAt('2026-06-24T21:30Z').todayMatches.map(({ status }) => status);

    expect(statuses).toEqual(['SCHEDULED', 'SCHEDULED', 'FINISHED', 'FINISHED', 'FINISHED']);
  });

  it('lists a match between two followed teams once', () => {
    expect(listIds(buildSectionsAt(GROUP_STAGE, ['CZE', 'MEX']).followedMatches)).toEqual(['M053']);
  });

  it('lists the matches after the opening match before the tournament', () => {
    expect(listIds(buildSectionsAt('2026-06-11T16:00Z').nextMatches)).toEqual(['M002', 'M003']);
  });

  it('lists the previous match day on a rest day', () => {
    expect(listIds(buildSectionsAt(REST_DAY).latestResults)).toEqual(['M102']);
  });

  it('lists the next match day on a rest day', () => {
    expect(listIds(buildSectionsAt(REST_DAY).nextMatches)).toEqual(['M103']);
  });
});
