import { doc } from 'firebase/firestore';

import { forecastSchema, type Forecast } from '../../domain/forecast/forecast';
import type { FirebaseClient } from './client';
import { subscribeToDocument, type Observer, type Unsubscribe } from './subscriptions';

export function subscribeToForecast(
  { firestore }: FirebaseClient,
  matchId: string,
  observer: Observer<Forecast | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'forecasts', matchId), forecastSchema, observer);
}
