import { screen, waitFor } from '@testing-library/react-native';

import { getRecordedPushesPath } from '../../dev/recordedPushes';
import { SECOND_MS } from '../../domain/time';
import { refreshTournament } from '../../functions/src/tournament/refreshTournament';
import { pressButton } from '../support/buttons';
import { renderApp } from '../support/renderApp';
import { listDocumentIds, readFields, seedUser } from '../support/seed';
import {
  buildFeedDocument,
  buildFeedEvent,
  buildLiveFields,
  createStaticFeed,
} from '../support/tournamentFeed';
import { waitForDeliveries } from '../support/waitForDeliveries';

const GOAL_TITLE = 'Goal! Mexico 1–0 South Africa';
const MAX_DELAY_MS = 60 * SECOND_MS;

function publishGoals(goalEvents) {
  const document = buildFeedDocument(buildLiveFields(goalEvents), { version: goalEvents.length });
  return refreshTournament(createStaticFeed(document), Date.now());
}

async function readPushToken() {
  return (await readFields('users/user-1')).pushToken;
}

function findNotification() {
  return screen.findByText(GOAL_TITLE, {}, { timeout: MAX_DELAY_MS });
}

describe('acceptance: goal notification', () => {
  beforeEach(async () => {
    await publishGoals([]);
    await renderApp({ path: 'team/MEX', user: await seedUser() });
    await pressButton('Follow');
    await waitFor(async () => expect(await readPushToken()).not.toBeNull());
  });

  // One record for the follower scan, and one for its page.
  afterEach(() => waitForDeliveries(2));

  it('sends one notification within 60 seconds when a followed team scores', async () => {
    await publishGoals([buildFeedEvent()]);

    await findNotification();
    expect(await listDocumentIds(getRecordedPushesPath(await readPushToken()))).toHaveLength(1);
  });

  it('opens Match Detail when the notification is tapped', async () => {
    await publishGoals([buildFeedEvent()]);
    await findNotification();

    await pressButton(GOAL_TITLE);

    expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  });
});
