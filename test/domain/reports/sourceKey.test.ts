import { getSourceKey } from '../../../domain/reports/aiReport';
import { getFinalMatch } from '../../support/realMatches';

const MATCH = getFinalMatch('M074');

it.each([
  ['SUMMARY', 'the score', { homeGoals: 2 }],
  ['SUMMARY', 'the 90-minute score', { regulationScore: { home: 0, away: 0 } }],
  ['SUMMARY', 'the shoot-out', { shootoutScore: { home: 4, away: 3 } }],
  ['SUMMARY', 'a scorer', { goals: [MATCH.goals[0], { ...MATCH.goals[1], playerId: 'GER-01' }] }],
  ['PREMATCH', 'a team', { awayTeamId: 'MEX' }],
])('changes for %s with a correction of %s', (kind, _description, correction) => {
  expect(getSourceKey({ ...MATCH, ...correction }, kind)).not.toBe(getSourceKey(MATCH, kind));
});

it.each([
  ['PREMATCH', 'GER,PAR'],
  ['SUMMARY', 'GER,PAR,1–1,1–1,3–4,PAR-19,GER-07'],
])('keeps the %s format that installed apps compute', (kind, expectedKey) => {
  expect(getSourceKey(MATCH, kind)).toBe(expectedKey);
});
