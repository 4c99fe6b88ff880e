import finalSnapshot from '../../../data/snapshots/final.json';
import { computeStandings } from '../../../domain/standings/computeStandings';
import { rankThirdPlacedTeams } from '../../../domain/standings/thirdPlacedTeams';

const { teams, matches } = finalSnapshot;

describe('rankThirdPlacedTeams', () => {
  it('gives the official order', () => {
    const rows = rankThirdPlacedTeams(teams, computeStandings(teams, matches));

    expect(rows.map((row) => row.teamId).join(' ')).toBe(
      'COD SWE GHA ECU BIH ALG PAR SEN IRN KOR SCO URU',
    );
  });

  it('ranks GHA above ECU on conduct score alone', () => {
    const rows = rankThirdPlacedTeams(teams, computeStandings(teams, matches));

    expect(rows.slice(2, 4)).toMatchObject([
      { teamId: 'GHA', points: 4, gf: 2, ga: 2, conductScore: -3 },
      { teamId: 'ECU', points: 4, gf: 2, ga: 2, conductScore: -5 },
    ]);
  });
});
