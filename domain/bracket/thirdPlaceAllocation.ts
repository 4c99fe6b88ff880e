import allocation from '../../data/2026/third-place-allocation.json';

const OPPONENTS_BY_QUALIFIED_GROUPS: Record<string, string> = allocation.opponentsByQualifiedGroups;

/**
 * Returns the group whose third-placed team plays the winner of `winnerGroup`, from Annex C of the
 * regulations. `qualifiedGroups` are the groups whose third-placed teams qualified, in any order.
 */
export function findThirdPlacedOpponentGroup(
  qualifiedGroups: readonly string[],
  winnerGroup: string,
): string | undefined {
  const opponentGroups = OPPONENTS_BY_QUALIFIED_GROUPS[[...qualifiedGroups].sort().join('')];
  return opponentGroups?.[allocation.groupWinners.indexOf(winnerGroup)];
}
