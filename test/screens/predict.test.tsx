import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { findButton, findEnabledButton, pressButton } from '../support/buttons';
import { advanceDeviceClock, setAppState } from '../support/device';
import { seedPredictions } from '../support/poolDocuments';
import {
  renderAppWithMatches,
  seedSundayLeague,
  waitForTournamentSync,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import {
  ADD_HOME_GOAL,
  choosePool,
  readStoredScores,
  seedOwnPredictions,
} from '../support/predictScreen';
import { seedDocument, seedMatch, seedUser } from '../support/seed';

const AI_CHIP = 'Use AI suggestion 1–0 for Mexico v South Africa';

let user;

beforeEach(async () => {
  user = (await seedSundayLeague()).member;
});

function openPredict(options) {
  return renderAppWithMatches({ path: 'predict', user, ...options });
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

/** Makes Firestore unreachable while the device still reports a connection. */
async function disconnectFirestore({ firestore }) {
  // The emulator keeps the listeners of a closed stream and fails later writes, so stop them first.
  setAppState('background');
  await disableNetwork(firestore);
  setAppState('active');
}

describe('the steppers', () => {
  it('announce the new score to a screen reader', async () => {
    await openPredict();

    await pressButton(ADD_HOME_GOAL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('You said 1–0');
  });

  it('render no other card again on a press', async () => {
    await openPredict({ matches: [{}, { id: 'M002', homeTeamId: 'KOR', awayTeamId: 'CZE' }] });
    await waitForTournamentSync();
    await findEnabledButton('Add a goal for South Korea');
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

  it('are disabled on return from a background that spanned kickoff', async () => {
    await openPredict();
    await findEnabledButton(ADD_HOME_GOAL);
    advanceDeviceClock(HOUR_MS - MINUTE_MS);
    setAppState('background');

    advanceDeviceClock(HOUR_MS + MINUTE_MS);
    setAppState('active');

    expect(screen.getByRole('button', { name: ADD_HOME_GOAL })).toBeDisabled();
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

describe('the Results view', () => {
  it('scores a prediction on the 90-minute result', async () => {
    await seedPredictions([{ poolId: 'global', home: 2, away: 2 }]);
    const match = { ...buildResult(2, 2), homeGoals: 3, hasExtraTime: true };

    await openPredict({ path: 'predict?view=results', matches: [match] });

    expect(await findButton(/You said 2–2, After 90 min, 3 pts$/)).toBeOnTheScreen();
  });

  it('has no prediction for a 0–0 whose steppers were untouched', async () => {
    await openPredict();
    await screen.findByText('Not predicted');
    await waitForTournamentSync();

    await seedMatch(buildResult(0, 0));
    await pressButton('See results');

    expect(await findButton(/No prediction$/)).toBeOnTheScreen();
  });

  it('leads to the steppers while it is empty', async () => {
    await openPredict({ path: 'predict?view=results' });

    await pressButton('Predict');

    expect(await findButton(ADD_HOME_GOAL)).toBeOnTheScreen();
  });

  it('promises no next kickoff to a fan who joined after the final', async () => {
    // The seeded members joined on 1 June.
    const kickoffUtc = Date.UTC(2026, 4, 1);
    const final = { ...buildResult(1, 0), stage: 'FINAL', group: null, kickoffUtc };

    await openPredict({ path: 'predict?view=results', matches: [final] });

    expect(await screen.findByText(/^The tournament is over, and there/)).toBeOnTheScreen();
  });

  it('shows the chosen pool’s predictions', async () => {
    await seedOwnPredictions({ home: 0, away: 0 });
    await openPredict({ path: 'predict?view=results', matches: [buildResult(0, 0)] });

    await choosePool('Sunday League');

    expect(await findButton(/You said 0–0, 3 pts$/)).toBeOnTheScreen();
  });

  it('does not limit later edits to the chosen pool', async () => {
    await openPredict({ path: 'predict?view=results' });
    await choosePool('Sunday League');

    fireEvent.press(screen.getByRole('tab', { name: 'Upcoming' }));

    expect(screen.getByRole('button', { name: 'Pool: All my pools' })).toBeOnTheScreen();
  });
});
