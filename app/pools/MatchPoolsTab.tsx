// PLACEHOLDER: the owner replaces this file.
import type { Match } from '../../domain/tournament/match';

/** Match Detail's Pools tab: my prediction and my friends'. Rendered inside a ScrollContent. */
export function MatchPoolsTab(props: { match: Match }): null {
  void props;
  return null;
}
