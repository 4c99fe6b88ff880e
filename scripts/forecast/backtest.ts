import { mean } from 'es-toolkit';

import { computeGoalRates, type TeamRating } from '../../domain/forecast/goalsModel';
import {
  computeOutcomeProbabilities,
  computeScoreDistribution,
} from '../../domain/forecast/scoreDistribution';
import { DAY_MS } from '../../domain/time';
import type { HistoricalResult } from './historicalResults';
import { computeRankedProbabilityScore } from './rankedProbabilityScore';
import type { RatingSystem } from './ratingSystems';

const YEAR_MS = 365.25 * DAY_MS;

/** From `startsAt` up to, and excluding, `endsAt`. */
export interface Period {
  startsAt: number;
  endsAt: number;
}

interface Backtest {
  matchCount: number;
  meanRps: number;
  /** The team's rating after the last result, with its variance grown until `instant`. */
  getRating(teamName: string, instant: number): TeamRating;
}

/**
 * Rates every result before the end of `period`, oldest first. Each match within `period` is
 * forecast and scored before its result is applied.
 */
export function runBacktest(
  results: readonly HistoricalResult[],
  system: RatingSystem,
  period: Period,
): Backtest {
  const latestRatings = new Map<string, { rating: TeamRating; ratedAt: number }>();
  const rpsValues: number[] = [];

  function getRating(teamName: string, instant: number): TeamRating {
    const latest = latestRatings.get(teamName);
    if (!latest) return { attack: 0, defence: 0, variance: system.initialVariance };
    const addedVariance = (system.variancePerYear * (instant - latest.ratedAt)) / YEAR_MS;
    return { ...latest.rating, variance: latest.rating.variance + addedVariance };
  }

  for (const { playedAt, homeTeamName, awayTeamName, hostSide, score } of results) {
    if (playedAt >= period.endsAt) break;
    const fixture = {
      home: getRating(homeTeamName, playedAt),
      away: getRating(awayTeamName, playedAt),
      hostSide,
    };
    if (playedAt >= period.startsAt) {
      const distribution = computeScoreDistribution(computeGoalRates(fixture, system));
      const probabilities = computeOutcomeProbabilities(distribution);
      rpsValues.push(computeRankedProbabilityScore(probabilities, score));
    }
    const { home, away } = system.updateRatings(fixture, score);
    latestRatings.set(homeTeamName, { rating: home, ratedAt: playedAt });
    latestRatings.set(awayTeamName, { rating: away, ratedAt: playedAt });
  }

  return { matchCount: rpsValues.length, meanRps: mean(rpsValues), getRating };
}
