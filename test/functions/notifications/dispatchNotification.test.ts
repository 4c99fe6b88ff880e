import { refreshTournament } from '../../../functions/src/tournament/refreshTournament';
import { createNotificationBackend } from '../../support/notificationBackend';
import {
  buildGoal,
  buildLiveMatch,
  buildTypeSwitches,
  seedFollow,
  seedFollower,
  seedPushUser,
  seedTeamNames,
} from '../../support/notificationFixtures';
import { seedPredictions } from '../../support/poolDocuments';
import { captureChange, writeMatch } from '../../support/poolTriggers';
import { listDocumentIds, seedMatch } from '../../support/seed';
import {
  buildFeedDocument,
  buildFeedEvent,
  buildLiveFields,
  createStaticFeed,
} from '../../support/tournamentFeed';

let backend;

beforeEach(async () => {
  backend = createNotificationBackend();
  await Promise.all([seedTeamNames(), seedMatch(buildLiveMatch())]);
});

async function deliverGoal() {
  await backend.deliverMatchEvent(await writeMatch(buildLiveMatch([buildGoal()])));
}

describe('recipients', () => {
  it('sends a goal to a follower in their language', async () => {
    await seedFollower('ana', { language: 'pt', pushPlatform: 'ios' });

    await deliverGoal();

    expect(backend.pushGateway.sends).toEqual([
      {
        token: { platform: 'ios', value: 'token-ana' },
        payload: {
          eventId: 'M001:goal:goal-1',
          title: 'Gol! México 1–0 África do Sul',
          body: "Julián Quiñones 9'",
          target: { screen: 'match', matchId: 'M001' },
        },
      },
    ]);
  });

  it('sends three times for three followers with overlapping follows when dispatched twice', async () => {
    const playerTarget = { targetType: 'PLAYER', targetId: 'MEX-09' };
    await Promise.all([
      seedFollower('ana'),
      seedFollow('ana', { targetId: 'RSA', teamId: 'RSA' }),
      seedFollow('ana', playerTarget),
      seedPushUser('ben'),
      seedFollow('ben', { targetId: 'RSA', teamId: 'RSA' }),
      seedPushUser('eva'),
      seedFollow('eva', playerTarget),
    ]);
    const event = await writeMatch(buildLiveMatch([buildGoal()]));

    await backend.deliverMatchEvent(event);
    await backend.deliverMatchEvent(event);

    expect(backend.pushGateway.listTokenValues()).toEqual(['token-ana', 'token-ben', 'token-eva']);
  });

  it.each([
    ['the master switch is off', { notificationsOn: false }, {}],
    ['the goal switch is off', { notificationTypes: buildTypeSwitches({ goal: false }) }, {}],
    ['the user has no token', { pushToken: null, pushPlatform: null }, {}],
    ['the switch of the follow is off', {}, { notify: false }],
    ['the follow is of another team', {}, { targetId: 'BRA', teamId: 'BRA' }],
  ])('sends nothing when %s', async (_condition, userFields, followFields) => {
    await Promise.all([seedPushUser('ana', userFields), seedFollow('ana', followFields)]);

    await deliverGoal();

    expect(backend.pushGateway.sends).toEqual([]);
  });

  it('skips a follow whose profile has been deleted', async () => {
    await Promise.all([seedFollow('ana'), seedFollower('ben')]);

    await deliverGoal();

    expect(backend.pushGateway.listTokenValues()).toEqual(['token-ben']);
  });

  it('starts no delivery for an update without an event', async () => {
    await seedFollower('ana');

    await backend.deliverMatchEvent(await writeMatch(buildLiveMatch([], { minute: 31 })));

    expect(await listDocumentIds('notificationDeliveries')).toEqual([]);
  });
});

describe('predictions', () => {
  const privatePrediction = { userId: 'ana', poolId: 'pool-1', home: 2, away: 1 };

  beforeEach(() => seedFollower('ana', { poolIds: ['global', 'pool-1'] }));

  it('values the global prediction', async () => {
    await seedPredictions([
      privatePrediction,
      { userId: 'ana', poolId: 'global', home: 1, away: 0 },
    ]);

    await deliverGoal();

    expect(backend.pushGateway.sends[0].payload.body).toContain('Your 1–0 is worth 3 points');
  });

  it('values the prediction of a private pool when there is no global one', async () => {
    await seedPredictions([privatePrediction]);

    await deliverGoal();

    expect(backend.pushGateway.sends[0].payload.body).toContain('Your 2–1 is worth 1 point');
  });
});

describe('feed corrections', () => {
  async function deliverFeedVersion(version, goalEvents) {
    const feed = createStaticFeed(buildFeedDocument(buildLiveFields(goalEvents), { version }));
    // The refresh rejects an older version.
    const refresh = () => Promise.allSettled([refreshTournament(feed, Date.now())]);
    await backend.deliverMatchEvent({ data: await captureChange('matches/M001', refresh) });
  }

  beforeEach(async () => {
    await deliverFeedVersion(1, []);
    await seedFollower('ana');
  });

  it('sends goal, cancellation, goal when an older document arrives in between', async () => {
    await deliverFeedVersion(2, [buildFeedEvent()]);
    await deliverFeedVersion(3, []);
    await deliverFeedVersion(2, [buildFeedEvent()]);
    await deliverFeedVersion(4, [buildFeedEvent({ id: 'b', minute: 12 })]);

    expect(backend.pushGateway.listTitles()).toEqual([
      'Goal! Mexico 1–0 South Africa',
      'Goal cancelled: Mexico 0–0 South Africa',
      'Goal! Mexico 1–0 South Africa',
    ]);
  });

  it('sends once for a goal that is reissued under another id and minute', async () => {
    await deliverFeedVersion(2, [buildFeedEvent()]);
    await deliverFeedVersion(3, [buildFeedEvent({ id: 'b', minute: 10 })]);

    expect(backend.pushGateway.listTitles()).toEqual(['Goal! Mexico 1–0 South Africa']);
  });
});
