import fc from 'fast-check';

import { buildReplayDocument } from '../../../dev/replay/buildReplayDocument';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { replayMatch } from '../../../dev/replay/replayMatch';
import { createReplayState } from '../../../dev/replay/replayState';
import { deriveTournament } from '../../../domain/feed/deriveTournament';
import { parseFeedDocument } from '../../../domain/feed/parseFeedDocument';
import { MINUTE_MS } from '../../../domain/time';
import { isMatchInPlay } from '../../../domain/tournament/match';
import { getFinalResults } from '../../../functions/src/tournament/finalResults';

const PROPERTY_OPTIONS = { seed: 2026, numRuns: 20 };
const SHORTEST_MATCH_MINUTES = 47 + 15 + 47;

const results = getFinalResults().matches;

/** An instant from one hour before to three hours after a kickoff. */
const instantArbitrary = fc
  .tuple(fc.constantFrom(...results), fc.integer({ min: -60, max: 180 }))
  .map(([{ kickoffUtc }, minuteCount]) => Date.parse(kickoffUtc) + minuteCount * MINUTE_MS);

function assertAtAnyInstant(assertTournament) {
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      assertTournament(buildTournamentAt(new Date(instant).toISOString()), instant);
    }),
    PROPERTY_OPTIONS,
  );
}

function findMatch(matches, matchId) {
  return matches.find(({ id }) => id === matchId);
}

function getElapsedMinutes(matchId, instant) {
  return (instant - Date.parse(findMatch(results, matchId).kickoffUtc)) / MINUTE_MS;
}

function replayMatchAfter(matchId, elapsedMinutes) {
  const result = findMatch(results, matchId);
  return replayMatch(result, Date.parse(result.kickoffUtc) + elapsedMinutes * MINUTE_MS);
}

describe('replay at any instant', () => {
  it('is a valid feed document', () => {
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(() => parseFeedDocument(buildReplayDocument(instant))).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reveals no event of a later minute', () => {
    assertAtAnyInstant(({ events }, instant) => {
      const prematureEvents = events.filter(({ matchId, minute, addedMinute }) => {
        const intervalMinutes = minute > 45 ? 15 : 0;
        return minute + addedMinute + intervalMinutes > getElapsedMinutes(matchId, instant) + 1;
      });
      expect(prematureEvents).toEqual([]);
    });
  });

  it('reveals no shot of a later minute', () => {
    assertAtAnyInstant(({ matchDetails }, instant) => {
      const prematureShots = matchDetails.flatMap(({ id, shots }) =>
        shots.filter(({ clockMinute }) => clockMinute > getElapsedMinutes(id, instant) + 1),
      );
      expect(prematureShots).toEqual([]);
    });
  });

  it('reveals no result before full time', () => {
    assertAtAnyInstant(({ matches }, instant) => {
      const prematureMatches = matches
        .filter(({ id }) => getElapsedMinutes(id, instant) < SHORTEST_MATCH_MINUTES)
        .filter((match) => match.regulationScore || match.winnerTeamId || match.hasExtraTime);
      expect(prematureMatches).toEqual([]);
    });
  });

  it('reveals no full-time statistic before full time', () => {
    assertAtAnyInstant(({ matches, matchDetails }) => {
      const prematureDetails = matchDetails
        .filter(({ id }) => findMatch(matches, id).status !== 'FINISHED')
        .filter(
          ({ playerStats, teamStats }) => playerStats.length > 0 || 'passes' in teamStats.home,
        );
      expect(prematureDetails).toEqual([]);
    });
  });

  it('reveals no knockout team before the matches that decide it have finished', () => {
    assertAtAnyInstant(({ matches }) => {
      const unfinishedMatches = matches.filter(({ status }) => status !== 'FINISHED');
      const knockoutTeamIds = unfinishedMatches
        .filter(({ stage }) => stage !== 'GROUP')
        .flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId])
        .filter((teamId) => teamId !== null);
      for (const teamId of knockoutTeamIds) {
        const teamMatches = unfinishedMatches.filter(
          ({ homeTeamId, awayTeamId }) => homeTeamId === teamId || awayTeamId === teamId,
        );
        expect(teamMatches).toHaveLength(1);
      }
    });
  });
});

describe('replayMatch', () => {
  it.each([
    [-1, { status: 'SCHEDULED', homeTeamId: null, lineups: null }],
    [0, { status: 'LIVE', matchPeriod: 'FIRST_HALF', minute: 1 }],
    [46, { minute: 45, addedMinute: 2, score: { halfTime: null } }],
    [47, { status: 'HALFTIME', score: { halfTime: { home: 0, away: 1 } } }],
    [62, { matchPeriod: 'SECOND_HALF', minute: 46 }],
    [109, { matchPeriod: 'EXTRA_TIME_BREAK', score: { regulation: { home: 1, away: 1 } } }],
    [114, { matchPeriod: 'EXTRA_TIME', minute: 91, score: { extraTime: null } }],
    [150, { matchPeriod: 'SHOOTOUT', score: { penalties: { home: 0, away: 1 } } }],
    [160, { status: 'FINISHED', score: { penalties: { home: 3, away: 4 } } }],
  ])('reports M074 as it stood %i minutes after kickoff', (elapsedMinutes, expectedFields) => {
    expect(replayMatchAfter('M074', elapsedMinutes)).toMatchObject(expectedFields);
  });

  it('extends a half to its last event in added time', () => {
    expect(replayMatchAfter('M049', 47)).toMatchObject({
      minute: 45,
      addedMinute: 3,
      score: { current: { home: 0, away: 2 } },
    });
  });
});

describe('shifted replay', () => {
  it('has the two live matches of its start time at the current time', () => {
    const now = Date.parse('2027-03-01T09:15:42.123Z');
    const { shiftMs } = createReplayState(Date.parse('2026-06-24T22:36Z'), now);

    const { tournament } = deriveTournament(buildReplayDocument(now, shiftMs), {}, now);

    const kickoffUtc = Date.parse('2027-03-01T08:39Z');
    expect(tournament.matches.filter(isMatchInPlay)).toMatchObject([
      { homeTeamId: 'SCO', awayTeamId: 'BRA', minute: 37, kickoffUtc },
      { homeTeamId: 'MAR', awayTeamId: 'HAI', minute: 37, kickoffUtc },
    ]);
  });
});
