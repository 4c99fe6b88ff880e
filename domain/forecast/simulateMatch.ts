import { getRunningScore, getTeamId, type Match, type Score, type Side } from '../tournament/match';
import type { GoalRates } from './goalsModel';
import { type RandomGenerator, samplePoisson } from './random';

const HALF_TIME_MINUTE = 45;
const FULL_TIME_MINUTE = 90;
const EXTRA_TIME_END_MINUTE = 120;

function getLeadingSide({ home, away }: Score): Side | null {
  if (home === away) return null;
  return home > away ? 'home' : 'away';
}

/**
 * Samples the rest of `match` from its running score and minute, and returns it FINISHED. A level
 * knockout match goes to extra time, then to a shoot-out with equal chances.
 */
export function simulateMatch(
  match: Match,
  goalRates: GoalRates,
  generateRandom: RandomGenerator,
): Match {
  const score = getRunningScore(match) ?? { home: 0, away: 0 };
  let minute = match.status === 'HALFTIME' ? HALF_TIME_MINUTE : (match.minute ?? 0);

  function simulateUntil(endMinute: number): void {
    const matchFraction = Math.max(endMinute - minute, 0) / FULL_TIME_MINUTE;
    score.home += samplePoisson(goalRates.home * matchFraction, generateRandom);
    score.away += samplePoisson(goalRates.away * matchFraction, generateRandom);
    minute = Math.max(minute, endMinute);
  }

  simulateUntil(FULL_TIME_MINUTE);
  const isKnockout = match.stage !== 'GROUP';
  if (isKnockout && (match.hasExtraTime || score.home === score.away)) {
    simulateUntil(EXTRA_TIME_END_MINUTE);
  }
  let winningSide = getLeadingSide(score);
  if (isKnockout) winningSide ??= generateRandom() < 0.5 ? 'home' : 'away';

  return {
    ...match,
    status: 'FINISHED',
    homeGoals: score.home,
    awayGoals: score.away,
    winnerTeamId: winningSide && getTeamId(match, winningSide),
  };
}
