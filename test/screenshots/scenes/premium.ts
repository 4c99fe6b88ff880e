import { DAY_MS } from '../../../domain/time';
import {
  abortCallable,
  goOffline,
  pressButton,
  restartWithStorageEntry,
  stallCallable,
} from '../sceneSteps';

const SCENARIO_KEY = 'dev.billingScenario';
const OFFER = { path: 'premium', userId: 'test-free' };

function pressSubscribe(context) {
  return pressButton(context, 'premium.plans.month.subscribe', { price: '$2.99' });
}

export const scenes = [
  {
    name: 'home-ad',
    path: '',
    prepare: ({ page, t }) => page.getByText(t('premium.ad.title')).scrollIntoViewIfNeeded(),
  },
  { ...OFFER, name: 'premium' },
  { name: 'premium-guest', path: 'premium' },
  { name: 'premium-active', path: 'premium', userId: 'test-premium' },
  {
    name: 'premium-expired',
    path: 'premium',
    userId: 'test-premium',
    async prepare({ page, t }) {
      await page.getByText(t('premium.manage.title')).waitFor();
      await page.clock.setFixedTime(Date.now() + 400 * DAY_MS);
      await page.getByText(t('premium.headline.expired')).waitFor();
    },
  },
  {
    ...OFFER,
    name: 'premium-loading',
    prepare: (context) => restartWithStorageEntry(context, SCENARIO_KEY, 'stalled'),
  },
  {
    ...OFFER,
    name: 'premium-store-unavailable',
    prepare: (context) => restartWithStorageEntry(context, SCENARIO_KEY, 'unavailable'),
  },
  { ...OFFER, name: 'premium-offline', prepare: goOffline },
  ...['cancelled', 'failed'].map((scenario) => ({
    ...OFFER,
    name: `premium-${scenario}`,
    async prepare(context) {
      await restartWithStorageEntry(context, SCENARIO_KEY, scenario);
      await pressSubscribe(context);
    },
  })),
  {
    ...OFFER,
    name: 'premium-purchasing',
    async prepare(context) {
      await stallCallable(context, 'verifyReceipt');
      await pressSubscribe(context);
    },
  },
  {
    ...OFFER,
    name: 'premium-unverified',
    async prepare(context) {
      await abortCallable(context, 'verifyReceipt');
      await pressSubscribe(context);
    },
  },
];
