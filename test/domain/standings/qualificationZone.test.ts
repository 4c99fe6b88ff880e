import finalSnapshot from '../../../data/snapshots/final.json';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { computeQualificationZones } from '../../../domain/standings/qualificationZone';

function getZone({ teams, matches, standings }, teamId) {
  return computeQualificationZones(teams, matches, standings).get(teamId);
}

describe('computeQualificationZones', () => {
  it('keeps third place in a complete group CONDITIONAL while other groups play', () => {
    expect(getZone(buildTournamentAt('2026-06-24T22:36:00Z'), 'BIH')).toBe('CONDITIONAL');
  });

  it.each([
    ['a runner-up', 'CAN', 'QUALIFYING'],
    ['the eighth-best third-placed team', 'SEN', 'QUALIFYING'],
    ['the ninth-best third-placed team', 'IRN', undefined],
    ['a fourth-placed team', 'QAT', undefined],
  ])('gives %s (%s) the zone %s after the group stage', (_description, teamId, expectedZone) => {
    expect(getZone(finalSnapshot, teamId)).toBe(expectedZone);
  });
});
