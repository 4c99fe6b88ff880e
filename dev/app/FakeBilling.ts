import AsyncStorage from '@react-native-async-storage/async-storage';

import { DomainError } from '../../domain/errors';
import type { Purchase } from '../../domain/premium/purchase';
import type { Billing, BillingStatus, Plan } from '../../lib/services/Billing';
import { FAKE_PLANS } from '../fakePlans';

const SCENARIO_KEY = 'dev.billingScenario';

type BillingScenario = 'unavailable' | 'stalled' | 'cancelled' | 'failed';

export function setFakeBillingScenario(scenario: BillingScenario): Promise<void> {
  return AsyncStorage.setItem(SCENARIO_KEY, scenario);
}

async function isScenario(scenario: BillingScenario): Promise<boolean> {
  return (await AsyncStorage.getItem(SCENARIO_KEY)) === scenario;
}

/** A store with two plans. A purchase succeeds unless `dev.billingScenario` is set in storage. */
export class FakeBilling implements Billing {
  private activePurchase: Purchase | null = null;

  async getStatus(): Promise<BillingStatus> {
    const isStoreAvailable = !(await isScenario('unavailable'));
    return { isStoreAvailable, activePurchase: this.activePurchase };
  }

  async getPlans(): Promise<Plan[]> {
    return (await isScenario('stalled')) ? new Promise(() => {}) : FAKE_PLANS;
  }

  async purchase(planId: string): Promise<Purchase | null> {
    if (await isScenario('cancelled')) return null;
    if (await isScenario('failed')) {
      throw new DomainError('PURCHASE_FAILED', `${SCENARIO_KEY} is failed`);
    }
    this.activePurchase = { store: 'appStore', receipt: `fake.${planId}.${Date.now()}` };
    return this.activePurchase;
  }

  async restore(): Promise<Purchase | null> {
    return this.activePurchase;
  }
}
