import { DAY_MS } from '../../domain/time';
import { createPremiumFunctions } from '../../functions/src/premium/createPremiumFunctions';
import { invokeCallable } from './invokeCallable';
import { readFields } from './seed';

export const ACTIVE_UNTIL = Date.now() + 30 * DAY_MS;

export function buildStoreSubscription(overrides = {}) {
  return {
    originalReceipt: 'original-1',
    replacedReceipt: null,
    activeUntil: ACTIVE_UNTIL,
    isSandbox: false,
    acknowledge: null,
    ...overrides,
  };
}

/** The real Premium functions. The store reports an active subscription until a test changes it. */
export function createPremiumBackend() {
  const fetchSubscription = jest.fn(async () => buildStoreSubscription());
  const functions = createPremiumFunctions({
    receiptVerifier: { fetchSubscription },
    isSandboxAccount: (userId) => userId === 'tester',
    premiumSecrets: [],
  });

  function verifyPurchase(userId, purchase = { store: 'playStore', receipt: 'receipt-1' }) {
    return invokeCallable(functions.verifyReceipt, purchase, { userId });
  }

  return { functions, fetchSubscription, verifyPurchase };
}

export async function readPremiumFields(userId) {
  const { isPremium, premiumUntil } = await readFields(`users/${userId}`);
  return { isPremium, premiumUntil: premiumUntil?.toMillis() ?? null };
}
