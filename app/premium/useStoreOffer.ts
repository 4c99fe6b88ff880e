import { useCallback } from 'react';

import { DomainError } from '../../domain/errors';
import type { Purchase } from '../../domain/premium/purchase';
import { useServices } from '../../hooks/useServices';
import { type Subscribe, type Subscription, useSubscription } from '../../hooks/useSubscription';
import type { Billing, Plan } from '../../lib/services/Billing';

interface StoreOffer {
  plans: Plan[];
  activePurchase: Purchase | null;
}

async function loadStoreOffer(billing: Billing): Promise<StoreOffer> {
  const { isStoreAvailable, activePurchase } = await billing.getStatus();
  const plans = isStoreAvailable ? await billing.getPlans() : [];
  if (plans.length === 0) throw new DomainError('STORE_UNAVAILABLE', 'The store returned no plans');
  return { plans, activePurchase };
}

/** Asks the store again whenever the app returns to the foreground or comes back online. */
export function useStoreOffer(): Subscription<StoreOffer> {
  const { billing } = useServices();
  const subscribe = useCallback<Subscribe<StoreOffer>>(
    ({ onData, onError }) => {
      loadStoreOffer(billing).then((offer) => onData(offer, { hasPendingWrites: false }), onError);
      return undefined;
    },
    [billing],
  );
  return useSubscription(subscribe);
}
