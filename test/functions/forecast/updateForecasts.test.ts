import { getFirestore } from 'firebase-admin/firestore';

import scheduleSnapshot from '../../../data/snapshots/schedule.json';
import { updateForecasts } from '../../../functions/src/forecast/updateForecasts';
import { buildMatch } from '../../support/builders';
import { buildFinishedMatch } from '../../support/reportDocuments';
import { readFields } from '../../support/seed';

async function readUpdateTime(path) {
  return (await getFirestore().doc(path).get()).updateTime;
}

it('stores a forecast for each match whose teams are known', async () => {
  await updateForecasts(scheduleSnapshot.matches);

  expect((await getFirestore().collection('forecasts').get()).size).toBe(72);
});

it("updates a forecast after a team's result", async () => {
  const nextMatch = buildMatch({ id: 'M002', awayTeamId: 'KOR' });
  await updateForecasts([nextMatch]);
  const initialForecast = await readFields('forecasts/M002');

  await updateForecasts([buildFinishedMatch({ home: 6, away: 0 }), nextMatch]);

  const { homeWinProbability } = await readFields('forecasts/M002');
  expect(homeWinProbability).toBeGreaterThan(initialForecast.homeWinProbability);
});

it("leaves a forecast unchanged after other teams' result", async () => {
  const otherMatch = buildMatch({ id: 'M002', homeTeamId: 'KOR', awayTeamId: 'CZE' });
  await updateForecasts([otherMatch]);
  const initialUpdateTime = await readUpdateTime('forecasts/M002');

  await updateForecasts([buildFinishedMatch(), otherMatch]);

  expect(await readUpdateTime('forecasts/M002')).toEqual(initialUpdateTime);
});

it.each([
  ['is cancelled', { status: 'CANCELLED' }],
  ['has an undecided team again', { awayTeamId: null }],
])('deletes the forecast of a match that %s', async (_description, overrides) => {
  await updateForecasts([buildMatch()]);

  await updateForecasts([buildMatch(overrides)]);

  expect(await readFields('forecasts/M001')).toBeUndefined();
});
