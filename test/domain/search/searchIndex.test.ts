import finalSnapshot from '../../../data/snapshots/final.json';
import { buildSearchIndex, querySearchIndex } from '../../../domain/search/searchIndex';

const index = buildSearchIndex(finalSnapshot.teams, finalSnapshot.players);

describe('querySearchIndex', () => {
  it.each([
    ['GERMANY', 'GER'],
    ['alemanha', 'GER'],
    ['alemania', 'GER'],
    ['holland', 'NED'],
    ['paises bajos', 'NED'],
    ['cote d’ivoire', 'CIV'],
    ['EEUU', 'USA'],
    ['turkiye', 'TUR'],
    ['  bra ', 'BRA'],
    ['ksa', 'KSA'],
  ])('ranks the team first for %j', (query, expectedTeamId) => {
    expect(querySearchIndex(index, query).teams[0].id).toBe(expectedTeamId);
  });

  it.each([
    ['mbappe', 'Kylian Mbappé'],
    ['MBAPPÉ', 'Kylian Mbappé'],
    ['odegaard', 'Martin Ødegaard'],
    ['messi lio', 'Lionel Messi'],
    ['vandijk', 'Virgil van Dijk'],
    ['kane inglaterra', 'Harry Kane'],
  ])('ranks the player first for %j', (query, expectedName) => {
    expect(querySearchIndex(index, query).players[0].name).toBe(expectedName);
  });

  it('ranks a whole word above a prefix', () => {
    expect(querySearchIndex(index, 'rodri').players[0].name).toBe('Rodri');
  });

  it('finds a squad by the name of its team', () => {
    expect(querySearchIndex(index, 'alemanha').players).toHaveLength(26);
  });

  it('orders the players of a club by goals', () => {
    const { players } = querySearchIndex(index, 'real madrid');

    expect(players.slice(0, 2)).toMatchObject([
      { name: 'Kylian Mbappé' },
      { name: 'Jude Bellingham' },
    ]);
  });

  it.each(['', '   ', '.*', '(', '⚽', 'atlantis'])('finds nothing for %j', (query) => {
    expect(querySearchIndex(index, query)).toEqual({ teams: [], players: [] });
  });
});
