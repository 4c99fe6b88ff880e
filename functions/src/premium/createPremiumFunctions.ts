import type { SecretParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { purchaseSchema } from '../../../domain/premium/purchase';
import { createAuthenticatedCallable } from '../common/callable';
import type { FunctionGroup } from '../common/functionGroup';
import { recheckReceipts } from './recheckReceipts';
import { type VerificationServices, verifyReceipt } from './verifyReceipt';

export interface PremiumServices extends VerificationServices {
  premiumSecrets: SecretParam[];
}

export function createPremiumFunctions(services: PremiumServices): FunctionGroup {
  const { receiptVerifier, premiumSecrets: secrets } = services;
  return {
    verifyReceipt: createAuthenticatedCallable(
      purchaseSchema,
      (purchase, userId) => verifyReceipt(services, purchase, userId),
      { secrets },
    ),
    recheckReceipts: onSchedule({ schedule: '*/5 * * * *', timeoutSeconds: 280, secrets }, () =>
      recheckReceipts(receiptVerifier),
    ),
  };
}
