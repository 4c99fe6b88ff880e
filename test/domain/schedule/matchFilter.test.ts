import finalSnapshot from '../../../data/snapshots/final.json';
import { EMPTY_MATCH_FILTER, filterMatches } from '../../../domain/schedule/matchFilter';

it.each([
  [{}, 104],
  [{ stage: 'R16' }, 8],
  [{ group: 'C' }, 6],
  [{ isFollowedOnly: true }, 5],
  [{ stage: 'GROUP', group: 'C', isFollowedOnly: true }, 3],
  [{ stage: 'FINAL', group: 'C' }, 0],
])('applies %j for a follower of Brazil', (filter, expectedCount) => {
  const matches = filterMatches(finalSnapshot.matches, { ...EMPTY_MATCH_FILTER, ...filter }, [
    'BRA',
  ]);

  expect(matches).toHaveLength(expectedCount);
});
