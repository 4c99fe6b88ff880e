import { buildTimeline } from '../../../domain/matchCentre/timeline';
import { getMatchDocuments } from '../../support/realMatches';

function buildMatchTimeline(matchId, isoInstant) {
  const { match, events } = getMatchDocuments(matchId, isoInstant);
  return buildTimeline(match, events);
}

function listPeriodEnds(timeline) {
  return timeline.filter(({ kind }) => kind === 'PERIOD_END').map(({ id, score }) => [id, score]);
}

it('lists the period scores of a match with extra time, newest first', () => {
  expect(listPeriodEnds(buildMatchTimeline('M104'))).toEqual([
    ['EXTRA_TIME', { home: 1, away: 0 }],
    ['REGULATION_TIME', { home: 0, away: 0 }],
    ['HALF_TIME', { home: 0, away: 0 }],
  ]);
});

it('lists no period score during the first half', () => {
  expect(listPeriodEnds(buildMatchTimeline('M050', '2026-06-24T22:36Z'))).toEqual([]);
});

it('credits an own goal to the opposing team', () => {
  const ownGoal = buildMatchTimeline('M050').find(({ event }) => event?.type === 'OWN_GOAL');

  expect(ownGoal.score).toEqual({ home: 0, away: 1 });
});

it('orders an interval substitution after half-time', () => {
  const oldestItems = buildMatchTimeline('M074').slice(-3);

  expect(oldestItems.map(({ id, event }) => event?.type ?? id)).toEqual([
    'SUB',
    'HALF_TIME',
    'GOAL',
  ]);
});
