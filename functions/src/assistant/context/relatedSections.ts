import { hasTeam } from '../../../../domain/tournament/match';
import { describeLeaders } from '../facts/describeRanking';
import { describeSquad, describeTeam } from '../facts/describeTeam';
import type { FactSection } from '../facts/factSection';
import { describeGoals } from '../facts/matchEventFacts';
import { RANKING_SUBJECTS } from '../facts/rankingCandidates';
import type { ParsedQuestion } from '../question/parseQuestion';
import type { QuestionData } from './questionData';
import { listSubjectTeamIds } from './selectMatches';

/** Sections chosen by subject alone, for the wordings that no keyword list anticipates. */
export function listRelatedSections(
  question: ParsedQuestion,
  { scope }: QuestionData,
): FactSection[] {
  const teamIds = listSubjectTeamIds(question);
  const teams = scope.snapshot.teams.filter(({ id }) => teamIds.includes(id));
  const matches = scope.snapshot.matches.filter((match) =>
    teamIds.some((teamId) => hasTeam(match, teamId)),
  );
  const sections = [
    ...teams.map((team) => describeTeam(scope, team)),
    describeGoals(scope, matches),
    ...(teams.length === 1 ? teams.map((team) => describeSquad(scope, team)) : []),
    ...(teams.length === 0
      ? RANKING_SUBJECTS.map((subject) => describeLeaders(scope, subject))
      : []),
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}
