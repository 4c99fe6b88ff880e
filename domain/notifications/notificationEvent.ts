import {
  getRunningScore,
  getTeamId,
  isMatchInPlay,
  type Match,
  type MatchGoal,
  type Score,
  type Side,
  SIDES,
} from '../tournament/match';

interface StatusEvent {
  id: string;
  type: 'kickoff' | 'halfTime' | 'fullTime' | 'summary';
}

interface ScoreChange {
  side: Side;
  /** Null when the feed reports the score before the scorer. */
  goal: MatchGoal | null;
}

export interface GoalEvent extends ScoreChange {
  id: string;
  type: 'goal' | 'goalCancelled';
  /** The score immediately after the goal or its cancellation. */
  score: Score;
}

export type NotificationEvent = StatusEvent | GoalEvent;

/** A status event happens once per match, even if the feed repeats the transition. */
export function createStatusEvent(matchId: string, type: StatusEvent['type']): NotificationEvent {
  return { id: `${matchId}:${type}`, type };
}

function listSideGoals(match: Match, side: Side): MatchGoal[] {
  return match.goals.filter(({ teamId }) => teamId === getTeamId(match, side));
}

/** A suspended match has no running score, but its goals must not be sent again when it resumes. */
function getScore(match: Match): Score {
  const home = listSideGoals(match, 'home').length;
  const away = listSideGoals(match, 'away').length;
  return getRunningScore(match) ?? { home, away };
}

/** Lists the goals that count in the score of `match` and not in that of `baseMatch`, in order. */
function listExtraGoals(match: Match, baseMatch: Match): ScoreChange[] {
  const extraGoals = SIDES.flatMap((side) => {
    const baseGoalCount = getScore(baseMatch)[side];
    const baseGoalIds = listSideGoals(baseMatch, side).map(({ id }) => id);
    // The first new entries only supply the scorers that `baseMatch` was still missing.
    const goals = listSideGoals(match, side)
      .filter(({ id }) => !baseGoalIds.includes(id))
      .slice(baseGoalCount - baseGoalIds.length);
    const length = Math.max(0, getScore(match)[side] - baseGoalCount);
    return Array.from({ length }, (_, index) => ({ side, goal: goals[index] ?? null }));
  });
  const getGoalIndex = ({ goal }: ScoreChange): number =>
    goal ? match.goals.indexOf(goal) : match.goals.length;
  return extraGoals.sort((first, second) => getGoalIndex(first) - getGoalIndex(second));
}

function detectGoalEvents(before: Match, after: Match): GoalEvent[] {
  if (getRunningScore(after) === null) return [];
  const events: GoalEvent[] = [];
  const score = getScore(before);

  function addEvent(type: GoalEvent['type'], { side, goal }: ScoreChange): void {
    score[side] += type === 'goal' ? 1 : -1;
    const goalKey = goal?.id ?? `${score.home}-${score.away}:${after.updatedAt}`;
    events.push({ id: `${after.id}:${type}:${goalKey}`, type, side, goal, score: { ...score } });
  }

  for (const change of listExtraGoals(before, after)) addEvent('goalCancelled', change);
  for (const change of listExtraGoals(after, before)) addEvent('goal', change);
  return events;
}

/** Returns the events of one update of a match, in the order in which they are sent. */
export function detectNotificationEvents(before: Match, after: Match): NotificationEvent[] {
  const isFinished = after.status === 'FINISHED';
  if (after.isBackfilled || !(isFinished || isMatchInPlay(after))) return [];

  const hasJustStarted = before.startedAt === null;
  // The feed missed the whole match, so its kickoff and goals are out of date.
  if (hasJustStarted && isFinished) return [createStatusEvent(after.id, 'fullTime')];

  const events: NotificationEvent[] = [];
  if (hasJustStarted) events.push(createStatusEvent(after.id, 'kickoff'));
  events.push(...detectGoalEvents(before, after));
  if (after.status !== before.status) {
    if (after.status === 'HALFTIME') events.push(createStatusEvent(after.id, 'halfTime'));
    if (isFinished) events.push(createStatusEvent(after.id, 'fullTime'));
  }
  return events;
}
