import { hasTeam, type Match } from '../../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import type { Team } from '../../../../domain/tournament/team';
import { describeMatchDigest } from '../facts/describeMatch';
import { describeLeaders } from '../facts/describeRanking';
import { describeSquad, describeTeam } from '../facts/describeTeam';
import type { FactSection } from '../facts/factSection';
import { describeGoals } from '../facts/matchEventFacts';
import { RANKING_SUBJECTS } from '../facts/rankingCandidates';
import { hasTopic, type ParsedQuestion } from '../question/parseQuestion';
import type { Topic } from '../question/topicKeywords';
import type { QuestionData } from './questionData';
import { listSubjectTeamIds, selectNamedMatches } from './selectMatches';
import { listForecastSections } from './topicSections';

/** A question on one of these asks for a fact, and not for an opinion. */
const FACTUAL_TOPICS: Topic[] = [
  'schedule',
  'squad',
  'matchDetail',
  'total',
  'pools',
  'live',
  'yesterday',
];

/** The named teams, or else those of the one named match, or else those that may be named. */
function selectTeams(question: ParsedQuestion, { teams, matches }: TournamentSnapshot): Team[] {
  const teamIds = listSubjectTeamIds(question);
  if (teamIds.length > 0) return teams.filter(({ id }) => teamIds.includes(id));
  const [match, ...otherMatches] = selectNamedMatches(question, matches);
  if (match && otherMatches.length === 0) return teams.filter(({ id }) => hasTeam(match, id));
  return question.ambiguousTeams;
}

function listStartedMatches({ matches }: TournamentSnapshot, teams: readonly Team[]): Match[] {
  return matches.filter(
    (match) => match.startedAt !== null && teams.some(({ id }) => hasTeam(match, id)),
  );
}

/** One team's squad and matches fit in the token budget. Of several teams, only the goals do. */
async function listDetailSections(teams: Team[], data: QuestionData): Promise<FactSection[]> {
  const { scope } = data;
  const matches = listStartedMatches(scope.snapshot, teams);
  if (teams.length > 1) return [describeGoals(scope, matches)];
  const digests = await Promise.all(
    matches.map(async (match) =>
      describeMatchDigest(scope, match, await data.getMatchContent(match)),
    ),
  );
  return [...teams.map((team) => describeSquad(scope, team)), ...digests];
}

/** "Is this England's year?" has no keyword, so an open question on a contender gets forecasts. */
function listOutlookSections(question: ParsedQuestion, data: QuestionData): FactSection[] {
  const isFactual = question.statistics.length > 0 || hasTopic(question, ...FACTUAL_TOPICS);
  if (isFactual) return [];
  const namesContender = question.teams.some(({ id }) => id in data.getTitleProbabilities());
  return namesContender
    ? listForecastSections({ ...question, topics: [...question.topics, 'title'] }, data)
    : [];
}

/** Sections chosen by subject, for the wordings that no keyword list anticipates. */
export async function listRelatedSections(
  question: ParsedQuestion,
  data: QuestionData,
): Promise<FactSection[]> {
  const { scope } = data;
  const teams = selectTeams(question, scope.snapshot);
  const rankingSubjects = listSubjectTeamIds(question).length === 0 ? RANKING_SUBJECTS : [];
  const sections = [
    ...teams.map((team) => describeTeam(scope, team)),
    ...listOutlookSections(question, data),
    ...(await listDetailSections(teams, data)),
    ...rankingSubjects.map((subject) => describeLeaders(scope, subject)),
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}
