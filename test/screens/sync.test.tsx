import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, onSnapshotsInSync } from 'firebase/firestore';

import { MINUTE_MS } from '../../domain/time';
import { buildMatch } from '../support/builders';
import { advanceDeviceClock, setAppState } from '../support/device';
import { renderApp, storeSlice } from '../support/renderApp';
import { seedFeedStatus, seedMatch } from '../support/seed';

const LIVE_FIELDS = { status: 'LIVE', minute: 10, homeGoals: 1, awayGoals: 0 };

async function renderSyncedLiveMatch() {
  await seedMatch(LIVE_FIELDS);
  await seedFeedStatus({ datasetId: 'test' });
  const services = await renderApp();
  await screen.findByLabelText(/^Mexico 1, South Africa 0/);
  return services;
}

function storeCachedMatch(datasetId) {
  const match = buildMatch({ ...LIVE_FIELDS, id: 'M002', homeTeamId: 'KOR', awayTeamId: 'CZE' });
  return storeSlice('matches', { datasetId, cursor: 1, documentsById: { M002: match } });
}

/** Resolves once every active listener has delivered its snapshot and React has rendered it. */
async function waitForSnapshotsInSync(firestore) {
  let unsubscribe;
  await act(() => new Promise((resolve) => (unsubscribe = onSnapshotsInSync(firestore, resolve))));
  unsubscribe();
}

describe('the cache', () => {
  it('keeps its documents when the dataset is the same', async () => {
    await storeCachedMatch('test');

    await renderSyncedLiveMatch();

    expect(screen.getByLabelText(/^South Korea 1/)).toBeOnTheScreen();
  });

  it('is replaced when the dataset differs', async () => {
    await storeCachedMatch('earlier-dataset');

    await renderSyncedLiveMatch();

    expect(screen.queryByLabelText(/^South Korea 1/)).toBeNull();
  });

  it.each([
    ['truncated JSON', '{"version":1,"val'],
    [
      'an invalid document',
      '{"version":1,"value":{"datasetId":"a","cursor":1,"documentsById":{"M1":{}}}}',
    ],
  ])('is discarded when it holds %s', async (_title, json) => {
    await AsyncStorage.setItem('noventa.matches', json);

    await renderApp({ isOnline: false });

    expect(screen.getByText('2026 CHAMPIONS')).toBeOnTheScreen();
  });

  it('catches up on return to the foreground', async () => {
    await renderSyncedLiveMatch();
    setAppState('background');
    await seedMatch({ ...LIVE_FIELDS, homeGoals: 2 });

    setAppState('active');

    expect(await screen.findByLabelText(/^Mexico 2, South Africa 0/)).toBeOnTheScreen();
  });
});

describe('the offline banner', () => {
  it('includes the date of an update before today', async () => {
    const lastSyncedAt = Date.parse('2026-06-24T17:05Z');
    await storeSlice('sync', { lastSyncedAt, lastActivityAt: null, hasFailed: false });

    await renderApp({ isOnline: false });

    expect(await screen.findByText('Offline, updated 24 Jun 17:05')).toBeOnTheScreen();
  });

  it('disappears when the connection returned in the background without an event', async () => {
    const { networkMonitor } = await renderApp({ isOnline: false });
    await screen.findByText('Offline, not updated yet');
    setAppState('background');
    networkMonitor.isOnline = true;

    setAppState('active');

    expect(screen.queryByText('Offline, not updated yet')).not.toBeOnTheScreen();
  });

  it('names no time on a first launch', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText('Offline, not updated yet')).toBeOnTheScreen();
  });
});

describe('the delay banner', () => {
  it('shows when a refresh has failed', async () => {
    await renderSyncedLiveMatch();

    await seedFeedStatus({ hasRefreshFailed: true });

    expect(await screen.findByText('Live data delayed')).toBeOnTheScreen();
  });

  it('disappears when the refresh recovers', async () => {
    await seedFeedStatus({ hasRefreshFailed: true });
    await renderApp();
    await screen.findByText('Live data delayed');

    await seedFeedStatus({ hasRefreshFailed: false });

    await waitFor(() => expect(screen.queryByText('Live data delayed')).not.toBeOnTheScreen());
  });

  it('shows when Firestore is unreachable while the device is online', async () => {
    const { firebase } = await renderSyncedLiveMatch();

    await disableNetwork(firebase.firestore);

    expect(await screen.findByText('Live data delayed')).toBeOnTheScreen();
  });

  it('stays hidden while the listeners reconnect on return to the foreground', async () => {
    const { firebase } = await renderSyncedLiveMatch();
    setAppState('background');
    await disableNetwork(firebase.firestore);

    setAppState('active');
    await waitForSnapshotsInSync(firebase.firestore);

    expect(screen.queryByText('Live data delayed')).not.toBeOnTheScreen();
  });

  it('shows when nothing has arrived for 3 minutes during play', async () => {
    await renderSyncedLiveMatch();

    advanceDeviceClock(3 * MINUTE_MS);

    expect(await screen.findByText('Live data delayed')).toBeOnTheScreen();
  });
});
