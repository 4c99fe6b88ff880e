import { sum } from 'es-toolkit';

import scheduleSnapshot from '../../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { simulateTitleProbabilities } from '../../../domain/forecast/simulateTitleProbabilities';
import { buildMatch } from '../../support/builders';

const SIMULATION_COUNT = 50;

function simulateTitles({ teams, matches }) {
  return simulateTitleProbabilities(teams, matches, SIMULATION_COUNT);
}

it('lists all 48 teams before the first match', () => {
  expect(Object.keys(simulateTitles(scheduleSnapshot))).toHaveLength(48);
});

it('reaches a champion in every simulation from the first match', () => {
  expect(sum(Object.values(simulateTitles(scheduleSnapshot)))).toBeCloseTo(1, 10);
});

it('returns equal probabilities for equal inputs', () => {
  expect(simulateTitles(scheduleSnapshot)).toEqual(simulateTitles(scheduleSnapshot));
});

it.each([
  ['the semi-finalists', '2026-07-13T12:00Z', ['ARG', 'ENG', 'ESP', 'FRA']],
  ['the finalists before the third-place match', '2026-07-17T12:00Z', ['ARG', 'ESP']],
])('lists only %s', (_description, isoInstant, expectedTeamIds) => {
  const probabilities = simulateTitles(buildTournamentAt(isoInstant));

  expect(Object.keys(probabilities).sort()).toEqual(expectedTeamIds);
});

it('lists only the champion after the final', () => {
  expect(simulateTitles(buildTournamentAt('2026-07-20T12:00Z'))).toEqual({ ESP: 1 });
});

it('continues a match in play from its score', () => {
  const final = buildMatch({
    stage: 'FINAL',
    status: 'LIVE',
    minute: 89,
    homeGoals: 0,
    awayGoals: 4,
  });

  expect(simulateTitles({ teams: [], matches: [final] })).toEqual({ MEX: 0, RSA: 1 });
});

it('lists no team for an empty tournament', () => {
  expect(simulateTitles({ teams: [], matches: [] })).toEqual({});
});
