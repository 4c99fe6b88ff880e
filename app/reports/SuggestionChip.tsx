// PLACEHOLDER: the owner replaces this file.
import type { Match, Score } from '../../domain/tournament/match';

/** Predict's "AI suggestion" chip. */
export function SuggestionChip(props: {
  match: Match;
  isDisabled: boolean;
  onApply(score: Score): void;
}): null {
  void props;
  return null;
}
