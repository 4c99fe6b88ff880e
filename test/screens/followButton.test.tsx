import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { setFakePushPermission } from '../../dev/app/FakePushGateway';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { readFields, seedDocument, seedUser } from '../support/seed';

const BRAZIL_FOLLOW_PATH = 'follows/user-1_BRA';
const BRAZIL_FOLLOW = {
  userId: 'user-1',
  targetType: 'TEAM',
  targetId: 'BRA',
  teamId: 'BRA',
  notify: true,
};

function waitForFields(path, expectedFields) {
  return waitFor(async () => expect(await readFields(path)).toEqual(expectedFields));
}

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
  await seedDocument(BRAZIL_FOLLOW_PATH, BRAZIL_FOLLOW);
  await renderApp({ path: 'team/BRA', user: await seedUser() });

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
