import finalSnapshot from '../../../data/snapshots/final.json';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { getTournamentFinish } from '../../../domain/bracket/tournamentFinish';
import { compareByKickoff } from '../../../domain/tournament/match';

function getFinish({ matches }, teamId) {
  return getTournamentFinish([...matches].sort(compareByKickoff), teamId);
}

describe('getTournamentFinish', () => {
  it.each([
    ['ESP', 'CHAMPION'],
    ['ARG', 'RUNNER_UP'],
    ['ENG', 'THIRD_PLACE'],
    ['FRA', 'FOURTH_PLACE'],
    ['BRA', 'R16'],
    ['GER', 'R32'],
    ['IRN', 'GROUP'],
  ])('gives %s the finish %s', (teamId, expectedFinish) => {
    expect(getFinish(finalSnapshot, teamId)).toBe(expectedFinish);
  });

  it.each([
    ['has a match in play', 'BRA'],
    ['may qualify as a third-placed team', 'BIH'],
  ])('returns null for a team that %s', (_description, teamId) => {
    expect(getFinish(buildTournamentAt('2026-06-24T22:36:00Z'), teamId)).toBeNull();
  });
});
