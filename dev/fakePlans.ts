import type { Plan } from '../lib/services/Billing';

export const FAKE_PLANS: Plan[] = [
  { id: 'premium_monthly', period: 'month', price: '$2.99' },
  { id: 'premium_yearly', period: 'year', price: '$11.99' },
];
