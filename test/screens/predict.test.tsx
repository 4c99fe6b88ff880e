import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { advanceDeviceClock, setAppState } from '../support/device';
import { listDocumentIds, seedPredictions } from '../support/poolDocuments';
import {
  findEnabledButton,
  pressButton,
  renderAppWithMatches,
  seedSundayLeague,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { restartApp, storeSlice } from '../support/renderApp';
import { readFields, seedDocument, seedMatch, seedUser } from '../support/seed';

const ADD_HOME_GOAL = 'Add a goal for Mexico';
const AI_CHIP = 'Use AI suggestion 1–0 for Mexico v South Africa';
const LOCK_NOTICE = 'Mexico v South Africa locked before your change was saved.';

let user;

beforeEach(async () => {
  user = (await seedSundayLeague()).member;
});

function openPredict(options) {
  return renderAppWithMatches({ path: 'predict', user, ...options });
}

/** Stores 2–1 in the global pool, and `poolOverrides` of it in Sunday League. */
function seedOwnPredictions(poolOverrides = {}) {
  return seedPredictions([{ poolId: 'global' }, { poolId: 'pool-1', ...poolOverrides }]);
}

async function seedPremiumForecast() {
  user = await seedUser({ ...user, isPremium: true, premiumUntil: Date.now() + DAY_MS });
  await seedDocument('forecasts/M001', {
    homeWinProbability: 0.6,
    drawProbability: 0.25,
    awayWinProbability: 0.15,
    suggestedScore: { home: 1, away: 0 },
  });
}

function storeDraft(status, scoresByPool) {
  return storeSlice('predictionDrafts', { M001: { status, scoresByPool } });
}

/** Makes Firestore unreachable while the device still reports a connection. */
async function disconnectFirestore({ firestore }) {
  // The emulator keeps the listeners of a closed stream and fails later writes, so stop them first.
  setAppState('background');
  await disableNetwork(firestore);
  setAppState('active');
}

async function readStoredScore(poolId) {
  const prediction = await readFields(`predictions/${poolId}_M001_user-1`);
  return prediction && `${prediction.home}–${prediction.away}`;
}

async function readStoredScores() {
  return { global: await readStoredScore('global'), pool: await readStoredScore('pool-1') };
}

describe('saving', () => {
  it('saves stepper presses to all pools', async () => {
    await openPredict();

    await pressButton(ADD_HOME_GOAL);
    await pressButton(ADD_HOME_GOAL);
    await pressButton('Add a goal for South Africa');

    await screen.findByText('Saved');
    expect(await readStoredScores()).toEqual({ global: '2–1', pool: '2–1' });
  });

  it('saves only to the chosen pool', async () => {
    await seedOwnPredictions();
    await openPredict();
    await pressButton('Pool: All my pools');
    fireEvent.press(await screen.findByRole('radio', { name: 'Sunday League' }));

    await pressButton(ADD_HOME_GOAL);

    await screen.findByText('Saved');
    expect(await readStoredScores()).toEqual({ global: '2–1', pool: '3–1' });
  });

  it('saves an edit after the screen has closed', async () => {
    await openPredict();

    await pressButton(ADD_HOME_GOAL);
    await pressButton('Back');

    await waitFor(async () => expect(await readStoredScore('global')).toBe('1–0'));
  });

  it('keeps an edit made while an earlier one is being saved', async () => {
    await openPredict();
    const button = await findEnabledButton(ADD_HOME_GOAL);
    fireEvent.press(button);
    // Entering the background sends the draft without the debounce.
    setAppState('background');
    setAppState('active');

    fireEvent.press(button);

    await screen.findByText('Saved');
    expect(await readStoredScore('global')).toBe('2–0');
  });

  it('saves an unsent edit after a restart', async () => {
    const services = await openPredict();
    fireEvent.press(await findEnabledButton(ADD_HOME_GOAL));

    await restartApp(services);

    await waitFor(async () => expect(await readStoredScore('global')).toBe('1–0'));
  });

  it('skips a pool that the user left before the save', async () => {
    const score = { home: 1, away: 0 };
    await storeDraft('PENDING', { global: score, 'pool-1': score, 'former-pool': score });

    await openPredict();

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('saves a failed edit on request', async () => {
    await storeDraft('FAILED', { global: { home: 4, away: 0 } });
    await openPredict();

    await pressButton('Save again');

    await waitFor(async () => expect(await readStoredScore('global')).toBe('4–0'));
  });
});

describe('the steppers', () => {
  it('announce the new score to a screen reader', async () => {
    await openPredict();

    await pressButton(ADD_HOME_GOAL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('You said 1–0');
  });

  it('render no other card again on a press', async () => {
    await openPredict({ matches: [{}, { id: 'M002', homeTeamId: 'KOR', awayTeamId: 'CZE' }] });
    await pressButton(ADD_HOME_GOAL);
    await screen.findByText('Saved');
    const previousProps = screen.getByLabelText('South Korea: not predicted').props;

    await pressButton(ADD_HOME_GOAL);

    await screen.findByText('Saved');
    expect(screen.getByLabelText('South Korea: not predicted').props).toBe(previousProps);
  });

  it('are disabled while offline', async () => {
    const { networkMonitor } = await openPredict();
    await findEnabledButton(ADD_HOME_GOAL);

    await networkMonitor.setIsOnline(false);

    expect(screen.getByRole('button', { name: ADD_HOME_GOAL })).toBeDisabled();
  });

  it('are disabled while Firestore is unreachable', async () => {
    const { firebase } = await openPredict();
    const button = await findEnabledButton(ADD_HOME_GOAL);

    await disconnectFirestore(firebase);

    await waitFor(() => expect(button).toBeDisabled());
  });

  it('are enabled when Firestore is reachable again', async () => {
    const { firebase } = await openPredict();
    const button = await findEnabledButton(ADD_HOME_GOAL);
    await disconnectFirestore(firebase);
    await waitFor(() => expect(button).toBeDisabled());

    await enableNetwork(firebase.firestore);

    await waitFor(() => expect(button).toBeEnabled());
  });
});

describe('the notification permission after a saved prediction', () => {
  let pushGateway;

  beforeEach(async () => {
    ({ pushGateway } = await openPredict());
    await pressButton(ADD_HOME_GOAL);
    await screen.findByText('Saved');
  });

  it('is not requested while Predict is open', async () => {
    expect(await pushGateway.getPermission()).toBe('undetermined');
  });

  it('is requested on leaving Predict', async () => {
    await pressButton('Back');

    await waitFor(async () => expect(await pushGateway.getPermission()).toBe('granted'));
  });
});

describe('pools with different predictions', () => {
  beforeEach(() => seedOwnPredictions({ home: 0, away: 0 }));

  it('keeps both when the replacement is cancelled', async () => {
    await openPredict();
    await pressButton(ADD_HOME_GOAL);

    await pressButton('Cancel');

    expect(screen.getByText('Differs by pool')).toBeOnTheScreen();
    expect(await readStoredScores()).toEqual({ global: '2–1', pool: '0–0' });
  });

  it('replaces both after a confirmation', async () => {
    await openPredict();
    await pressButton(ADD_HOME_GOAL);

    await pressButton('Use 3–1 in all pools');

    await screen.findByText('Saved');
    expect(await readStoredScores()).toEqual({ global: '3–1', pool: '3–1' });
  });
});

describe('the lock', () => {
  beforeEach(() => seedOwnPredictions());

  it('disables the steppers on return from a background that spanned kickoff', async () => {
    await openPredict();
    await findEnabledButton(ADD_HOME_GOAL);
    advanceDeviceClock(HOUR_MS - MINUTE_MS);
    setAppState('background');

    advanceDeviceClock(HOUR_MS + MINUTE_MS);
    setAppState('active');

    expect(screen.getByRole('button', { name: ADD_HOME_GOAL })).toBeDisabled();
  });

  it('reports a late rejection on whichever screen is open', async () => {
    await storeDraft('SAVING', { global: { home: 4, away: 0 } });

    await openPredict({ path: 'settings', matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });

    expect(await screen.findByText(LOCK_NOTICE)).toBeOnTheScreen();
  });

  it('reports nothing when the rejected edit had already been stored', async () => {
    await storeDraft('SAVING', { global: { home: 2, away: 1 } });

    await openPredict({ matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });

    await screen.findByText('Locked');
    expect(screen.queryByText(LOCK_NOTICE)).not.toBeOnTheScreen();
  });

  it('removes the notice of a rejected edit when it is dismissed', async () => {
    await storeDraft('FAILED', { global: { home: 4, away: 0 } });
    await openPredict({ matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });
    await screen.findByText(LOCK_NOTICE);

    await pressButton('Dismiss');

    expect(screen.queryByText(LOCK_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('the AI suggestion', () => {
  beforeEach(seedPremiumForecast);

  it('is saved when its chip is pressed', async () => {
    await openPredict();

    await pressButton(AI_CHIP);

    await screen.findByText('Saved');
    expect(await readStoredScores()).toEqual({ global: '1–0', pool: '1–0' });
  });

  it('leaves the saved prediction at kickoff', async () => {
    await seedOwnPredictions();
    await openPredict();
    await findEnabledButton(AI_CHIP);
    advanceDeviceClock(HOUR_MS);
    await screen.findByText('Locked');

    fireEvent.press(screen.getByRole('button', { name: AI_CHIP }));

    expect(screen.getByLabelText('Mexico: 2')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('scores a prediction on the 90-minute result', async () => {
    await seedPredictions([{ poolId: 'global', home: 2, away: 2 }]);
    const match = { ...buildResult(2, 2), homeGoals: 3, hasExtraTime: true };

    await openPredict({ path: 'predict?view=results', matches: [match] });

    expect(await screen.findByRole('button', { name: /You said 2–2, 3 pts$/ })).toBeOnTheScreen();
  });

  it('has no prediction for a 0–0 whose steppers were untouched', async () => {
    await openPredict();
    await screen.findByText('Not predicted');

    await seedMatch(buildResult(0, 0));
    await pressButton('See my results');

    expect(await screen.findByRole('button', { name: /No prediction$/ })).toBeOnTheScreen();
    expect(await listDocumentIds('predictions')).toEqual([]);
  });
});
