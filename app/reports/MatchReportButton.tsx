// PLACEHOLDER: the owner replaces this file.
import type { Match } from '../../domain/tournament/match';

/** Match Detail's "Pre-match analysis" or "Summary" button, with flexGrow 1. Null during play. */
export function MatchReportButton(props: { match: Match }): null {
  void props;
  return null;
}
