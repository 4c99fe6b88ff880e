import { deriveTournament, type Tournament } from '../../domain/feed/deriveTournament';
import { buildReplayDocument } from './buildReplayDocument';

/** The documents that a first refresh at `isoInstant` would have stored, with the real kickoffs. */
export function buildTournamentAt(isoInstant: string): Tournament {
  const instant = Date.parse(isoInstant);
  if (Number.isNaN(instant)) throw new Error(`isoInstant is not an ISO instant: ${isoInstant}`);
  return deriveTournament(buildReplayDocument(instant), {}, instant).tournament;
}
