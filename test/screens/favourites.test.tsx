import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { seedFollow } from '../support/notificationFixtures';
import { renderApp, restartApp } from '../support/renderApp';
import { readFields, seedUser } from '../support/seed';

async function seedFollower(target = { targetId: 'BRA', teamId: 'BRA' }) {
  const user = await seedUser();
  await seedFollow(user.id, target);
  return user;
}

it('asks a guest to sign in', async () => {
  await renderApp({ path: 'favourites' });

  expect(screen.getByText(/^Sign in to follow teams and players/)).toBeOnTheScreen();
});

it('opens Search from the empty state', async () => {
  await renderApp({ path: 'favourites', user: await seedUser() });

  fireEvent.press(await screen.findByRole('button', { name: 'Find teams and players' }));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

it('shows the next match of a followed player', async () => {
  const user = await seedFollower({ targetType: 'PLAYER', targetId: 'FRA-10', teamId: 'FRA' });

  await renderApp({ path: 'favourites', user, snapshot: scheduleSnapshot });

  expect(await screen.findByRole('button', { name: /^France v Senegal/ })).toBeOnTheScreen();
});

it('says where a team without a next match was eliminated', async () => {
  await renderApp({ path: 'favourites', user: await seedFollower() });

  expect(await screen.findByText('Out in the round of 16')).toBeOnTheScreen();
});

it('stores the notification switch of a follow', async () => {
  await renderApp({ path: 'favourites', user: await seedFollower() });

  fireEvent.press(await screen.findByRole('switch', { name: 'Notifications for Brazil' }));

  await waitFor(async () => {
    expect(await readFields('follows/user-1_BRA')).toMatchObject({ notify: false });
  });
});

it('shows the stored follows after a restart without a connection', async () => {
  const services = await renderApp({ path: 'favourites', user: await seedFollower() });
  await screen.findByRole('switch');
  await services.networkMonitor.setIsOnline(false);

  await restartApp(services, 'favourites');

  expect(screen.getByRole('switch', { name: 'Notifications for Brazil' })).toBeChecked();
});

it('shows an error instead of an empty list when offline before the first load', async () => {
  await renderApp({ path: 'favourites', user: await seedFollower(), isOnline: false });

  expect(await screen.findByRole('heading', { name: 'That didn’t load' })).toBeOnTheScreen();
});
