/** The origin of one side of a knockout match. */
type Slot =
  | { kind: 'GROUP_RANK'; rank: number; group: string }
  | { kind: 'THIRD_PLACED'; groups: string[] }
  | { kind: 'WINNER' | 'LOSER'; matchNumber: number };

/** Parses `1A`, `2B`, `3ABCDF`, `W74` or `L101`. Returns null for any other `slotCode`. */
export function parseSlot(slotCode: string | null): Slot | null {
  if (!slotCode) return null;
  const reference = slotCode.slice(1);
  switch (slotCode[0]) {
    case '1':
      return { kind: 'GROUP_RANK', rank: 1, group: reference };
    case '2':
      return { kind: 'GROUP_RANK', rank: 2, group: reference };
    case '3':
      return { kind: 'THIRD_PLACED', groups: [...reference] };
    case 'W':
      return { kind: 'WINNER', matchNumber: Number(reference) };
    case 'L':
      return { kind: 'LOSER', matchNumber: Number(reference) };
    default:
      return null;
  }
}

/** Returns the official number by which slots refer to a match: 74 for `M074`. */
export function getMatchNumber(matchId: string): number {
  return Number(matchId.slice(1));
}
