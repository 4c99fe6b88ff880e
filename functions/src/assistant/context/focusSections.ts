import { uniq } from 'es-toolkit';

import {
  isMatchInPlay,
  isMatchUpcoming,
  hasTeam,
  type Match,
} from '../../../../domain/tournament/match';
import { describeFixtures } from '../facts/describeFixtures';
import { describeMatch } from '../facts/describeMatch';
import { describePlayer } from '../facts/describePlayer';
import { describePools } from '../facts/describePools';
import { describeSquad, describeTeam } from '../facts/describeTeam';
import type { FactSection } from '../facts/factSection';
import { hasSubject, hasTopic, type ParsedQuestion } from '../question/parseQuestion';
import type { QuestionData } from './questionData';
import { findLatestMatch, listSubjectTeamIds, selectNamedMatches } from './selectMatches';
import {
  listFixtureSections,
  listForecastSections,
  listRankingSections,
  listStandingSections,
} from './topicSections';

const MAX_DETAILED_MATCH_COUNT = 2;

/** Describes a few matches in full, and more than a few as a list. */
export async function describeMatches(
  data: QuestionData,
  matches: readonly Match[],
): Promise<FactSection[]> {
  const { scope } = data;
  if (matches.length > MAX_DETAILED_MATCH_COUNT) {
    const title = uniq(matches.map(({ stage }) => scope.getLabel(stage))).join(', ');
    return [describeFixtures(scope, title, matches)];
  }
  return Promise.all(
    matches.map(async (match) => describeMatch(scope, match, await data.getMatchContent(match))),
  );
}

/** The matches that a question is likely to mean when it identifies none. */
function selectImpliedMatches(question: ParsedQuestion, matches: readonly Match[]): Match[] {
  if (!hasSubject(question)) {
    const isAboutPlay =
      hasTopic(question, 'live', 'matchDetail') &&
      !hasTopic(question, 'highest', 'lowest', 'tomorrow', 'yesterday', 'schedule');
    return isAboutPlay ? matches.filter(isMatchInPlay) : [];
  }
  const latestMatches = uniq(
    listSubjectTeamIds(question).flatMap((teamId) => findLatestMatch(matches, teamId) ?? []),
  );
  // A player's totals lack only the match in play.
  const isPlayerProfile =
    question.teams.length === 0 && !hasTopic(question, 'matchDetail', 'today', 'yesterday');
  return isPlayerProfile ? latestMatches.filter(isMatchInPlay) : latestMatches;
}

/** The named teams, or the two teams of a named match that has not been played. */
function listTeamSections(
  question: ParsedQuestion,
  { scope }: QuestionData,
  namedMatches: Match[],
): FactSection[] {
  const previewedMatches = namedMatches.length === 1 ? namedMatches.filter(isMatchUpcoming) : [];
  const previewedTeams = scope.snapshot.teams.filter(({ id }) =>
    previewedMatches.some((match) => hasTeam(match, id)),
  );
  return uniq([...question.teams, ...previewedTeams]).map((team) => describeTeam(scope, team));
}

/** The sections that `question` asks about, most specific first. */
export async function listFocusSections(
  question: ParsedQuestion,
  data: QuestionData,
): Promise<FactSection[]> {
  const { scope } = data;
  const namedMatches = selectNamedMatches(question, scope.snapshot.matches);
  const matches =
    namedMatches.length > 0
      ? namedMatches
      : selectImpliedMatches(question, scope.snapshot.matches).slice(0, MAX_DETAILED_MATCH_COUNT);
  const matchSections = await describeMatches(data, matches);
  const teamSections = listTeamSections(question, data, namedMatches);
  const rankingSections = listRankingSections(question, data);
  const isAboutMatch =
    namedMatches.length > 0 ||
    (hasTopic(question, 'matchDetail') && !hasTopic(question, 'schedule', 'highest', 'lowest'));

  const sections = [
    ...(hasTopic(question, 'pools') ? describePools(scope, await data.getPoolStandings()) : []),
    ...listForecastSections(question, data),
    ...question.players.map((player) => describePlayer(scope, player)),
    ...(hasTopic(question, 'squad')
      ? question.teams.map((team) => describeSquad(scope, team))
      : []),
    ...listFixtureSections(question, data),
    ...listStandingSections(question, data),
    ...(isAboutMatch
      ? [...matchSections, ...rankingSections, ...teamSections]
      : [...rankingSections, ...teamSections, ...matchSections]),
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}
