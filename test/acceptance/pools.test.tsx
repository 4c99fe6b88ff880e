import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { selectTestLogin } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { advanceDeviceClock } from '../support/device';
import {
  buildPoolIds,
  buildUserIds,
  seedMembers,
  seedPool,
  seedPrediction,
} from '../support/poolDocuments';
import { renderAppWithMatches, seedSundayLeague, submitInviteCode } from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { renderApp, restartApp } from '../support/renderApp';
import { listDocumentIds, readFields, seedMatch, seedUser } from '../support/seed';
import { waitForDeliveries } from '../support/waitForDeliveries';

const NEW_MEMBER_ROW = '2nd, Alex · You, 0 pts, 0 exact, 0 outcome';

describe('acceptance: scoring', () => {
  // Full time also starts a scan for followers.
  afterEach(() => waitForDeliveries(1));

  it('moves a member to the top when their 2–1 is the result', async () => {
    const { member } = await seedSundayLeague();
    await seedPrediction({ home: 2, away: 1 });
    await renderAppWithMatches({ path: 'pool/pool-1', user: member });
    await screen.findByRole('button', { name: NEW_MEMBER_ROW });

    await seedMatch(buildResult(2, 1));

    // A provisional row ends with the prediction, so this label shows the server's totals.
    const name = '1st, Alex · You, 3 pts, 1 exact, 0 outcome, up 1';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(await readFields('predictions/pool-1_M001_user-1')).toMatchObject({ points: 3 });
  });
});

describe('acceptance: prediction lock', () => {
  async function openPredictAfterKickoff() {
    const { member } = await seedSundayLeague();
    await seedPrediction({ home: 2, away: 1 });
    const matches = [{ kickoffUtc: Date.now() - MINUTE_MS }];
    await renderAppWithMatches({ path: 'predict', user: member, matches });
    await screen.findByLabelText('Mexico: 2');
  }

  it('disables the steppers a minute after kickoff', async () => {
    await openPredictAfterKickoff();

    expect(screen.getAllByRole('button', { name: /a goal for/, disabled: true })).toHaveLength(4);
  });

  it('rejects on the server an edit from a device whose clock is slow', async () => {
    await openPredictAfterKickoff();
    advanceDeviceClock(-HOUR_MS);

    await pressButton('Add a goal for Mexico');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(await readFields('predictions/pool-1_M001_user-1')).toMatchObject({ home: 2, away: 1 });
  });
});

describe('acceptance: joining a pool', () => {
  beforeEach(() => seedPool({ inviteCode: 'K7PX2M', memberIds: ['user-2'] }));

  it.each([
    'k7px2m',
    ' k7p-x2m ',
    'Join my pool “Sunday League” on Noventa with the code K7PX2M:\nhttps://noventa.example/join/K7PX2M',
  ])('adds the user with 0 points for %j', async (text) => {
    await renderApp({ path: 'pools', user: await seedUser() });
    await pressButton('Join with code');

    await submitInviteCode(text);

    expect(await screen.findByRole('button', { name: NEW_MEMBER_ROW })).toBeOnTheScreen();
  });

  it('shows "Code not found" for an unknown code', async () => {
    await renderApp({ path: 'join', user: await seedUser() });

    await submitInviteCode('ZZZZZZ');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('explains the limit to a user in 20 pools', async () => {
    await renderApp({ path: 'join', user: await seedUser({ poolIds: buildPoolIds(20) }) });

    await submitInviteCode('K7PX2M');

    expect(await screen.findByText(/already in 20 pools/)).toBeOnTheScreen();
  });

  it('resumes a guest’s invite at the sign-in after a restart', async () => {
    const services = await renderApp({ path: 'join/K7PX2M' });
    await screen.findByRole('button', { name: 'Sign in to join' });
    await restartApp(services, 'pools');

    await pressButton('Sign in');
    await selectTestLogin();
    await pressButton('Join pool');

    expect(await screen.findByRole('button', { name: /^2nd, .+ · You, 0 pts/ })).toBeOnTheScreen();
  });
});

describe('acceptance: full pool', () => {
  it('shows "Pool is full" to a 51st user', async () => {
    await seedPool({ inviteCode: 'K7PX2M', memberIds: buildUserIds(50) });
    await renderApp({ path: 'join', user: await seedUser({ id: 'user-51' }) });

    await submitInviteCode('K7PX2M');

    expect(await screen.findByText('Pool is full')).toBeOnTheScreen();
  });
});

describe('acceptance: managing a pool', () => {
  async function openSettingsAs(role) {
    const users = await seedSundayLeague();
    await renderApp({ path: 'pool/pool-1/settings', user: users[role] });
  }

  it('shows the invite code of a new pool', async () => {
    await renderApp({ path: 'create-pool', user: await seedUser() });
    fireEvent.changeText(screen.getByLabelText('Pool name'), 'The Office');

    await pressButton('Create pool');

    expect(await screen.findByLabelText(/^Copy invite code [A-Z2-9]{6}$/)).toBeOnTheScreen();
  });

  it('replaces the invite code', async () => {
    await openSettingsAs('owner');

    await pressButton('Get a new code');
    await pressButton('Replace code');

    expect(await screen.findByLabelText(/^Copy invite code (?!K7PX2M)/)).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    await openSettingsAs('owner');

    await pressButton('Remove Alex');
    await pressButton('Remove member');

    expect(await screen.findByRole('heading', { name: '1 member' })).toBeOnTheScreen();
  });

  it('deletes the pool', async () => {
    await openSettingsAs('owner');

    await pressButton('Delete pool');
    await pressButton('Delete for everyone');

    await screen.findByText('Play against your friends');
    expect(await listDocumentIds('pools')).toEqual([]);
  });

  it('removes a pool that the user left from their list', async () => {
    await openSettingsAs('member');

    await pressButton('Leave pool');
    await pressButton('Leave');

    expect(await screen.findByText('Play against your friends')).toBeOnTheScreen();
  });

  it('reports a member’s name', async () => {
    const { member } = await seedSundayLeague();
    await renderApp({ path: 'pool/pool-1/member/user-2', user: member });

    await pressButton('Report this name');
    await pressButton('Send report');

    await waitFor(async () => expect(await listDocumentIds('abuseReports')).toHaveLength(1));
  });
});

describe('acceptance: global leaderboard', () => {
  it('pins the rank of a fan outside the top 100', async () => {
    await seedMembers('global', buildUserIds(102));

    await renderApp({ path: 'leaderboard', user: await seedUser({ id: 'user-102' }) });

    expect(await screen.findByRole('button', { name: /^102nd, Alex · You/ })).toBeOnTheScreen();
  });
});
