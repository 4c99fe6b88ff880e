import type { PremiumServices } from '../../../functions/src/premium/createPremiumFunctions';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

export function createDevPremiumServices(): PremiumServices {
  return { receiptVerifier: fakeReceiptVerifier, isSandboxAccount: () => true, premiumSecrets: [] };
}
