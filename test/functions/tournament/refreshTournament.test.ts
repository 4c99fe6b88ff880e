import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { refreshTournament } from '../../../functions/src/tournament/refreshTournament';
import { readFields } from '../../support/seed';
import {
  buildFeedDocument,
  buildFeedEvent,
  buildFinishedFields,
  buildLiveFields,
  createStaticFeed,
  KICKOFF,
} from '../../support/tournamentFeed';

const NOW = KICKOFF + 30 * MINUTE_MS;
const NO_GOAL = buildLiveFields([]);
const ONE_GOAL = buildLiveFields([buildFeedEvent()]);

function refreshFromDocument(document, now = NOW) {
  return refreshTournament(createStaticFeed(document), now);
}

function refreshVersion(version, matchFields, now) {
  return refreshFromDocument(buildFeedDocument(matchFields, { version }), now);
}

async function listIds(query) {
  return (await query.get()).docs.map(({ id }) => id);
}

function listEventIds() {
  return listIds(getFirestore().collection('events'));
}

/** What an app with `cursor` in each synced collection would receive. */
async function listIdsUpdatedAfter(cursor) {
  const queries = ['matches', 'teams', 'players', 'standings'].map((name) =>
    getFirestore().collection(name).where('updatedAt', '>', Timestamp.fromMillis(cursor)),
  );
  return (await Promise.all(queries.map(listIds))).flat();
}

async function readFeedStatusWriteTime() {
  return (await readFields('feedStatus/current')).updatedAt.toMillis();
}

describe('refreshTournament', () => {
  it('stores a goal with its scorer on the match', async () => {
    await refreshVersion(1, ONE_GOAL);

    expect(await readFields('matches/M001')).toMatchObject({
      homeGoals: 1,
      goals: [{ id: 'M001-E01', playerName: 'Raúl Jiménez' }],
    });
  });

  it('writes only the documents that changed', async () => {
    await refreshVersion(1, NO_GOAL);

    await refreshVersion(2, ONE_GOAL, NOW + MINUTE_MS);

    expect(await listIdsUpdatedAfter(NOW)).toEqual(['M001']);
  });

  it('writes a greater updatedAt when its clock is behind the previous commit', async () => {
    await refreshVersion(1, NO_GOAL);

    await refreshVersion(2, ONE_GOAL, NOW - SECOND_MS);

    expect((await readFields('matches/M001')).updatedAt.toMillis()).toBe(NOW + 1);
  });

  it('updates the standings at full time', async () => {
    await refreshVersion(1, ONE_GOAL);

    await refreshVersion(2, buildFinishedFields());

    expect(await readFields('standings/MEX')).toMatchObject({
      played: 1,
      gf: 2,
      points: 3,
      rank: 1,
    });
  });

  it('ignores other content under the stored version', async () => {
    await refreshVersion(1, NO_GOAL);

    await refreshVersion(1, ONE_GOAL);

    expect((await readFields('matches/M001')).homeGoals).toBe(0);
  });

  it('keeps one event for a goal reissued under another id and minute', async () => {
    await refreshVersion(1, ONE_GOAL);

    await refreshVersion(2, buildLiveFields([buildFeedEvent({ id: 'b', minute: 10 })]));

    expect(await listEventIds()).toEqual(['M001-E01']);
  });

  it('deletes the event of a cancelled goal', async () => {
    await refreshVersion(1, ONE_GOAL);

    await refreshVersion(2, NO_GOAL);

    expect(await listEventIds()).toEqual([]);
  });

  it('does not restore a cancelled goal from an older document', async () => {
    await refreshVersion(1, ONE_GOAL);
    await refreshVersion(2, NO_GOAL);

    await expect(refreshVersion(1, ONE_GOAL, NOW + MINUTE_MS)).rejects.toThrow(
      'older than version 2',
    );

    expect((await readFields('matches/M001')).goals).toEqual([]);
  });

  it('stores the goal after a cancelled one under a new id', async () => {
    await refreshVersion(1, ONE_GOAL);
    await refreshVersion(2, NO_GOAL);

    await refreshVersion(3, ONE_GOAL);

    expect(await listEventIds()).toEqual(['M001-E02']);
  });

  it('rejects a document that omits a stored match', async () => {
    await refreshVersion(1, NO_GOAL);
    const document = buildFeedDocument(NO_GOAL, { version: 2 });

    const refresh = refreshFromDocument({ ...document, matches: document.matches.slice(1) });

    await expect(refresh).rejects.toThrow('matches: M001 is missing');
  });
});

describe('overlapping refreshes', () => {
  it('store the newest of two concurrent versions', async () => {
    await refreshVersion(1, {});

    await Promise.allSettled([refreshVersion(3, ONE_GOAL), refreshVersion(2, NO_GOAL)]);

    expect((await readFields('matches/M001')).homeGoals).toBe(1);
  });

  it('report no failure when the earlier request commits last', async () => {
    await refreshVersion(2, ONE_GOAL);

    await refreshVersion(1, NO_GOAL, NOW - 5 * SECOND_MS);

    expect((await readFields('feedStatus/current')).hasRefreshFailed).toBe(false);
  });
});

describe('feedStatus', () => {
  it('is not written by a refresh that changes a match', async () => {
    await refreshVersion(1, NO_GOAL);

    await refreshVersion(2, ONE_GOAL, NOW + 5 * MINUTE_MS);

    expect(await readFeedStatusWriteTime()).toBe(NOW);
  });

  it('is not written within 2 minutes of the last change', async () => {
    await refreshVersion(1, NO_GOAL);

    await refreshVersion(1, NO_GOAL, NOW + 119 * SECOND_MS);

    expect(await readFeedStatusWriteTime()).toBe(NOW);
  });

  it.each([
    ['in play', NO_GOAL],
    ['due', {}],
  ])(
    'is written after 2 minutes without a change while a match is %s',
    async (_state, matchFields) => {
      await refreshVersion(1, matchFields);

      await refreshVersion(1, matchFields, NOW + 2 * MINUTE_MS);

      expect(await readFeedStatusWriteTime()).toBe(NOW + 2 * MINUTE_MS);
    },
  );

  it('is not written while no match is in play or due', async () => {
    await refreshVersion(1, {}, KICKOFF - 2 * HOUR_MS);

    await refreshVersion(2, {}, KICKOFF - HOUR_MS);

    expect(await readFeedStatusWriteTime()).toBe(KICKOFF - 2 * HOUR_MS);
  });

  it('takes the id of another dataset whatever its version', async () => {
    await refreshVersion(5, ONE_GOAL);

    await refreshFromDocument(buildFeedDocument({}, { datasetId: 'other', version: 1 }));

    expect((await readFields('feedStatus/current')).datasetId).toBe('other');
  });

  it('gets a new dataset id when the feed removes a player', async () => {
    await refreshVersion(1, {});
    const document = buildFeedDocument({}, { version: 2 });

    await refreshFromDocument({ ...document, players: document.players.slice(1) });

    expect((await readFields('feedStatus/current')).datasetId).toMatch(/^test\.\d+$/);
  });
});
