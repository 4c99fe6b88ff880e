import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/buttons';
import { openDeepLink } from '../support/device';
import { renderAppWithMatches } from '../support/poolScreens';
import { getFinalMatch } from '../support/realMatches';
import { seedUser } from '../support/seed';

const SUBSCRIBE_LABEL = 'Subscribe for $2.99 a month';
const AD_LABEL = /^Ad: Go Premium/;

describe('acceptance: Premium gating', () => {
  beforeEach(async () => {
    const match = { ...getFinalMatch('M001'), isBackfilled: true };
    await renderAppWithMatches({ matches: [match], user: await seedUser() });
    await screen.findByLabelText(AD_LABEL);
    openDeepLink('noventa://match/M001');
  });

  it('opens Premium when a free user taps Summary', async () => {
    await pressButton('Summary');

    expect(await screen.findByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
  });

  it('shows the summary after a purchase', async () => {
    await pressButton('Summary');

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('button', { name: 'Report this text' })).toBeOnTheScreen();
  });

  it('removes the ads after a purchase', async () => {
    await pressButton('Summary');

    await pressButton(SUBSCRIBE_LABEL);

    await screen.findByRole('button', { name: 'Report this text' });
    expect(screen.queryByLabelText(AD_LABEL, { includeHiddenElements: true })).toBeNull();
  });
});
