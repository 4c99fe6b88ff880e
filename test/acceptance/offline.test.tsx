import { screen } from '@testing-library/react-native';

import { seedFollow } from '../support/notificationFixtures';
import { renderApp, restartApp } from '../support/renderApp';
import { seedFeedStatus, seedMatch, seedUser } from '../support/seed';

const OFFLINE_BANNER_PATTERN = /^Offline, updated (\d+ \w+ )?\d\d:\d\d$/;

async function loadDataThenRestartOffline(path) {
  const user = await seedUser();
  await seedMatch();
  await seedFeedStatus();
  await seedFollow(user.id);
  const services = await renderApp({ user });
  await screen.findByText('Next for your teams');
  await services.networkMonitor.setIsOnline(false);
  await restartApp(services, path);
}

describe('acceptance: offline', () => {
  it.each(['matches', 'favourites'])('shows the cached fixture on %s', async (path) => {
    await loadDataThenRestartOffline(path);

    expect(await screen.findByLabelText(/Mexico v South Africa/)).toBeOnTheScreen();
  });

  it.each(['matches', 'favourites'])('shows the offline banner on %s', async (path) => {
    await loadDataThenRestartOffline(path);

    expect(await screen.findByText(OFFLINE_BANNER_PATTERN)).toBeOnTheScreen();
  });

  it('disables the Assistant input', async () => {
    await loadDataThenRestartOffline('assistant');

    expect(await screen.findByText('Assistant needs a connection')).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('Ask about football')).toBeDisabled();
  });
});
