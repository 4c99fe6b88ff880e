import { uniq } from 'es-toolkit';

import { hasTeam, type Match } from '../../../../domain/tournament/match';
import { hasTopic, type ParsedQuestion } from '../question/parseQuestion';

/** The named teams, and the teams of the named players. */
export function listSubjectTeamIds({ teams, players }: ParsedQuestion): string[] {
  return uniq([...teams.map(({ id }) => id), ...players.map(({ teamId }) => teamId)]);
}

/** The team's match in play, or else its last finished one. */
export function findLatestMatch(matches: readonly Match[], teamId: string): Match | undefined {
  return matches.findLast((match) => hasTeam(match, teamId) && match.startedAt !== null);
}

/** The matches that the question identifies: by screen, by both teams, by stage, or as the first. */
export function selectNamedMatches(question: ParsedQuestion, matches: readonly Match[]): Match[] {
  if (question.match) return [question.match];

  const teamIds = listSubjectTeamIds(question);
  const countSubjectTeams = (match: Match): number =>
    teamIds.filter((teamId) => hasTeam(match, teamId)).length;
  const isInNamedStage = (match: Match): boolean => question.stages.includes(match.stage);

  const meetings = matches.filter((match) => countSubjectTeams(match) === 2).reverse();
  if (meetings.some(isInNamedStage)) return meetings.filter(isInNamedStage);
  if (meetings.length > 0) return meetings;

  const candidates = matches.filter(
    (match) => teamIds.length === 0 || countSubjectTeams(match) > 0,
  );
  return hasTopic(question, 'firstMatch')
    ? candidates.slice(0, 1)
    : candidates.filter(isInNamedStage);
}
