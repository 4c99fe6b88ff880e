import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';

/** Calls `compute` once per snapshot object. The result is released with the snapshot. */
export function memoizeBySnapshot<Result extends object>(
  compute: (snapshot: TournamentSnapshot) => Result,
): (snapshot: TournamentSnapshot) => Result {
  const results = new WeakMap<TournamentSnapshot, Result>();
  return (snapshot) => {
    const result = results.get(snapshot) ?? compute(snapshot);
    results.set(snapshot, result);
    return result;
  };
}
