import type { AccountServices } from '../../../functions/src/accounts/createAccountFunctions';

export function createDevAccountServices(): Omit<AccountServices, 'taskQueue'> {
  return {};
}
