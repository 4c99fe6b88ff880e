import { DAY_MS } from '../../domain/time';
import {
  type TournamentSnapshot,
  tournamentSnapshotSchema,
} from '../../domain/tournament/snapshot';
import { getFinalResults } from '../../functions/src/tournament/finalResults';
import { buildTournamentAt } from './buildTournamentAt';

function buildSnapshotAt(instant: number): TournamentSnapshot {
  return tournamentSnapshotSchema.parse(buildTournamentAt(new Date(instant).toISOString()));
}

/** The content of `data/snapshots/`, by file name. */
export function buildSnapshots(): Record<'schedule' | 'final', TournamentSnapshot> {
  const kickoffs = getFinalResults().matches.map(({ kickoffUtc }) => Date.parse(kickoffUtc));
  return {
    schedule: buildSnapshotAt(Math.min(...kickoffs) - DAY_MS),
    final: buildSnapshotAt(Math.max(...kickoffs) + DAY_MS),
  };
}
