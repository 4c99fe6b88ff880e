import type { PremiumServices } from './createPremiumFunctions';

export function createPremiumServices(): Omit<PremiumServices, 'taskQueue'> {
  return {};
}
