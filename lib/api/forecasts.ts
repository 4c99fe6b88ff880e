import { doc } from 'firebase/firestore';

import { type Forecast, forecastSchema } from '../../domain/forecast/forecast';
import type { FirebaseClient } from './client';
import { type Observer, subscribeToDocumentByQuery, type Unsubscribe } from './subscriptions';

export function subscribeToForecast(
  { firestore }: FirebaseClient,
  matchId: string,
  observer: Observer<Forecast | null>,
): Unsubscribe {
  return subscribeToDocumentByQuery(doc(firestore, 'forecasts', matchId), forecastSchema, observer);
}
