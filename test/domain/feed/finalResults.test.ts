import finalSnapshot from '../../../data/snapshots/final.json';
import scheduleSnapshot from '../../../data/snapshots/schedule.json';
import { buildSnapshots } from '../../../dev/replay/buildSnapshots';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';

const tournament = buildTournamentAt('2026-07-20T00:00Z');

describe('final results', () => {
  it.each([
    ['Kylian Mbappé', { goals: 10, assists: 4 }],
    ['Lionel Messi', { goals: 8, assists: 4 }],
    ['Michael Olise', { goals: 0, assists: 7 }],
    ['Erling Haaland', { goals: 7, minutes: 465 }],
  ])('derives the official totals of %s', (playerName, expectedTotals) => {
    expect(tournament.players.find(({ name }) => name === playerName)).toMatchObject(
      expectedTotals,
    );
  });

  it.each([
    ['teams', 48],
    ['players', 1248],
    ['matches', 104],
    ['standings', 48],
    ['events', 1593],
    ['matchDetails', 104],
  ])('derives all %s', (collectionName, expectedCount) => {
    expect(tournament[collectionName]).toHaveLength(expectedCount);
  });

  it('keeps the shoot-out of M074 out of its score', () => {
    expect(tournament.matches.find(({ id }) => id === 'M074')).toMatchObject({
      homeGoals: 1,
      awayGoals: 1,
      shootoutScore: { home: 3, away: 4 },
      winnerTeamId: 'PAR',
    });
  });

  it('keeps the extra time of M082 out of its regulation score', () => {
    expect(tournament.matches.find(({ id }) => id === 'M082')).toMatchObject({
      homeGoals: 3,
      awayGoals: 2,
      regulationScore: { home: 2, away: 2 },
      hasExtraTime: true,
    });
  });

  it("averages a team's statistics over its matches", () => {
    expect(tournament.teams.find(({ id }) => id === 'SCO').averageStats.shots).toBe(9.67);
  });

  it('matches the committed output of npm run generate:snapshots', () => {
    expect(buildSnapshots()).toEqual({ schedule: scheduleSnapshot, final: finalSnapshot });
  });
});
