import { isMatchInPlay, type Match, type MatchGoal, type Score } from '../tournament/match';

interface StatusEvent {
  id: string;
  type: 'kickoff' | 'halfTime' | 'fullTime' | 'summary';
}

export interface GoalEvent {
  id: string;
  type: 'goal' | 'goalCancelled';
  goal: MatchGoal;
  /** The score immediately after the goal or its cancellation. */
  score: Score;
}

export type NotificationEvent = StatusEvent | GoalEvent;

/** A status event happens once per match, even if the feed repeats the transition. */
export function createStatusEvent(matchId: string, type: StatusEvent['type']): NotificationEvent {
  return { id: `${matchId}:${type}`, type };
}

function countGoals(match: Match, goals: readonly MatchGoal[]): Score {
  const home = goals.filter(({ teamId }) => teamId === match.homeTeamId).length;
  return { home, away: goals.length - home };
}

function hasGoal(match: Match, goal: MatchGoal): boolean {
  return match.goals.some(({ id }) => id === goal.id);
}

function detectGoalEvents(before: Match, after: Match): GoalEvent[] {
  function createEvent(type: GoalEvent['type'], goal: MatchGoal, goals: MatchGoal[]): GoalEvent {
    // `updatedAt` distinguishes a goal that is reinstated after its cancellation.
    const id = `${after.id}:${type}:${goal.id}:${after.updatedAt}`;
    return { id, type, goal, score: countGoals(after, goals) };
  }

  const removedGoals = before.goals.filter((goal) => !hasGoal(after, goal));
  const retainedGoals = after.goals.filter((goal) => hasGoal(before, goal));
  const addedGoals = after.goals.filter((goal) => !hasGoal(before, goal));
  return [
    ...removedGoals.map((goal) => createEvent('goalCancelled', goal, retainedGoals)),
    ...addedGoals.map((goal, index) =>
      createEvent('goal', goal, [...retainedGoals, ...addedGoals.slice(0, index + 1)]),
    ),
  ];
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
