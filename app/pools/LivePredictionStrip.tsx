// PLACEHOLDER: the owner replaces this file.
import type { Match } from '../../domain/tournament/match';

/** The strip at the bottom of Home's live card, itself pressable. Null without a prediction. */
export function LivePredictionStrip(props: { match: Match }): null {
  void props;
  return null;
}
