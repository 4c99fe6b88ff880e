import { isMatchInPlay, type Score, SIDES } from '../tournament/match';
import { isGoalEvent } from '../tournament/matchEvent';
import type { FeedEvent, FeedIssue, FeedMatch } from './feedDocument';
import { countBySide, getFeedRunningScore } from './feedScore';

function listMissingFields(
  match: FeedMatch,
  fieldNames: (keyof FeedMatch)[],
  condition: string,
): FeedIssue[] {
  return fieldNames
    .filter((fieldName) => match[fieldName] === null)
    .map((fieldName) => ({ path: fieldName, message: `Required when ${condition}` }));
}

function listStageIssues(match: FeedMatch): FeedIssue[] {
  const fieldNames: (keyof FeedMatch)[] =
    match.stage === 'GROUP' ? ['group', 'homeTeamId', 'awayTeamId'] : ['homeSlot', 'awaySlot'];
  const issues = listMissingFields(match, fieldNames, `stage is ${match.stage}`);
  if (match.homeTeamId !== null && match.homeTeamId === match.awayTeamId) {
    issues.push({ path: 'awayTeamId', message: 'Must differ from homeTeamId' });
  }
  return issues;
}

function listStatusIssues(match: FeedMatch): FeedIssue[] {
  if (!isMatchInPlay(match) && match.status !== 'FINISHED') return [];
  const condition = `status is ${match.status}`;
  const issues = listMissingFields(match, ['startedAt', 'homeTeamId', 'awayTeamId'], condition);
  if (match.status === 'FINISHED' && match.score.regulation === null) {
    issues.push({ path: 'score.regulation', message: `Required when ${condition}` });
  }
  return issues;
}

function hasFewerGoals(score: Score | null, minimum: Score | null): boolean {
  if (score === null || minimum === null) return false;
  return SIDES.some((side) => score[side] < minimum[side]);
}

function listScoreIssues(match: FeedMatch): FeedIssue[] {
  const { halfTime, regulation, extraTime, penalties } = match.score;
  const runningScore = getFeedRunningScore(match);
  const issues: FeedIssue[] = [];
  if (hasFewerGoals(regulation, halfTime)) {
    issues.push({ path: 'score.regulation', message: 'Must include score.halfTime' });
  }
  if (hasFewerGoals(extraTime, regulation)) {
    issues.push({ path: 'score.extraTime', message: 'Must include score.regulation' });
  }
  if (penalties && (match.stage === 'GROUP' || runningScore?.home !== runningScore?.away)) {
    issues.push({ path: 'score.penalties', message: 'Requires a level knockout match' });
  }
  // Fewer events than goals are valid: providers report the score before the scorer.
  if (hasFewerGoals(runningScore, countBySide(match, match.events.filter(isGoalEvent)))) {
    issues.push({ path: 'events', message: 'Must not hold more goals than the score' });
  }
  return issues;
}

function listEventIssues(event: FeedEvent, index: number): FeedIssue[] {
  const message = `Required when type is ${event.type}`;
  const issues: FeedIssue[] = [];
  if ((isGoalEvent(event) || event.type === 'SUB') && event.playerId === null) {
    issues.push({ path: `events[${index}].playerId`, message });
  }
  if (event.type === 'SUB' && event.replacedPlayerId === null) {
    issues.push({ path: `events[${index}].replacedPlayerId`, message });
  }
  return issues;
}

/** Checks the fields of one match against each other. Paths are relative to the match. */
export function listMatchFieldIssues(match: FeedMatch): FeedIssue[] {
  return [
    ...listStageIssues(match),
    ...listStatusIssues(match),
    ...listScoreIssues(match),
    ...match.events.flatMap(listEventIssues),
  ];
}
