import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { DomainError } from '../../domain/errors';
import { findButton, pressButton } from '../support/buttons';
import { seedMembers, seedPool, seedPrediction } from '../support/poolDocuments';
import {
  renderAppWithMatches,
  seedSundayLeague,
  setMembershipPoints,
  submitInviteCode,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { seedUser } from '../support/seed';
import { stubCallables } from '../support/stubCallables';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let member;
let createPool;
let getGlobalRank;
let fetchSpy;

beforeEach(async () => {
  createPool = jest.fn();
  getGlobalRank = jest.fn(() => ({ rank: 212, memberCount: 1284 }));
  fetchSpy = stubCallables({ createPool, getGlobalRank });
  ({ member } = await seedSundayLeague());
});

afterEach(() => fetchSpy.mockRestore());

function openAsMember(path, match = {}) {
  return renderAppWithMatches({ path, user: member, matches: [match] });
}

describe('Pools', () => {
  it('shows the rank in each pool', async () => {
    await openAsMember('pools');

    expect(await findButton('Sunday League, 2nd, 2 members, 0 pts')).toBeOnTheScreen();
  });

  it('counts the next matches that have no prediction', async () => {
    await seedPrediction({ matchId: 'M001' });

    await renderAppWithMatches({ path: 'pools', user: member, matches: [{}, { id: 'M002' }] });

    expect(await screen.findByText('1 match to predict')).toBeOnTheScreen();
  });

  it('reports no progress before the predictions have loaded', async () => {
    await renderAppWithMatches({ path: 'pools', user: member, isOnline: false });

    await findButton('Predict');
    expect(screen.queryByLabelText(/of the next 1 predicted/)).toBeNull();
  });

  it('loads a sixth pool on request', async () => {
    const poolIds = ['pool-2', 'pool-3', 'pool-4', 'pool-5', 'pool-6'];
    for (const id of poolIds) await seedPool({ id, memberIds: ['user-1'] });
    const user = await seedUser({ poolIds: ['global', ...poolIds, 'pool-1'] });
    await renderAppWithMatches({ path: 'pools', user });

    await pressButton('Show all 6 pools');

    expect(await findButton('Sunday League, 2nd, 2 members, 0 pts')).toBeOnTheScreen();
  });

  it('explains the tie-breaks to a guest', async () => {
    await renderAppWithMatches({ path: 'pools' });

    await pressButton('How scoring works');

    expect(screen.getByText(/More exact scores wins/)).toBeOnTheScreen();
  });

  it('disables joining while offline', async () => {
    await renderAppWithMatches({ path: 'pools', user: member, isOnline: false });

    await screen.findByText('Pools need a connection');
    expect(screen.getByRole('button', { name: 'Join with code' })).toBeDisabled();
  });
});

describe('Create Pool', () => {
  it('rejects a pool name of 2 characters after trimming', async () => {
    await openAsMember('create-pool');
    fireEvent.changeText(screen.getByLabelText('Pool name'), ' FC ');

    await pressButton('Create pool');

    expect(await screen.findByText('Use 3 to 40 characters.')).toBeOnTheScreen();
  });

  it('keeps the name when the request fails', async () => {
    createPool.mockRejectedValue(new DomainError('POOL_LIMIT_REACHED', 'user-1 is in 20 pools'));
    await openAsMember('create-pool');
    fireEvent.changeText(screen.getByLabelText('Pool name'), 'The Office');

    await pressButton('Create pool');

    await screen.findByText(/already in 20 pools/);
    expect(screen.getByDisplayValue('The Office')).toBeOnTheScreen();
  });

  it('asks before Back discards a typed name', async () => {
    await openAsMember('create-pool');
    fireEvent.changeText(screen.getByLabelText('Pool name'), 'The Office');

    await pressButton('Back');

    expect(await findButton('Discard')).toBeOnTheScreen();
  });
});

describe('Join Pool', () => {
  it('shows "Code not found" for a malformed code', async () => {
    await openAsMember('join');

    await submitInviteCode('K7PX20');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('takes the code from an invite on the clipboard', async () => {
    Clipboard.getStringAsync.mockResolvedValue('Entre: https://noventa.example/join/K7PX2M');
    await openAsMember('join');

    await pressButton('Paste invite');

    expect(await screen.findByDisplayValue('K7PX2M')).toBeOnTheScreen();
  });
});

describe('Global leaderboard', () => {
  it('has the user’s rank on its card on Pools', async () => {
    await openAsMember('pools');

    expect(await findButton('Global leaderboard, You are 212th of 1,284')).toBeOnTheScreen();
  });

  it('reuses the rank that Pools requested', async () => {
    await openAsMember('pools');

    await pressButton(/You are 212th/);

    await screen.findByText(/^The top 100 fans/);
    expect(getGlobalRank).toHaveBeenCalledTimes(1);
  });

  it('shows another fan’s points without their prediction', async () => {
    await seedMembers('global', ['user-2']);
    await setMembershipPoints('global_user-2', { M001: 3 });
    await openAsMember('leaderboard', buildResult(1, 1));

    await pressButton(/^1st/);

    expect(
      await findButton('Mexico 1, South Africa 1, Full time, Group A, 3 pts'),
    ).toBeOnTheScreen();
  });
});
