import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { setFakePushPermission } from '../../dev/app/FakePushGateway';
import { renderApp, restartApp } from '../support/renderApp';
import { readFields, seedDocument, seedUser } from '../support/seed';

const BRAZIL_FOLLOW_PATH = 'follows/user-1_BRA';
const BRAZIL_FOLLOW = {
  userId: 'user-1',
  targetType: 'TEAM',
  targetId: 'BRA',
  teamId: 'BRA',
  notify: true,
};

async function seedFollower(followOverrides = {}) {
  const follow = { ...BRAZIL_FOLLOW, ...followOverrides };
  await seedDocument(`follows/user-1_${follow.targetId}`, follow);
  return seedUser();
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function waitForFields(path, expectedFields) {
  return waitFor(async () => expect(await readFields(path)).toEqual(expectedFields));
}

describe('follow button', () => {
  it('stores a team follow with notifications on', async () => {
    await renderApp({ path: 'team/BRA', user: await seedUser() });

    await pressButton('Follow');

    await waitForFields(BRAZIL_FOLLOW_PATH, BRAZIL_FOLLOW);
  });

  it('stores a player follow with the id of the player’s team', async () => {
    await seedDocument('players/FRA-10', { teamId: 'FRA' });
    await renderApp({ path: 'player/FRA-10', user: await seedUser() });

    await pressButton('Follow');

    await waitForFields('follows/user-1_FRA-10', {
      userId: 'user-1',
      targetType: 'PLAYER',
      targetId: 'FRA-10',
      teamId: 'FRA',
      notify: true,
    });
  });

  it('deletes an existing follow', async () => {
    await renderApp({ path: 'team/BRA', user: await seedFollower() });

    await pressButton('Following');

    await waitForFields(BRAZIL_FOLLOW_PATH, undefined);
  });

  it('requests the notification permission after a follow', async () => {
    const { pushGateway } = await renderApp({ path: 'team/BRA', user: await seedUser() });

    await pressButton('Follow');

    await waitFor(async () => expect(await pushGateway.getPermission()).toBe('granted'));
  });

  it('stores a follow when the notification permission is denied', async () => {
    await setFakePushPermission('denied');
    await renderApp({ path: 'team/BRA', user: await seedUser() });

    await pressButton('Follow');

    await waitForFields(BRAZIL_FOLLOW_PATH, BRAZIL_FOLLOW);
  });

  it('resumes a guest’s follow after the sign-in that it prompted', async () => {
    await seedUser();
    const { firebase } = await renderApp({ path: 'team/BRA' });
    await pressButton('Follow');
    await screen.findByRole('heading', { name: 'Sign in to follow' });

    await signInWithCustomToken(firebase.auth, JSON.stringify({ uid: 'user-1' }));

    await waitForFields(BRAZIL_FOLLOW_PATH, BRAZIL_FOLLOW);
  });

  it('rolls back with a message when the server refuses the write', async () => {
    // The rules refuse a follow of a player who has no document.
    await renderApp({ path: 'player/FRA-10', user: await seedUser() });

    await pressButton('Follow');

    expect(await screen.findByText('You don’t have access to this.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  it('refuses a follow with a message while offline', async () => {
    await renderApp({ path: 'team/BRA', user: await seedUser(), isOnline: false });

    await pressButton('Follow');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});

describe('Favourites', () => {
  it('asks a guest to sign in', async () => {
    await renderApp({ path: 'favourites' });

    expect(screen.getByText(/^Sign in to follow teams and players/)).toBeOnTheScreen();
  });

  it('opens Search from the empty state', async () => {
    await renderApp({ path: 'favourites', user: await seedUser() });

    await pressButton('Find teams and players');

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

    await waitForFields(BRAZIL_FOLLOW_PATH, { ...BRAZIL_FOLLOW, notify: false });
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
});
