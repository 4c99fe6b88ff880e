import type { AccountServices } from './createAccountFunctions';

export function createAccountServices(): Omit<AccountServices, 'taskQueue'> {
  return {};
}
