import { createI18n } from '../../../lib/i18n/createI18n';
import { createFormatters } from '../../../lib/i18n/formatters';

const instant = Date.parse('2026-06-24T22:00Z');

function getFormatters(language) {
  return createFormatters(language, createI18n(language).t);
}

it.each([
  ['en', 'Wednesday 24 June'],
  ['pt', 'Quarta-feira, 24 de junho'],
  ['es', 'Miércoles 24 de junio'],
])('formats a long date in %s', (language, expected) => {
  expect(getFormatters(language).formatLongDate(instant)).toBe(expected);
});

it.each([
  ['en', 2, '2nd'],
  ['en', 212, '212th'],
  ['en', 1281, '1,281st'],
  ['pt', 2, '2º'],
  ['es', 2, '2.º'],
])('formats the %s ordinal of %d', (language, rank, expected) => {
  expect(getFormatters(language).formatOrdinal(rank)).toBe(expected);
});

it.each([
  [10_000, '1\u00a0min'],
  [7_200_000, '2\u00a0h'],
  [8_160_000, '2\u00a0h\u00a016\u00a0min'],
  [87_000_000, '1\u00a0d'],
  [273_600_000, '3\u00a0d\u00a04\u00a0h'],
])('formats a duration of %d ms', (durationMs, expected) => {
  expect(getFormatters('en').formatDuration(durationMs)).toBe(expected);
});
