import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeAdSource } from '../../dev/app/FakeAdSource';
import { setFakeBillingScenario } from '../../dev/app/FakeBilling';
import { DomainError } from '../../domain/errors';
import { MINUTE_MS } from '../../domain/time';
import { unavailableBilling } from '../../lib/services/unavailableBilling';
import { pressButton } from '../support/buttons';
import { advanceDeviceClock } from '../support/device';
import { renderApp, restartApp } from '../support/renderApp';
import { seedUser } from '../support/seed';
import { stubCallables } from '../support/stubCallables';
import { createTestClient } from '../support/testClient';

const SUBSCRIBE_LABEL = 'Subscribe for $2.99 a month';
const AD_LABEL = /^Ad: Go Premium/;
const ACTIVE_FIELDS = { isPremium: true, premiumUntil: Date.parse('2099-07-19T12:00Z') };
const EXPIRED_AT = Date.parse('2026-01-19T12:00Z');

let verifyReceipt, fetchSpy;

beforeEach(() => {
  verifyReceipt = jest.fn(async () => {
    const { premiumUntil } = await seedUser(ACTIVE_FIELDS);
    return { premiumUntil };
  });
  fetchSpy = stubCallables({ verifyReceipt });
});

afterEach(() => fetchSpy.mockRestore());

async function renderPremium(userFields, options) {
  return renderApp({ path: 'premium', user: await seedUser(userFields), ...options });
}

describe('status', () => {
  it('asks a guest to sign in', async () => {
    await renderApp({ path: 'premium' });

    expect(await screen.findByRole('button', { name: 'Sign in to subscribe' })).toBeOnTheScreen();
  });

  it.each([
    ['Your plan runs until 19 July 2099.', ACTIVE_FIELDS],
    ['Your plan ended on 19 January 2026.', { premiumUntil: EXPIRED_AT }],
  ])('shows "%s"', async (expectedText, userFields) => {
    await renderPremium(userFields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['The store is not available right now.', { services: { billing: unavailableBilling } }],
    ['No connection. Check your internet and try again.', { isOnline: false }],
  ])('replaces the plans with "%s"', async (expectedText, options) => {
    await renderPremium({}, options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('verifies the receipt of the selected plan', async () => {
    await renderPremium();
    fireEvent.press(await screen.findByRole('radio', { name: /^Yearly/ }));

    await pressButton('Subscribe for $11.99 a year');

    await screen.findByText('Welcome to Premium');
    expect(verifyReceipt.mock.calls[0][0].receipt).toContain('premium_yearly');
  });

  it('returns to the previous screen', async () => {
    await renderPremium({}, { path: 'settings' });
    await pressButton('Premium, Free plan');

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('button', { name: 'Premium, Active' })).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Purchase cancelled. You were not charged.'],
    ['failed', 'The purchase didn’t go through. Please try again.'],
  ])('explains a %s purchase', async (scenario, expectedText) => {
    await setFakeBillingScenario(scenario);
    await renderPremium();

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a purchase whose verification failed', () => {
  let services;

  beforeEach(async () => {
    verifyReceipt.mockRejectedValueOnce(new DomainError('STORE_UNAVAILABLE', 'Status 503'));
    services = await renderPremium();
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('The store is not available right now.');
  });

  it('is activated with the same receipt', async () => {
    await pressButton('Activate Premium');

    await screen.findByText('Welcome to Premium');
    const [[firstPurchase], [secondPurchase]] = verifyReceipt.mock.calls;
    expect(secondPurchase).toEqual(firstPurchase);
  });

  it('is offered for activation after a restart', async () => {
    await restartApp(services, 'premium');

    expect(await screen.findByRole('button', { name: 'Activate Premium' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  async function restorePurchase(purchase) {
    const { billing } = await renderPremium();
    jest.spyOn(billing, 'restore').mockResolvedValue(purchase);
    await pressButton('Restore purchases');
  }

  it('activates the subscription of the store account', async () => {
    await restorePurchase({ store: 'appStore', receipt: '1' });

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  it('reports that the store has no subscription', async () => {
    await restorePurchase(null);

    expect(await screen.findByText('The store found no active subscription.')).toBeOnTheScreen();
  });

  it('keeps the plans when the subscription belongs to another account', async () => {
    verifyReceipt.mockRejectedValue(new DomainError('RECEIPT_IN_USE', 'Bound to user-2'));

    await restorePurchase({ store: 'appStore', receipt: '1' });

    await screen.findByText('This subscription belongs to another Noventa account.');
    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });
});

describe('AdSlot', () => {
  let adSource;

  beforeEach(() => {
    adSource = new FakeAdSource();
    jest.spyOn(adSource, 'loadAd');
  });

  it('opens Premium', async () => {
    await renderApp();

    await pressButton(AD_LABEL);

    expect(await screen.findByRole('heading', { name: 'See the game deeper' })).toBeOnTheScreen();
  });

  it('collapses when the ad fails to load', async () => {
    await AsyncStorage.setItem('dev.adScenario', 'failed');

    await renderApp({ services: { adSource } });

    await waitFor(() => expect(adSource.loadAd).toHaveBeenCalled());
    await act(() => Promise.allSettled(adSource.loadAd.mock.results.map(({ value }) => value)));
    expect(screen.queryByLabelText(AD_LABEL)).not.toBeOnTheScreen();
  });

  it('loads no ad for a Premium user whose profile is not cached', async () => {
    await seedUser(ACTIVE_FIELDS);
    const firebase = await createTestClient('user-1');

    await renderApp({ path: 'premium', services: { firebase, adSource } });

    await screen.findByText('You’re Premium');
    expect(adSource.loadAd).not.toHaveBeenCalled();
  });

  it('loads no ad when the cached profile predates a renewal', async () => {
    const user = { ...(await seedUser(ACTIVE_FIELDS)), premiumUntil: EXPIRED_AT };

    await renderApp({ path: 'premium', user, services: { adSource } });

    await screen.findByText('You’re Premium');
    expect(adSource.loadAd).not.toHaveBeenCalled();
  });

  it('returns without a restart when Premium expires', async () => {
    const user = await seedUser({ isPremium: true, premiumUntil: Date.now() + 5 * MINUTE_MS });
    await renderApp({ user });

    advanceDeviceClock(5 * MINUTE_MS);

    expect(await screen.findByLabelText(AD_LABEL)).toBeOnTheScreen();
  });
});
