import { computeRecheckTime } from '../../../domain/premium/recheckSchedule';

const NOW = Date.parse('2026-07-01T12:00Z');

it.each([
  ['2026-07-31T12:00Z', '2026-07-02T12:00Z'],
  ['2026-07-01T14:00Z', '2026-07-01T13:00Z'],
  ['2026-07-01T12:00Z', '2026-07-01T12:05Z'],
  ['2026-07-01T06:00Z', '2026-07-01T15:00Z'],
])('rechecks a subscription that ends at %s at %s', (isoEntitledUntil, expectedIsoTime) => {
  expect(computeRecheckTime(Date.parse(isoEntitledUntil), NOW)).toBe(Date.parse(expectedIsoTime));
});

it('stops rechecking a subscription that ended over 60 days ago', () => {
  expect(computeRecheckTime(Date.parse('2026-05-01T12:00Z'), NOW)).toBeNull();
});
