import { useMemo } from 'react';

import type { Match } from '../../../domain/tournament/match';
import { useClockValue } from '../../../hooks/useClock';
import { useAppSelector } from '../../../hooks/useStore';
import { selectMatches } from '../../../store/tournament';

/** Applies a time-dependent filter. A clock tick renders only when it changes the selection. */
export function useMatchSelection(
  listMatches: (matches: readonly Match[], now: number) => Match[],
): Match[] {
  const matches = useAppSelector(selectMatches);
  const joinedMatchIds = useClockValue((now) =>
    listMatches(matches, now)
      .map(({ id }) => id)
      .join(),
  );
  return useMemo(() => {
    const matchIds = joinedMatchIds.split(',');
    return matches.filter(({ id }) => matchIds.includes(id));
  }, [matches, joinedMatchIds]);
}
