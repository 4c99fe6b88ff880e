import type { Purchase } from '../../domain/premium/purchase';

export interface Plan {
  /** The store's product id. */
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store in the buyer's currency. */
  price: string;
}

export interface BillingStatus {
  isStoreAvailable: boolean;
  /** The subscription of the device's store account. Only the server decides whether it counts. */
  activePurchase: Purchase | null;
}

/** The app store's billing. A failure is a DomainError: STORE_UNAVAILABLE or PURCHASE_FAILED. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels. */
  purchase(planId: string): Promise<Purchase | null>;
  /** Resolves to null when the store account has no subscription. */
  restore(): Promise<Purchase | null>;
}
