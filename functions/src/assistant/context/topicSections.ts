import { uniq } from 'es-toolkit';

import { DAY_MS } from '../../../../domain/time';
import {
  findNextMatch,
  isMatchRemaining,
  isMatchUpcoming,
  type Match,
} from '../../../../domain/tournament/match';
import { describeFixtures } from '../facts/describeFixtures';
import { describeForecast, describeTitleProbabilities } from '../facts/describeForecast';
import { describeRanking, type RankingQuery } from '../facts/describeRanking';
import { describeGroup, describeThirdPlacedTeams } from '../facts/describeStandings';
import type { FactSection } from '../facts/factSection';
import type { Statistic } from '../facts/statisticLabels';
import { hasSubject, hasTopic, type ParsedQuestion } from '../question/parseQuestion';
import type { QuestionData } from './questionData';
import { listSubjectTeamIds, selectNamedMatches } from './selectMatches';

const MAX_LISTED_MATCH_COUNT = 6;
const DEFAULT_STATISTICS: Statistic[] = ['goals', 'goalsFor'];
const DAY_OFFSETS = [
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
] as const;

function listNamedDays(question: ParsedQuestion, { scope, now }: QuestionData): string[] {
  return DAY_OFFSETS.filter(([topic]) => hasTopic(question, topic)).map(([, dayOffset]) =>
    scope.formatDay(now + dayOffset * DAY_MS),
  );
}

function listDayMatches({ scope }: QuestionData, day: string): Match[] {
  return scope.snapshot.matches.filter(({ kickoffUtc }) => scope.formatDay(kickoffUtc) === day);
}

export function listFixtureSections(question: ParsedQuestion, data: QuestionData): FactSection[] {
  const { scope } = data;
  if (hasSubject(question)) return [];
  const days = listNamedDays(question, data);
  if (days.length > 0) {
    return days.map((day) => describeFixtures(scope, day, listDayMatches(data, day)));
  }
  if (!hasTopic(question, 'schedule')) return [];
  const matches = scope.snapshot.matches.filter(isMatchUpcoming).slice(0, MAX_LISTED_MATCH_COUNT);
  return [describeFixtures(scope, scope.getLabel('upcomingMatches'), matches)];
}

export function listForecastSections(question: ParsedQuestion, data: QuestionData): FactSection[] {
  const { scope, isPremium } = data;
  const { matches } = scope.snapshot;
  const namedMatches = selectNamedMatches(question, matches);
  // "Can Japan beat Brazil?" has no forecast keyword, but names one match that is still to come.
  const isPreview =
    namedMatches.length === 1 &&
    namedMatches.every(isMatchUpcoming) &&
    !hasTopic(question, 'schedule', 'firstMatch');
  const isReview =
    namedMatches.length > 0 && namedMatches.every(({ status }) => status === 'FINISHED');
  if (isReview || !(isPreview || hasTopic(question, 'forecast', 'title'))) return [];
  if (!matches.some(isMatchRemaining)) return [];

  const dayMatches = listNamedDays(question, data).flatMap((day) => listDayMatches(data, day));
  const nextMatches = listSubjectTeamIds(question).flatMap(
    (teamId) => findNextMatch(matches, teamId) ?? [],
  );
  const forecastMatches =
    [namedMatches, nextMatches, dayMatches].find((list) => list.length > 0) ?? [];
  const matchSections = uniq(forecastMatches)
    .filter(isMatchRemaining)
    .slice(0, MAX_LISTED_MATCH_COUNT)
    .flatMap((match) => describeForecast(scope, match, { hasSuggestedScore: isPremium }));
  if (matchSections.length > 0 && !hasTopic(question, 'title')) return matchSections;
  return [describeTitleProbabilities(scope, data.getTitleProbabilities()), ...matchSections];
}

export function listRankingSections(
  question: ParsedQuestion,
  { scope }: QuestionData,
): FactSection[] {
  const hasStatistic = question.statistics.length > 0;
  const isSuperlative = hasTopic(question, 'highest', 'lowest');
  const hasOtherFocus =
    hasSubject(question) || hasTopic(question, 'forecast', 'title', 'pools', 'thirdPlacedTeams');
  const isRanking = hasOtherFocus ? isSuperlative && hasStatistic : isSuperlative || hasStatistic;
  if (!isRanking) return [];

  const order = hasTopic(question, 'lowest') ? 'lowest' : 'highest';
  const statistics = hasStatistic ? question.statistics : DEFAULT_STATISTICS;
  const listRankings = (subject: RankingQuery['subject'], teamId?: string): FactSection[] =>
    statistics.flatMap((statistic) =>
      describeRanking(scope, { subject, statistic, order, teamId }),
    );
  const playerRankings = [
    ...question.teams.flatMap(({ id }) => listRankings('players', id)),
    ...listRankings('players'),
  ];
  const otherRankings = [...listRankings('matches'), ...listRankings('teams')];
  return hasTopic(question, 'teams')
    ? [...otherRankings, ...playerRankings]
    : [...playerRankings, ...otherRankings];
}

export function listStandingSections(
  question: ParsedQuestion,
  { scope }: QuestionData,
): FactSection[] {
  const teamGroups = hasTopic(question, 'standings')
    ? question.teams.flatMap(({ group }) => group ?? [])
    : [];
  const groupSections = uniq([...question.groups, ...teamGroups]).map((group) =>
    describeGroup(scope, group),
  );
  return hasTopic(question, 'thirdPlacedTeams')
    ? [describeThirdPlacedTeams(scope), ...groupSections]
    : groupSections;
}
