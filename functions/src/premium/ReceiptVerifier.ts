import type { Purchase } from '../../../domain/premium/purchase';

export interface StoreSubscription {
  /** The receipt that identifies the subscription across its renewals. */
  originalReceipt: string;
  /** The `originalReceipt` of the subscription that this one replaced in a change of plan. */
  replacedReceipt: string | null;
  /** The end of the paid or grace period. Null when the subscription gives no access. */
  activeUntil: number | null;
  isSandbox: boolean;
  /** Tells the store that Premium was delivered. Null when the store expects no confirmation. */
  acknowledge: (() => Promise<void>) | null;
}

export interface ReceiptVerifier {
  /** Asks the store for the current state. Rejects with RECEIPT_INVALID or STORE_UNAVAILABLE. */
  fetchSubscription(purchase: Purchase): Promise<StoreSubscription>;
}
