import { uniq } from 'es-toolkit';

import { hasTeam, isMatchUpcoming, type Match } from '../../../../domain/tournament/match';
import { describeFixtures } from '../facts/describeFixtures';
import { describeMatch } from '../facts/describeMatch';
import { describePlayer } from '../facts/describePlayer';
import { describePools } from '../facts/describePools';
import { describeSquad, describeTeam } from '../facts/describeTeam';
import type { FactSection } from '../facts/factSection';
import { hasTopic, type ParsedQuestion } from '../question/parseQuestion';
import type { QuestionData } from './questionData';
import {
  isAboutOneMatch,
  MAX_DETAILED_MATCH_COUNT,
  selectImpliedMatches,
  selectNamedMatches,
} from './selectMatches';
import {
  listFixtureSections,
  listForecastSections,
  listRankingSections,
  listStandingSections,
} from './topicSections';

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
  const { matches } = scope.snapshot;
  const namedMatches = selectNamedMatches(question, matches);
  const hasNamedMatch = namedMatches.length > 0;
  const matchSections = await describeMatches(
    data,
    hasNamedMatch ? namedMatches : selectImpliedMatches(question, matches),
  );
  const forecastSections = listForecastSections(question, data);
  const isMatchLeading =
    forecastSections.length === 0 && (hasNamedMatch || isAboutOneMatch(question));

  const sections = [
    ...(hasTopic(question, 'pools') ? describePools(scope, await data.getPoolStandings()) : []),
    ...question.players.map((player) => describePlayer(scope, player)),
    ...(hasTopic(question, 'squad')
      ? question.teams.map((team) => describeSquad(scope, team))
      : []),
    ...(isMatchLeading ? matchSections : []),
    ...listRankingSections(question, data),
    ...forecastSections,
    ...listFixtureSections(question, data),
    ...listStandingSections(question, data),
    ...listTeamSections(question, data, namedMatches),
    ...(isMatchLeading ? [] : matchSections),
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}
