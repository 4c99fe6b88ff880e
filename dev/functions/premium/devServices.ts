import type { PremiumServices } from '../../../functions/src/premium/createPremiumFunctions';

export function createDevPremiumServices(): Omit<PremiumServices, 'taskQueue'> {
  return {};
}
