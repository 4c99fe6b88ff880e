import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Share } from 'react-native';

import { findButton, pressButton } from '../support/buttons';
import { seedPredictions } from '../support/poolDocuments';
import {
  buildLiveScore,
  renderAppWithMatches,
  seedSundayLeague,
  setMembershipPoints,
  waitForTournamentSync,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { deleteDocument, seedMatch } from '../support/seed';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/leaderboard.png' }));

let member;

beforeEach(async () => {
  ({ member } = await seedSundayLeague());
  await seedPredictions([
    { userId: 'user-1', home: 2, away: 1 },
    { userId: 'user-2', home: 1, away: 1 },
  ]);
});

function openAsMember(path, match = {}) {
  return renderAppWithMatches({ path, user: member, matches: [match] });
}

describe('Pool Detail', () => {
  it('reorders the provisional ranking on a goal', async () => {
    await openAsMember('pool/pool-1', buildLiveScore(1, 1));
    await findButton(/^1st, Marta, 3 pts/);
    await waitForTournamentSync();

    await seedMatch(buildLiveScore(2, 1));

    expect(
      await findButton('1st, Alex · You, 3 pts, 1 exact, 0 outcome, up 1, Said 2–1'),
    ).toBeOnTheScreen();
  });

  it('leaves live points out of the confirmed ranking', async () => {
    await openAsMember('pool/pool-1', buildLiveScore(2, 1));

    fireEvent.press(await screen.findByRole('tab', { name: 'Confirmed' }));

    expect(await findButton('2nd, Alex · You, 0 pts, 0 exact, 0 outcome')).toBeOnTheScreen();
  });

  it('opens a member’s points match by match', async () => {
    await openAsMember('pool/pool-1', buildResult(0, 0));

    await pressButton(/^1st, Marta/);

    expect(await findButton(/^Mexico 0, South Africa 0.*Said 1–1, 1 pt$/)).toBeOnTheScreen();
  });

  it('names the winner after the final', async () => {
    await setMembershipPoints('pool-1_user-2', { M001: 3 });

    await openAsMember('pool/pool-1', { ...buildResult(1, 1), stage: 'FINAL', group: null });

    expect(await screen.findByRole('summary')).toHaveTextContent(/POOL WINNER.*Marta/);
  });

  it('is not available to a member who is removed', async () => {
    await openAsMember('pool/pool-1');
    await findButton(/^1st, Marta/);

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

describe('the own row, once it is off screen', () => {
  const OWN_ROW = /^2nd, Alex · You/;

  beforeEach(async () => {
    await openAsMember('pool/pool-1');
    fireEvent(await findButton(OWN_ROW), 'viewableItemsChanged', { viewableItems: [] });
  });

  it('has a pinned copy', () => {
    expect(screen.getAllByLabelText(OWN_ROW, { includeHiddenElements: true })).toHaveLength(2);
  });

  it('is read once by a screen reader', () => {
    expect(screen.getAllByRole('button', { name: OWN_ROW })).toHaveLength(1);
  });
});

describe('the exact hit celebration', () => {
  beforeEach(async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    notificationAsync.mockClear();
    await setMembershipPoints('pool-1_user-1', { M001: 3 });
    await openAsMember('pool/pool-1');
    await findButton(/Alex · You, 3 pts/);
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
  beforeEach(() => openAsMember('pool/pool-1', buildLiveScore(3, 0)));

  it('copies the invite code on a press', async () => {
    await pressButton('Copy invite code K7PX2M');

    await screen.findByText('Code copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7PX2M');
  });

  it('shares the code with an HTTPS link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await pressButton('Share invite');

    expect(shareSpy).toHaveBeenCalledWith({
      message:
        'Join my pool “Sunday League” on Noventa with the code K7PX2M:\nhttps://noventa.example/join/K7PX2M',
    });
  });

  it('adds the live score to the image of a provisional ranking', async () => {
    await pressButton('Share leaderboard');

    // The other one is on Pool Detail, below the sheet.
    expect(screen.getAllByText('3 – 0')).toHaveLength(2);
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
