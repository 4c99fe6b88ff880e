import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import type * as z from 'zod';

import { indexById } from '../../../domain/collections';
import { FEED_STATUS_PATH, feedStatusSchema } from '../../../domain/tournament/feedStatus';
import { compareByKickoff, matchSchema } from '../../../domain/tournament/match';
import { playerSchema } from '../../../domain/tournament/player';
import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';
import { standingRowSchema } from '../../../domain/tournament/standingRow';
import { teamSchema } from '../../../domain/tournament/team';
import { parseDocuments, readDocument } from '../common/documents';

export interface TournamentCache {
  /**
   * Matches are in kickoff order, and standings in group and rank order. It resolves to the same
   * object while no document changes, so callers can memoize by snapshot.
   */
  getSnapshot(): Promise<TournamentSnapshot>;
}

async function updateDocuments<Document extends { id: string; updatedAt: number }>(
  collectionName: string,
  schema: z.ZodType<Document>,
  cachedDocuments: Document[],
): Promise<Document[]> {
  const cursor = Math.max(0, ...cachedDocuments.map(({ updatedAt }) => updatedAt));
  const changes = await getFirestore()
    .collection(collectionName)
    .where('updatedAt', '>', Timestamp.fromMillis(cursor))
    .get();
  if (changes.empty) return cachedDocuments;
  return Object.values(indexById([...cachedDocuments, ...parseDocuments(changes, schema)]));
}

async function updateSnapshot(snapshot: TournamentSnapshot): Promise<TournamentSnapshot> {
  const [teams, players, matches, standings] = await Promise.all([
    updateDocuments('teams', teamSchema, snapshot.teams),
    updateDocuments('players', playerSchema, snapshot.players),
    updateDocuments('matches', matchSchema, snapshot.matches),
    updateDocuments('standings', standingRowSchema, snapshot.standings),
  ]);
  const isUnchanged =
    teams === snapshot.teams &&
    players === snapshot.players &&
    matches === snapshot.matches &&
    standings === snapshot.standings;
  if (isUnchanged) return snapshot;

  matches.sort(compareByKickoff);
  standings.sort(
    (first, second) => first.group.localeCompare(second.group) || first.rank - second.rank,
  );
  return { datasetId: snapshot.datasetId, teams, players, matches, standings };
}

function readSnapshot(datasetId: string): Promise<TournamentSnapshot> {
  return updateSnapshot({ datasetId, teams: [], players: [], matches: [], standings: [] });
}

/** An in-memory copy of the tournament. A call costs five reads while nothing has changed. */
export function createTournamentCache(): TournamentCache {
  let cachedSnapshot: TournamentSnapshot | null = null;
  let pendingRead: Promise<TournamentSnapshot> | null = null;

  // Concurrent requests to a new instance share one read of the whole tournament.
  function readSnapshotOnce(datasetId: string): Promise<TournamentSnapshot> {
    pendingRead ??= readSnapshot(datasetId).finally(() => {
      pendingRead = null;
    });
    return pendingRead;
  }

  return {
    async getSnapshot() {
      const feedStatus = await readDocument(FEED_STATUS_PATH, feedStatusSchema);
      // Without a dataset id, nothing tells whether a cached copy is of the same dataset.
      if (feedStatus === null) return readSnapshot('');
      cachedSnapshot = await (cachedSnapshot?.datasetId === feedStatus.datasetId
        ? updateSnapshot(cachedSnapshot)
        : readSnapshotOnce(feedStatus.datasetId));
      return cachedSnapshot;
    },
  };
}
