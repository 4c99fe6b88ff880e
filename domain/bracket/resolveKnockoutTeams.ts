import { computeStandings, isRemainingGroupMatch } from '../standings/computeStandings';
import type { GroupTeam } from '../standings/groupTable';
import { rankThirdPlacedTeams, THIRD_PLACED_QUALIFIER_COUNT } from '../standings/thirdPlacedTeams';
import type { Match } from '../tournament/match';
import type { StandingRow } from '../tournament/standingRow';
import { getMatchNumber, parseSlot } from './slot';
import { findThirdPlacedOpponentGroup } from './thirdPlaceAllocation';

interface GroupStageOutcome {
  /** The rows of the groups that have no match left. */
  finalRows: StandingRow[];
  /** Empty until every group is complete. */
  qualifiedThirdPlacedRows: StandingRow[];
}

interface SlotSources extends GroupStageOutcome {
  finishedMatchesByNumber: Map<number, Match>;
}

const EMPTY_OUTCOME: GroupStageOutcome = { finalRows: [], qualifiedThirdPlacedRows: [] };

function computeGroupStageOutcome(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
): GroupStageOutcome {
  const openGroups = new Set(matches.filter(isRemainingGroupMatch).map((match) => match.group));
  const finalRows = computeStandings(teams, matches).filter(
    (row) => row.played > 0 && !openGroups.has(row.group),
  );
  const thirdPlacedRows = openGroups.size === 0 ? rankThirdPlacedTeams(teams, finalRows) : [];
  return {
    finalRows,
    qualifiedThirdPlacedRows: thirdPlacedRows.slice(0, THIRD_PLACED_QUALIFIER_COUNT),
  };
}

function findThirdPlacedTeamId(
  qualifiedRows: readonly StandingRow[],
  opponentSlotCode: string | null,
): string | null {
  const opponentSlot = parseSlot(opponentSlotCode);
  if (opponentSlot?.kind !== 'GROUP_RANK') return null;
  const qualifiedGroups = qualifiedRows.map((row) => row.group);
  const group = findThirdPlacedOpponentGroup(qualifiedGroups, opponentSlot.group);
  return qualifiedRows.find((row) => row.group === group)?.teamId ?? null;
}

function getLoserTeamId(match: Match | undefined): string | null {
  if (!match?.winnerTeamId) return null;
  return match.winnerTeamId === match.homeTeamId ? match.awayTeamId : match.homeTeamId;
}

function resolveSlot(
  slotCode: string | null,
  opponentSlotCode: string | null,
  { finalRows, qualifiedThirdPlacedRows, finishedMatchesByNumber }: SlotSources,
): string | null {
  const slot = parseSlot(slotCode);
  if (!slot) return null;
  switch (slot.kind) {
    case 'GROUP_RANK': {
      const row = finalRows.find(({ group, rank }) => group === slot.group && rank === slot.rank);
      return row?.teamId ?? null;
    }
    case 'THIRD_PLACED':
      return findThirdPlacedTeamId(qualifiedThirdPlacedRows, opponentSlotCode);
    case 'WINNER':
      return finishedMatchesByNumber.get(slot.matchNumber)?.winnerTeamId ?? null;
    case 'LOSER':
      return getLoserTeamId(finishedMatchesByNumber.get(slot.matchNumber));
  }
}

function hasUnknownTeam({ homeTeamId, awayTeamId }: Match): boolean {
  return homeTeamId === null || awayTeamId === null;
}

/** True while a side of the first knockout round has no team. */
export function hasUnknownQualifier(matches: readonly Match[]): boolean {
  return matches.some((match) => match.stage === 'R32' && hasUnknownTeam(match));
}

/**
 * Returns `matches` with each null knockout side filled in once it is certain: a group rank when
 * the group is complete, a third-placed team when all groups are, and a winner or loser when that
 * match is FINISHED. A team id that is already set is kept.
 */
export function resolveKnockoutTeams(
  teams: readonly GroupTeam[],
  matches: readonly Match[],
): Match[] {
  const finishedMatches = matches.filter(
    ({ stage, status }) => stage !== 'GROUP' && status === 'FINISHED',
  );
  const sources: SlotSources = {
    ...(hasUnknownQualifier(matches) ? computeGroupStageOutcome(teams, matches) : EMPTY_OUTCOME),
    finishedMatchesByNumber: new Map(
      finishedMatches.map((match) => [getMatchNumber(match.id), match]),
    ),
  };

  return matches.map((match) => {
    if (!hasUnknownTeam(match)) return match;
    return {
      ...match,
      homeTeamId: match.homeTeamId ?? resolveSlot(match.homeSlot, match.awaySlot, sources),
      awayTeamId: match.awayTeamId ?? resolveSlot(match.awaySlot, match.homeSlot, sources),
    };
  });
}
