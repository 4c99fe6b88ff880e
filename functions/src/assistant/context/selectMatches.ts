import { isEqual, uniq } from 'es-toolkit';

import { hasTeam, isMatchInPlay, type Match } from '../../../../domain/tournament/match';
import { hasSubject, hasTopic, type ParsedQuestion } from '../question/parseQuestion';
import type { Topic } from '../question/topicKeywords';

export const MAX_DETAILED_MATCH_COUNT = 2;

const ORDINAL_TOPICS: Topic[] = ['firstMatch', 'secondMatch', 'thirdMatch'];
const MULTIPLE_MATCH_TOPICS: Topic[] = ['schedule', 'standings', 'total', 'highest', 'lowest'];

/** The named teams, and the teams of the named players. */
export function listSubjectTeamIds({ teams, players }: ParsedQuestion): string[] {
  return uniq([...teams.map(({ id }) => id), ...players.map(({ teamId }) => teamId)]);
}

/** True for "who scored for Japan?", and false for "how many goals have Japan scored?". */
export function isAboutOneMatch(question: ParsedQuestion): boolean {
  if (hasTopic(question, ...MULTIPLE_MATCH_TOPICS, 'tomorrow')) return false;
  if (hasTopic(question, 'today', 'yesterday') && !hasSubject(question)) return false;
  return hasTopic(question, 'live', 'matchDetail');
}

function hasScore({ homeGoals, awayGoals }: Match, goalCounts: number[]): boolean {
  return isEqual(goalCounts, [homeGoals, awayGoals]) || isEqual(goalCounts, [awayGoals, homeGoals]);
}

/** The matches that the question identifies: by screen, both teams, score, order or stage. */
export function selectNamedMatches(question: ParsedQuestion, matches: readonly Match[]): Match[] {
  if (question.match) return [question.match];

  const teamIds = listSubjectTeamIds(question);
  const countSubjectTeams = (match: Match): number =>
    teamIds.filter((teamId) => hasTeam(match, teamId)).length;
  const isInNamedStage = (match: Match): boolean => question.stages.includes(match.stage);
  const meetings = matches.filter((match) => countSubjectTeams(match) === 2).reverse();
  const candidates = matches.filter(
    (match) => teamIds.length === 0 || countSubjectTeams(match) > 0,
  );
  const decidedFinals = candidates.filter(
    ({ stage, status }) => stage === 'FINAL' && status === 'FINISHED',
  );

  const selections = [
    meetings.filter(isInNamedStage),
    meetings,
    candidates.filter((match) => hasScore(match, question.goalCounts)),
    ORDINAL_TOPICS.flatMap((topic, index) =>
      hasTopic(question, topic) ? (candidates[index] ?? []) : [],
    ),
    candidates.filter(isInNamedStage),
    hasTopic(question, 'title') ? decidedFinals : [],
  ];
  return selections.find((selection) => selection.length > 0) ?? [];
}

/** The matches that a question is likely to mean when it identifies none: in play, or the latest. */
export function selectImpliedMatches(question: ParsedQuestion, matches: readonly Match[]): Match[] {
  const startedMatches = matches.filter(({ startedAt }) => startedAt !== null);
  if (!hasSubject(question)) {
    if (!isAboutOneMatch(question)) return [];
    const liveMatches = startedMatches.filter(isMatchInPlay);
    return liveMatches.length > 0 ? liveMatches : startedMatches.slice(-1);
  }

  const latestMatches = listSubjectTeamIds(question).flatMap(
    (teamId) => startedMatches.findLast((match) => hasTeam(match, teamId)) ?? [],
  );
  // A player's own section lacks only the match in play.
  const isPlayerProfile = question.teams.length === 0 && !isAboutOneMatch(question);
  return uniq(latestMatches)
    .filter((match) => !isPlayerProfile || isMatchInPlay(match))
    .slice(0, MAX_DETAILED_MATCH_COUNT);
}
