import { isEqual } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import type { Forecast } from '../../../domain/forecast/forecast';
import { forecastMatch } from '../../../domain/forecast/forecastMatch';
import type { Match } from '../../../domain/tournament/match';
import { computeSha256 } from '../common/hash';

/** Holds the hash of all stored forecasts, so that a run without a change costs one read. */
const FORECAST_STATE_PATH = 'forecastState/current';

function computeForecasts(matches: readonly Match[]): Map<string, Forecast> {
  const forecasts = new Map<string, Forecast>();
  for (const { id, status } of matches) {
    const forecast = status === 'CANCELLED' ? null : forecastMatch(matches, id);
    if (forecast) forecasts.set(id, forecast);
  }
  return forecasts;
}

/** Makes `forecasts` hold one current document for each match whose teams are known. */
export function updateForecasts(matches: readonly Match[]): Promise<void> {
  const firestore = getFirestore();
  const collection = firestore.collection('forecasts');
  const stateReference = firestore.doc(FORECAST_STATE_PATH);
  const forecasts = computeForecasts(matches);
  const hash = computeSha256(JSON.stringify([...forecasts]));

  return firestore.runTransaction(async (transaction) => {
    const state = await transaction.get(stateReference);
    if (state.get('hash') === hash) return;

    const { docs } = await transaction.get(collection);
    const storedForecasts = new Map(docs.map((document) => [document.id, document.data()]));
    for (const [matchId, forecast] of forecasts) {
      const hasChanged = !isEqual(storedForecasts.get(matchId), forecast);
      if (hasChanged) transaction.set(collection.doc(matchId), forecast);
    }
    for (const matchId of storedForecasts.keys()) {
      if (!forecasts.has(matchId)) transaction.delete(collection.doc(matchId));
    }
    transaction.set(stateReference, { hash });
  });
}
