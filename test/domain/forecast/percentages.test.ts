import { roundToPercentages } from '../../../domain/forecast/forecast';

it('rounds to a sum of 100 when each probability alone rounds down', () => {
  const probabilities = {
    homeWinProbability: 0.334,
    drawProbability: 0.274,
    awayWinProbability: 0.392,
  };

  expect(roundToPercentages(probabilities)).toEqual({ home: 33, draw: 28, away: 39 });
});
