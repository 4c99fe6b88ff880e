import { groupBy } from '../collections';
import { SIDES } from '../tournament/match';
import type { PlayerStats } from '../tournament/matchDetails';
import type { Player, PlayerMatchLogEntry } from '../tournament/player';
import type { FeedEvent, FeedMatch, FeedPlayer } from './feedDocument';

const REGULATION_MINUTES = 90;
const MINUTES_WITH_EXTRA_TIME = 120;
// A substitution during an interval is recorded at the first minute of the next period.
const INTERVAL_SUBSTITUTION_MINUTES = [46, 91, 106];

function sumField<FieldName extends string>(
  items: readonly Record<NoInfer<FieldName>, number>[],
  fieldName: FieldName,
): number {
  return items.reduce((total, item) => total + item[fieldName], 0);
}

function getElapsedMinutes({ type, minute }: FeedEvent): number {
  return type === 'SUB' && INTERVAL_SUBSTITUTION_MINUTES.includes(minute) ? minute - 1 : minute;
}

function listStarterIds({ lineups }: FeedMatch): string[] {
  return lineups ? SIDES.flatMap((side) => lineups[side].starterIds) : [];
}

/** Added time is not counted, so a substitute who enters in it plays 0 minutes. */
function computeMinutesPlayed(match: FeedMatch, playerId: string): number {
  const entry = match.events.find((event) => event.type === 'SUB' && event.playerId === playerId);
  if (!entry && !listStarterIds(match).includes(playerId)) return 0;

  const exits = match.events.filter(
    (event) =>
      event.replacedPlayerId === playerId || (event.type === 'RED' && event.playerId === playerId),
  );
  const matchMinutes = match.score.extraTime ? MINUTES_WITH_EXTRA_TIME : REGULATION_MINUTES;
  const exitMinute = Math.min(matchMinutes, ...exits.map(getElapsedMinutes));
  return Math.max(0, exitMinute - (entry ? getElapsedMinutes(entry) : 0));
}

function buildMatchLogEntry(match: FeedMatch, playerId: string): PlayerMatchLogEntry {
  const countEvents = (type: FeedEvent['type']): number =>
    match.events.filter((event) => event.type === type && event.playerId === playerId).length;
  return {
    matchId: match.id,
    goals: countEvents('GOAL') + countEvents('PENALTY_GOAL'),
    assists: match.events.filter((event) => event.assistPlayerId === playerId).length,
    minutes: computeMinutesPlayed(match, playerId),
    yellow: countEvents('YELLOW'),
    red: countEvents('RED'),
  };
}

/** The starters, the substitutes who entered, and the players booked on the bench. */
function listParticipantIds(match: FeedMatch): string[] {
  const eventPlayerIds = match.events
    .flatMap((event) => [event.playerId, event.assistPlayerId])
    .filter((playerId) => playerId !== null);
  return [...new Set([...listStarterIds(match), ...eventPlayerIds])];
}

function aggregateStats(matchStats: PlayerStats[]): PlayerStats | null {
  if (matchStats.length === 0) return null;
  return {
    shots: sumField(matchStats, 'shots'),
    passes: sumField(matchStats, 'passes'),
    passesCompleted: sumField(matchStats, 'passesCompleted'),
    tacklesWon: sumField(matchStats, 'tacklesWon'),
    interceptions: sumField(matchStats, 'interceptions'),
    distanceMeters: sumField(matchStats, 'distanceMeters'),
    topSpeedKmh: Math.max(...matchStats.map(({ topSpeedKmh }) => topSpeedKmh)),
  };
}

/** `finishedMatches` must be in kickoff order. */
export function derivePlayers(
  players: FeedPlayer[],
  finishedMatches: FeedMatch[],
  updatedAt: number,
): Player[] {
  const participations = finishedMatches.flatMap((match) =>
    listParticipantIds(match).map((playerId) => ({ playerId, match })),
  );
  const participationsByPlayerId = groupBy(participations, ({ playerId }) => playerId);
  const matchStats = finishedMatches.flatMap(({ playerStats }) => playerStats);
  const matchStatsByPlayerId = groupBy(matchStats, ({ playerId }) => playerId);

  return players.map((player) => {
    const playerParticipations = participationsByPlayerId.get(player.id) ?? [];
    const matchLog = playerParticipations.map(({ match }) => buildMatchLogEntry(match, player.id));
    return {
      ...player,
      goals: sumField(matchLog, 'goals'),
      assists: sumField(matchLog, 'assists'),
      minutes: sumField(matchLog, 'minutes'),
      yellow: sumField(matchLog, 'yellow'),
      red: sumField(matchLog, 'red'),
      stats: aggregateStats(matchStatsByPlayerId.get(player.id) ?? []),
      matchLog,
      updatedAt,
    };
  });
}
