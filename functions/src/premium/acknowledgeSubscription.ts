import * as logger from 'firebase-functions/logger';

import type { StoreSubscription } from './ReceiptVerifier';

/** A failure is only logged: the daily recheck retries within the three days that Google allows. */
export async function acknowledgeSubscription({ acknowledge }: StoreSubscription): Promise<void> {
  try {
    await acknowledge?.();
  } catch (error) {
    logger.error('Failed to acknowledge a subscription', error);
  }
}
