import { readFileSync } from 'node:fs';

import finalSnapshot from '../../../data/snapshots/final.json';
import scheduleSnapshot from '../../../data/snapshots/schedule.json';
import { resolveKnockoutTeams } from '../../../domain/bracket/resolveKnockoutTeams';
import { findThirdPlacedOpponentGroup } from '../../../domain/bracket/thirdPlaceAllocation';
import { indexById } from '../../../domain/collections';

const FINISHED_MATCHES_BY_ID = indexById(finalSnapshot.matches);
const KNOCKOUT_MATCH_IDS = finalSnapshot.matches
  .filter((match) => match.stage !== 'GROUP')
  .map((match) => match.id);

/** Resolves the schedule with the real result of each match whose id precedes `firstOpenId`. */
function resolveMatchesBefore(firstOpenId, overridesById = {}) {
  const matches = scheduleSnapshot.matches.map((match) => ({
    ...(match.id < firstOpenId ? FINISHED_MATCHES_BY_ID[match.id] : match),
    ...overridesById[match.id],
  }));
  return indexById(resolveKnockoutTeams(finalSnapshot.teams, matches));
}

function getPairing({ homeTeamId, awayTeamId }) {
  return [homeTeamId, awayTeamId];
}

describe('resolveKnockoutTeams', () => {
  it.each(KNOCKOUT_MATCH_IDS)('resolves %s to the teams that played it', (matchId) => {
    const matchFile = JSON.parse(readFileSync(`data/2026/matches/${matchId}.json`, 'utf8'));

    expect(getPairing(resolveMatchesBefore(matchId)[matchId])).toEqual(getPairing(matchFile));
  });

  it.each([
    ['M089', ['PAR', 'FRA']],
    ['M090', ['CAN', 'MAR']],
    ['M091', ['BRA', 'NOR']],
    ['M092', [null, null]],
  ])('resolves %s to %j after M073 to M078', (matchId, expectedPairing) => {
    expect(getPairing(resolveMatchesBefore('M079')[matchId])).toEqual(expectedPairing);
  });

  it('resolves no side before the first match', () => {
    const matchesById = resolveMatchesBefore('M001');

    const teamIds = KNOCKOUT_MATCH_IDS.flatMap((matchId) => getPairing(matchesById[matchId]));
    expect(new Set(teamIds)).toEqual(new Set([null]));
  });

  it('leaves a third-placed side null while another group has a match in play', () => {
    const matchesById = resolveMatchesBefore('M073', { M072: { status: 'LIVE' } });

    expect(getPairing(matchesById.M074)).toEqual(['GER', null]);
  });

  it('leaves a group rank null while that group has a POSTPONED match', () => {
    const matchesById = resolveMatchesBefore('M073', { M072: { status: 'POSTPONED' } });

    expect(getPairing(matchesById.M083)).toEqual([null, 'CRO']);
  });

  it('keeps a team that is already set', () => {
    const matchesById = resolveMatchesBefore('M073', { M073: { homeTeamId: 'KOR' } });

    expect(getPairing(matchesById.M073)).toEqual(['KOR', 'CAN']);
  });
});

describe('findThirdPlacedOpponentGroup', () => {
  it.each([
    ['A', 'E'],
    ['B', 'J'],
    ['D', 'B'],
    ['E', 'D'],
    ['G', 'I'],
    ['I', 'F'],
    ['K', 'L'],
    ['L', 'K'],
  ])('pairs 1%s with 3%s when B, D, E, F, I, J, K and L qualify', (winnerGroup, expectedGroup) => {
    expect(findThirdPlacedOpponentGroup([...'KFLEBJDI'], winnerGroup)).toBe(expectedGroup);
  });
});
