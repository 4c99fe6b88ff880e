import { useCallback } from 'react';

import type { Forecast } from '../../domain/forecast/forecast';
import { useServices } from '../../hooks/useServices';
import { type Subscribe, type Subscription, useSubscription } from '../../hooks/useSubscription';
import { subscribeToForecast } from '../../lib/api/forecasts';

/** Requires Premium. `data` is null while the match has no forecast. */
export function useForecast(matchId: string): Subscription<Forecast | null> {
  const { firebase } = useServices();
  return useSubscription(
    useCallback<Subscribe<Forecast | null>>(
      (observer) => subscribeToForecast(firebase, matchId, observer),
      [firebase, matchId],
    ),
  );
}
