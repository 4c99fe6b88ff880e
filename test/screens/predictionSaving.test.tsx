import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/time';
import { findEnabledButton, pressButton } from '../support/buttons';
import { setAppState } from '../support/device';
import { renderAppWithMatches, seedSundayLeague } from '../support/poolScreens';
import {
  ADD_HOME_GOAL,
  choosePool,
  readStoredScore,
  readStoredScores,
  seedOwnPredictions,
} from '../support/predictScreen';
import { restartApp, storeSlice } from '../support/renderApp';

const LOCK_NOTICE = 'Mexico v South Africa locked before your change was saved.';

let user;

beforeEach(async () => {
  user = (await seedSundayLeague()).member;
});

function openPredict(options) {
  return renderAppWithMatches({ path: 'predict', user, ...options });
}

function storeDraft(status, scoresByPool) {
  return storeSlice('predictionDrafts', { M001: { status, scoresByPool } });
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
    await choosePool('Sunday League');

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

  it('continues from a score that was saved in the background', async () => {
    await openPredict();
    await pressButton(ADD_HOME_GOAL);
    setAppState('background');
    await waitFor(() => expect(screen.queryByText('Saving…')).not.toBeOnTheScreen());
    setAppState('active');

    await pressButton(ADD_HOME_GOAL);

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

describe('an edit that reaches the server after kickoff', () => {
  beforeEach(() => seedOwnPredictions());

  it('is reported on whichever screen is open', async () => {
    await storeDraft('SAVING', { global: { home: 4, away: 0 } });

    await openPredict({ path: 'settings', matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });

    expect(await screen.findByText(LOCK_NOTICE)).toBeOnTheScreen();
  });

  it('is not reported when it had already been stored', async () => {
    await storeDraft('SAVING', { global: { home: 2, away: 1 } });

    await openPredict({ matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });

    await screen.findByText('Locked');
    expect(screen.queryByText(LOCK_NOTICE)).not.toBeOnTheScreen();
  });

  it('has a notice that can be dismissed', async () => {
    await storeDraft('FAILED', { global: { home: 4, away: 0 } });
    await openPredict({ matches: [{ kickoffUtc: Date.now() - MINUTE_MS }] });
    await screen.findByText(LOCK_NOTICE);

    await pressButton('Dismiss');

    expect(screen.queryByText(LOCK_NOTICE)).not.toBeOnTheScreen();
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
