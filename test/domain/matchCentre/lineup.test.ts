import { arrangeLineupRows, shortenPlayerName } from '../../../domain/matchCentre/lineup';

function buildStarters(countsByPosition) {
  return Object.entries(countsByPosition).flatMap(([position, count]) =>
    Array(count).fill({ position }),
  );
}

it.each([
  [{ FW: 3, MF: 3, DF: 4, GK: 1 }, [1, 4, 3, 3]],
  [{ GK: 1, DF: 5, MF: 5 }, [1, 5, 5]],
  [{ GK: 1, DF: 3, MF: 6, FW: 1 }, [1, 3, 3, 3, 1]],
])('arranges %j in rows of %j', (countsByPosition, expectedLengths) => {
  const rows = arrangeLineupRows(buildStarters(countsByPosition));

  expect(rows.map(({ length }) => length)).toEqual(expectedLengths);
});

it.each([
  ['Lionel Messi', 'Messi'],
  ['Rodrigo De Paul', 'De Paul'],
  ['Rodri', 'Rodri'],
  ['Vinícius Júnior', 'Vinícius'],
])('shortens %s to %s', (name, expected) => {
  expect(shortenPlayerName(name)).toBe(expected);
});
