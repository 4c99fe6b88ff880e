import { createI18n } from '../../../lib/i18n/createI18n';
import { formatScorerLines } from '../../../lib/i18n/goalLabels';
import { formatLongStatus, formatSlotLabel } from '../../../lib/i18n/matchLabels';
import { buildMatch } from '../../support/builders';
import { getFinalMatch } from '../../support/realMatches';

const { t } = createI18n('en');

it.each([
  ['M001', 'Full time'],
  ['M082', 'After extra time'],
  ['M074', '3–4 on penalties'],
])('describes the result of %s as %j', (matchId, expected) => {
  expect(formatLongStatus(getFinalMatch(matchId), t)).toBe(expected);
});

it('shows added time in the status of a live match', () => {
  expect(formatLongStatus(buildMatch({ status: 'LIVE', minute: 90, addedMinute: 3 }), t)).toBe(
    "90+3'",
  );
});

it.each([
  ['1A', 'Winner Group\u00a0A'],
  ['2B', 'Runner-up Group\u00a0B'],
  ['3ABCDF', '3rd of A/B/C/D/F'],
  ['W74', 'Winner Match\u00a074'],
  ['L101', 'Loser Match\u00a0101'],
])('describes the slot %s as %j', (slot, expected) => {
  expect(formatSlotLabel(slot, t)).toBe(expected);
});

it('lists an own goal under the team that it counts for', () => {
  expect(formatScorerLines(getFinalMatch('M050').goals, 'HAI', t)).toEqual([
    "Bounou 10' (OG)",
    "Isidor 43'",
  ]);
});
