import { MINUTE_MS } from '../time';
import { isMatchInPlay, type Match, type MatchGoal } from '../tournament/match';

// A live match is rewritten each minute, so a longer gap means that the app is catching up.
const MAX_UPDATE_GAP_MS = 3 * MINUTE_MS;

/** Returns the goal that was just scored between two versions of a match, if any. */
export function findNewGoal(previousMatch: Match, match: Match): MatchGoal | undefined {
  const isCatchingUp = match.updatedAt - previousMatch.updatedAt > MAX_UPDATE_GAP_MS;
  if (!isMatchInPlay(previousMatch) || isCatchingUp) return undefined;
  const previousGoalIds = previousMatch.goals.map(({ id }) => id);
  return match.goals.filter(({ id }) => !previousGoalIds.includes(id)).at(-1);
}
