import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Share } from 'react-native';

import { MINUTE_MS } from '../../domain/time';
import { deleteDocument, seedMembers, seedPool, seedPredictions } from '../support/poolDocuments';
import {
  pressButton,
  renderAppWithMatches,
  seedSundayLeague,
  setMembershipPoints,
  submitInviteCode,
  waitForTournamentSync,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { readFields, seedMatch, seedUser } from '../support/seed';
import { stubCallables } from '../support/stubCallables';

jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/leaderboard.png' }));

let owner;
let member;
let getGlobalRank;
let fetchSpy;

beforeEach(async () => {
  getGlobalRank = jest.fn(() => ({ rank: 212, memberCount: 1284 }));
  fetchSpy = stubCallables({ getGlobalRank });
  ({ owner, member } = await seedSundayLeague());
  await seedPredictions([
    { userId: 'user-1', home: 2, away: 1 },
    { userId: 'user-2', home: 1, away: 1 },
  ]);
});

afterEach(() => fetchSpy.mockRestore());

function buildLiveScore(homeGoals, awayGoals) {
  const startedAt = Date.now() - 30 * MINUTE_MS;
  return { status: 'LIVE', kickoffUtc: startedAt, startedAt, minute: 30, homeGoals, awayGoals };
}

function openAsMember(path, match = {}) {
  return renderAppWithMatches({ path, user: member, matches: [match] });
}

async function expectButton(name) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

describe('Pools', () => {
  it('shows the rank in each pool', async () => {
    await openAsMember('pools');

    await expectButton('Sunday League, 2nd, 2 members, 0 pts');
  });

  it('counts the next matches that have no prediction', async () => {
    await renderAppWithMatches({ path: 'pools', user: member, matches: [{}, { id: 'M002' }] });

    expect(await screen.findByText('1 match to predict')).toBeOnTheScreen();
  });

  it('loads a sixth pool on request', async () => {
    const poolIds = ['pool-2', 'pool-3', 'pool-4', 'pool-5', 'pool-6'];
    for (const id of poolIds) await seedPool({ id, memberIds: ['user-1'] });
    const user = await seedUser({ poolIds: ['global', ...poolIds, 'pool-1'] });
    await renderAppWithMatches({ path: 'pools', user });

    await pressButton('Show all 6 pools');

    await expectButton('Sunday League, 2nd, 2 members, 0 pts');
  });

  it('explains the tie-breaks to a guest', async () => {
    await renderAppWithMatches({ path: 'pools' });

    await pressButton('How scoring works');

    expect(screen.getByText(/More exact scores wins/)).toBeOnTheScreen();
  });

  it('disables joining while offline', async () => {
    await renderAppWithMatches({ path: 'pools', user: member, isOnline: false });

    expect(await screen.findByText('Pools need a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join with code' })).toBeDisabled();
  });
});

describe('forms', () => {
  it('rejects a pool name of 2 characters after trimming', async () => {
    await openAsMember('create-pool');
    fireEvent.changeText(screen.getByLabelText('Pool name'), ' FC ');

    await pressButton('Create pool');

    expect(await screen.findByText('Use 3 to 40 characters.')).toBeOnTheScreen();
  });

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

describe('Pool Detail', () => {
  it('reorders the provisional ranking on a goal', async () => {
    await openAsMember('pool/pool-1', buildLiveScore(1, 1));
    await expectButton(/^1st, Marta, 3 pts/);
    await waitForTournamentSync();

    await seedMatch(buildLiveScore(2, 1));

    await expectButton('1st, Alex · You, 3 pts, 1 exact, 0 outcome, up 1, Said 2–1');
  });

  it('leaves live points out of the confirmed ranking', async () => {
    await openAsMember('pool/pool-1', buildLiveScore(2, 1));

    fireEvent.press(await screen.findByRole('tab', { name: 'Confirmed' }));

    await expectButton('2nd, Alex · You, 0 pts, 0 exact, 0 outcome');
  });

  it('opens a member’s points match by match', async () => {
    await openAsMember('pool/pool-1', buildResult(0, 0));

    await pressButton(/^1st, Marta/);

    await expectButton(/^Mexico 0, South Africa 0.*Said 1–1, 1 pt$/);
  });

  it('names the winner after the final', async () => {
    await setMembershipPoints('pool-1_user-2', { M001: 3 });

    await openAsMember('pool/pool-1', { ...buildResult(1, 1), stage: 'FINAL', group: null });

    expect(await screen.findByRole('summary')).toHaveTextContent(/POOL WINNER.*Marta/);
  });

  it('closes for a member who is removed', async () => {
    await openAsMember('pool/pool-1');
    await expectButton(/^1st, Marta/);

    await deleteDocument('memberships/pool-1_user-1');

    expect(await screen.findByText('Pool not available')).toBeOnTheScreen();
  });

  it.each(['other-pool', 'global', 'a%2Fb'])(
    'is not available for a link to %s',
    async (poolId) => {
      await openAsMember(`pool/${poolId}`);

      expect(await screen.findByText('Pool not available')).toBeOnTheScreen();
    },
  );
});

describe('the exact hit celebration', () => {
  beforeEach(async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    notificationAsync.mockClear();
    await setMembershipPoints('pool-1_user-1', { M001: 3 });
    await openAsMember('pool/pool-1');
    await expectButton(/Alex · You, 3 pts/);
  });

  it('does not play on first load', () => {
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('plays for a new exact hit', async () => {
    await setMembershipPoints('pool-1_user-1', { M001: 3, M002: 3 });

    await waitFor(() => expect(notificationAsync).toHaveBeenCalledTimes(1));
  });
});

describe('sharing', () => {
  beforeEach(() => openAsMember('pool/pool-1'));

  it('copies the invite code on a press', async () => {
    await pressButton('Copy invite code K7PX2M');

    await screen.findByText('Code copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7PX2M');
  });

  it('shares the code with an HTTPS link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await pressButton('Share invite');

    expect(shareSpy).toHaveBeenCalledWith({
      message:
        'Join my pool “Sunday League” on Noventa with the code K7PX2M:\nhttps://noventa.example/join/K7PX2M',
    });
  });

  it('shares the leaderboard as a PNG file', async () => {
    await pressButton('Share leaderboard');
    await pressButton('Share image');

    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith('file:///cache/leaderboard.png', {
        mimeType: 'image/png',
        UTI: 'public.png',
      }),
    );
  });
});

describe('Pool Settings', () => {
  it('lets the owner rename the pool', async () => {
    await renderAppWithMatches({ path: 'pool/pool-1/settings', user: owner });
    fireEvent.changeText(await screen.findByLabelText('Pool name'), ' The  Office ');

    await pressButton('Save name');

    await screen.findByText('Pool renamed');
    expect(await readFields('pools/pool-1')).toMatchObject({ name: 'The Office' });
  });

  it('offers a member none of the owner’s actions', async () => {
    await openAsMember('pool/pool-1/settings');

    await expectButton('Leave pool');
    expect(screen.queryByLabelText(/^(Pool name|Get a new code|Remove|Delete pool)/)).toBeNull();
  });
});

describe('Global leaderboard', () => {
  it('has the user’s rank on its card on Pools', async () => {
    await openAsMember('pools');

    await expectButton('Global leaderboard, You are 212th of 1,284');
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

    await expectButton('Mexico 1, South Africa 1, Full time, Group A, 3 pts');
  });
});

describe('Match Detail', () => {
  it('hides friends’ predictions before kickoff', async () => {
    await openAsMember('match/M001?tab=pools');

    await screen.findByLabelText('Mexico: 2');
    expect(screen.queryByText('Marta')).toBeNull();
  });

  it('reveals friends’ predictions when the match starts', async () => {
    await openAsMember('match/M001?tab=pools');

    await seedMatch(buildLiveScore(0, 0));

    await expectButton('Marta, 1–1, 1 pt');
  });
});

describe('Home', () => {
  it('shows what the prediction for a live match is worth', async () => {
    await openAsMember('', buildLiveScore(2, 1));

    await expectButton('You said 2–1, 3 pts if it ends now, Sunday League, 1st');
  });

  it('shows the final rank after the final', async () => {
    await setMembershipPoints('pool-1_user-1', { M001: 3 });
    const final = { ...buildResult(2, 1), stage: 'FINAL', group: null, winnerTeamId: 'MEX' };

    await openAsMember('', final);

    await expectButton('You finished 1st of 2, Sunday League · 3 pts');
  });
});
