import { Query } from 'firebase-admin/firestore';

import { refreshTournament } from '../../../functions/src/tournament/refreshTournament';
import { createTournamentCache } from '../../../functions/src/tournament/tournamentCache';
import {
  buildFeedDocument,
  buildFinishedFields,
  createStaticFeed,
  KICKOFF,
} from '../../support/tournamentFeed';

function refreshFromDocument(document) {
  return refreshTournament(createStaticFeed(document), KICKOFF);
}

async function createWarmCache() {
  const cache = createTournamentCache();
  await cache.getSnapshot();
  return cache;
}

async function listResultSizes(querySpy) {
  const snapshots = await Promise.all(querySpy.mock.results.map(({ value }) => value));
  return snapshots.map(({ size }) => size);
}

beforeEach(() => refreshFromDocument(buildFeedDocument()));

afterEach(() => jest.restoreAllMocks());

describe('tournament cache', () => {
  it('reads no document again while nothing has changed', async () => {
    const cache = await createWarmCache();
    const querySpy = jest.spyOn(Query.prototype, 'get');

    await cache.getSnapshot();

    expect(await listResultSizes(querySpy)).toEqual([0, 0, 0, 0]);
  });

  it('returns the same snapshot object while nothing has changed', async () => {
    const cache = createTournamentCache();
    const firstSnapshot = await cache.getSnapshot();

    expect(await cache.getSnapshot()).toBe(firstSnapshot);
  });

  it('shares the first read among concurrent calls', async () => {
    const cache = createTournamentCache();
    const querySpy = jest.spyOn(Query.prototype, 'get');

    await Promise.all([cache.getSnapshot(), cache.getSnapshot(), cache.getSnapshot()]);

    const resultSizes = await listResultSizes(querySpy);
    expect(resultSizes.filter((size) => size > 0)).toEqual([4, 52, 6, 4]);
  });

  it('returns the standings of a later refresh in rank order', async () => {
    const cache = await createWarmCache();
    const awayWin = buildFinishedFields({ score: { regulation: { home: 0, away: 1 } } });
    await refreshFromDocument(buildFeedDocument(awayWin, { version: 2 }));

    const { standings } = await cache.getSnapshot();

    expect(standings.map(({ teamId }) => teamId)).toEqual(['RSA', 'KOR', 'CZE', 'MEX']);
  });

  it('keeps matches in kickoff order after a postponement', async () => {
    const cache = await createWarmCache();
    await refreshFromDocument(
      buildFeedDocument({ kickoffUtc: '2026-07-01T19:00:00Z' }, { version: 2 }),
    );

    const { matches } = await cache.getSnapshot();

    expect(matches.map(({ id }) => id)).toEqual(['M002', 'M025', 'M028', 'M053', 'M054', 'M001']);
  });

  it('discards its documents when the dataset id changes', async () => {
    const cache = await createWarmCache();
    await refreshFromDocument(buildFeedDocument({}, { datasetId: 'other', players: [] }));

    expect((await cache.getSnapshot()).players).toEqual([]);
  });
});
