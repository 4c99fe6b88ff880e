import finalSnapshot from '../../../data/snapshots/final.json';
import { rankPlayers } from '../../../domain/standings/playerLeaders';

function buildPlayer(name, totals) {
  return { name, goals: 0, assists: 0, minutes: 0, yellow: 0, red: 0, ...totals };
}

function formatLeaders(leaders) {
  return leaders.map(({ rank, player }) => `${rank} ${player.name}`);
}

describe('rankPlayers', () => {
  it.each([
    ['goals', { name: 'Kylian Mbappé', goals: 10, assists: 4 }],
    ['assists', { name: 'Michael Olise', goals: 0, assists: 7 }],
  ])('gives the official leader in %s', (statistic, expectedPlayer) => {
    expect(rankPlayers(finalSnapshot.players, statistic)[0].player).toMatchObject(expectedPlayer);
  });

  it.each([
    ['goals', 'more assists', { goals: 2, minutes: 90 }, { goals: 2, assists: 1, minutes: 180 }],
    ['goals', 'fewer minutes', { goals: 2, minutes: 180 }, { goals: 2, minutes: 90 }],
    ['assists', 'more goals', { assists: 2 }, { assists: 2, goals: 1 }],
    ['cards', 'more red cards', { yellow: 2 }, { yellow: 1, red: 1 }],
  ])('breaks a tie in %s by %s', (statistic, _tieBreak, ...[lowerTotals, higherTotals]) => {
    const players = [buildPlayer('A', lowerTotals), buildPlayer('B', higherTotals)];

    expect(formatLeaders(rankPlayers(players, statistic))).toEqual(['1 B', '2 A']);
  });

  it('gives equal players the same rank', () => {
    const players = [
      buildPlayer('C', { minutes: 45 }),
      buildPlayer('B', { minutes: 90 }),
      buildPlayer('A', { minutes: 90 }),
    ];

    expect(formatLeaders(rankPlayers(players, 'minutes'))).toEqual(['1 A', '1 B', '3 C']);
  });

  it('omits a player whose total is zero', () => {
    expect(rankPlayers([buildPlayer('A', { minutes: 90 })], 'goals')).toEqual([]);
  });
});
