import {
  computeFinalPoints,
  computeTotals,
  hasResultChanged,
  scorePrediction,
} from '../../../domain/pools/scoring';
import { buildMatch } from '../../support/builders';

const liveMatch = buildMatch({ status: 'LIVE', startedAt: 1000 });
const cancelledMatch = buildMatch({ status: 'CANCELLED' });
const finishedMatch = { ...liveMatch, status: 'FINISHED', regulationScore: { home: 2, away: 1 } };
const extraTimeMatch = { ...liveMatch, regulationScore: { home: 1, away: 1 } };

function parseScore(text) {
  const [home, away] = text.split('–').map(Number);
  return { home, away };
}

describe('scorePrediction', () => {
  it.each([
    ['2–1', '2–1', 3],
    ['0–0', '0–0', 3],
    ['1–0', '2–1', 1],
    ['1–1', '2–2', 1],
    ['0–3', '1–2', 1],
    ['1–2', '2–1', 0],
    ['2–2', '2–1', 0],
    ['2–1', '1–1', 0],
  ])('scores the prediction %s against the result %s as %i', (prediction, result, expected) => {
    expect(scorePrediction(parseScore(prediction), parseScore(result))).toBe(expected);
  });
});

describe('computeFinalPoints', () => {
  it.each([
    ['FINISHED', finishedMatch, 3],
    ['CANCELLED', cancelledMatch, 0],
    ['LIVE', liveMatch, null],
    ['in extra time', extraTimeMatch, null],
  ])('scores 2–1 for a match that is %s', (_description, match, expectedPoints) => {
    expect(computeFinalPoints({ home: 2, away: 1, updatedAt: 999 }, match)).toBe(expectedPoints);
  });

  it('returns 0 when updatedAt is after startedAt', () => {
    expect(computeFinalPoints({ home: 2, away: 1, updatedAt: 1001 }, finishedMatch)).toBe(0);
  });
});

describe('computeTotals', () => {
  it('counts each match as at most one kind of hit', () => {
    const totals = computeTotals({ M001: 3, M002: 1, M003: 0, M004: 3 });

    expect(totals).toEqual({ points: 7, exactHits: 2, outcomeHits: 1 });
  });
});

describe('hasResultChanged', () => {
  it.each([
    ['full time', liveMatch, finishedMatch],
    ['a match created as FINISHED', null, finishedMatch],
    ['a correction', finishedMatch, { ...finishedMatch, regulationScore: { home: 2, away: 2 } }],
    ['a corrected startedAt', finishedMatch, { ...finishedMatch, startedAt: 500 }],
    ['a cancellation', buildMatch(), cancelledMatch],
    ['a retracted cancellation', cancelledMatch, buildMatch()],
    ['a retracted full time', finishedMatch, liveMatch],
  ])('is true for %s', (_description, before, after) => {
    expect(hasResultChanged(before, after)).toBe(true);
  });

  it.each([
    ['a match created as SCHEDULED', null, buildMatch()],
    ['a goal during play', liveMatch, { ...liveMatch, homeGoals: 1 }],
    ['the start of extra time', liveMatch, extraTimeMatch],
    ['an unrelated field of a FINISHED match', finishedMatch, { ...finishedMatch, city: 'Dallas' }],
    ['a deleted match', finishedMatch, null],
  ])('is false for %s', (_description, before, after) => {
    expect(hasResultChanged(before, after)).toBe(false);
  });
});
