import { DomainError } from '../../domain/errors';
import type { Billing } from './Billing';

async function rejectRequest(): Promise<never> {
  throw new DomainError('STORE_UNAVAILABLE', 'This build has no native billing module');
}

/** StoreKit and Play Billing both need native code, and the app includes no billing library. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ isStoreAvailable: false, activePurchase: null }),
  getPlans: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
};
