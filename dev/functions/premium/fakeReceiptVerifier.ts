import { DomainError } from '../../../domain/errors';
import { DAY_MS } from '../../../domain/time';
import type { ReceiptVerifier } from '../../../functions/src/premium/ReceiptVerifier';
import { FAKE_PLANS } from '../../fakePlans';

const PERIOD_DURATIONS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

/** Accepts FakeBilling's receipts, `fake.<planId>.<purchasedAt>`, for one period of their plan. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async fetchSubscription({ receipt }) {
    const [, planId, purchasedAt] = /^fake\.(\w+)\.(\d{1,13})$/.exec(receipt) ?? [];
    const plan = FAKE_PLANS.find(({ id }) => id === planId);
    if (!plan) throw new DomainError('RECEIPT_INVALID', `FakeBilling did not issue ${receipt}`);
    return {
      originalReceipt: receipt,
      replacedReceipt: null,
      activeUntil: Number(purchasedAt) + PERIOD_DURATIONS_MS[plan.period],
      isSandbox: true,
      acknowledge: null,
    };
  },
};
