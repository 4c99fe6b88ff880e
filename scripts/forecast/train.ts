import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, round } from 'es-toolkit';

import schedule from '../../data/2026/schedule.json';
import teams from '../../data/2026/teams.json';
import { indexById } from '../../domain/collections';
import { type Period, runBacktest } from './backtest';
import { type HistoricalResult, parseHistoricalResults } from './historicalResults';
import { minimizeLoss } from './minimizeLoss';
import { createKalmanSystem, createPlainPoissonSystem, type RatingSystem } from './ratingSystems';

const MODEL_PATH = path.join(__dirname, '../../data/forecast/model.json');

const TOURNAMENT_STARTS_AT = Math.min(...schedule.map(({ kickoffUtc }) => Date.parse(kickoffUtc)));
const EARLIER_PERIOD = { startsAt: Date.parse('2006-01-01'), endsAt: Date.parse('2018-01-01') };
const VALIDATION_PERIOD = { startsAt: Date.parse('2018-01-01'), endsAt: Date.parse('2026-06-01') };

const INITIAL_PARAMETERS = {
  model: {
    homeAdvantage: 0.2,
    ratingCorrelation: 0.5,
    initialVariance: 0.5,
    variancePerYear: 0.005,
  },
  baseline: { homeAdvantage: 0.2, learningRate: 0.03 },
};
type FittedParameters = typeof INITIAL_PARAMETERS;

function fitParameters(results: HistoricalResult[], period: Period): FittedParameters {
  return {
    model: minimizeLoss(
      INITIAL_PARAMETERS.model,
      (parameters) => runBacktest(results, createKalmanSystem(parameters), period).meanRps,
    ),
    baseline: minimizeLoss(
      INITIAL_PARAMETERS.baseline,
      (parameters) => runBacktest(results, createPlainPoissonSystem(parameters), period).meanRps,
    ),
  };
}

function printValidationScores(results: HistoricalResult[], parameters: FittedParameters): void {
  const systems = {
    Model: createKalmanSystem(parameters.model),
    'Plain Poisson rating': createPlainPoissonSystem(parameters.baseline),
  };
  for (const [name, system] of Object.entries(systems)) {
    const { meanRps, matchCount } = runBacktest(results, system, VALIDATION_PERIOD);
    console.log(`  ${name}: ${meanRps.toFixed(4)} (${matchCount} matches)`);
  }
}

/** Returns each team's rating at the first kickoff, by team id. */
function computeInitialRatings(results: HistoricalResult[], system: RatingSystem): object {
  const period = { ...VALIDATION_PERIOD, endsAt: TOURNAMENT_STARTS_AT };
  const { getRating } = runBacktest(results, system, period);
  const csvTeamNames = new Set(results.flatMap((row) => [row.homeTeamName, row.awayTeamName]));

  return mapValues(indexById(teams), (team) => {
    const teamName = [team.name.en, ...team.aliases].find((name) => csvTeamNames.has(name));
    if (!teamName) throw new Error(`Team ${team.id} (${team.name.en}) has no result in the CSV`);
    return mapValues(getRating(teamName, TOURNAMENT_STARTS_AT), (value) => round(value, 5));
  });
}

function trainModel(csvPath: string): void {
  const tournamentStartDate = new Date(TOURNAMENT_STARTS_AT).toISOString().slice(0, 10);
  const results = parseHistoricalResults(readFileSync(csvPath, 'utf8'), tournamentStartDate);

  console.log('RPS from 2018 to May 2026, with parameters fitted on that period:');
  const parameters = fitParameters(results, VALIDATION_PERIOD);
  printValidationScores(results, parameters);

  const model = {
    parameters: parameters.model,
    countryCodes: mapValues(indexById(teams), (team) => team.flagCode),
    ratings: computeInitialRatings(results, createKalmanSystem(parameters.model)),
  };
  writeFileSync(MODEL_PATH, `${JSON.stringify(model, null, 2)}\n`);

  console.log('The same, with parameters fitted on 2006 to 2017:');
  printValidationScores(results, fitParameters(results, EARLIER_PERIOD));
  console.log(`Wrote ${path.relative(process.cwd(), MODEL_PATH)}`);
}

const csvPath = process.argv[2];
if (csvPath) {
  trainModel(csvPath);
} else {
  console.error('Usage: npm run train:forecast -- <results.csv>');
  process.exitCode = 1;
}
