import { teamStatsSchema } from '../../../../domain/tournament/matchDetails';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';
import { appendNotes } from './matchText';
import { type Candidate, listCandidates, type RankingSubject } from './rankingCandidates';
import { type Statistic, STATISTICS } from './statisticLabels';

const MAX_ROW_COUNT = 10;
const LEADER_COUNT = 3;
/** The statistics whose lowest value is a record too. */
const TWO_SIDED_STATISTICS: Statistic[] = ['age', 'goalsFor', 'goalsAgainst', 'possessionPercent'];

export interface RankingQuery {
  subject: RankingSubject;
  statistic: Statistic;
  order: 'highest' | 'lowest';
  /** Limits a ranking of players to one team. */
  teamId?: string;
}

interface RankingRow {
  candidate: Candidate;
  value: number;
}

function rankCandidates(candidates: Candidate[], { statistic, order }: RankingQuery): RankingRow[] {
  const rows = candidates
    .map((candidate) => ({ candidate, value: candidate.values[statistic] }))
    .filter((row): row is RankingRow => row.value !== undefined);
  if (order === 'lowest') return rows.sort((first, second) => first.value - second.value);
  return rows.filter(({ value }) => value > 0).sort((first, second) => second.value - first.value);
}

function formatStatisticLabel(
  { getLabel }: FactScope,
  { subject, statistic }: RankingQuery,
): string {
  const label = getLabel(statistic);
  const isAverage = subject === 'teams' && statistic in teamStatsSchema.shape;
  return isAverage ? getLabel('average', { label }) : label;
}

function listRowFacts(scope: FactScope, statistic: Statistic, rows: RankingRow[]): Fact[] {
  if (rows.length === 0) return createFacts(scope.getLabel(statistic), scope.getLabel('noData'));
  const listedRows = rows.slice(0, MAX_ROW_COUNT);
  const tiedRows = rows
    .slice(MAX_ROW_COUNT)
    .filter(({ value }) => value === listedRows.at(-1)?.value);
  return [
    ...listedRows.map(({ candidate, value }) => ({
      label: candidate.name,
      value: scope.formatStatistic(statistic, value),
    })),
    ...createFacts(scope.getLabel('moreTied'), tiedRows.length > 0 ? `${tiedRows.length}` : null),
  ];
}

/** Returns no section when no candidate of `query.subject` has the statistic. */
export function describeRanking(scope: FactScope, query: RankingQuery): FactSection[] {
  const { subject, statistic, order, teamId } = query;
  const candidates = listCandidates(scope, subject, teamId);
  if (candidates.every(({ values }) => values[statistic] === undefined)) return [];

  const rows = rankCandidates(candidates, query);
  const subjectName = teamId ? scope.getTeamName(teamId) : scope.getLabel(subject);
  const title = `${formatStatisticLabel(scope, query)} (${subjectName}, ${scope.getLabel(order)})`;
  const cards = rows.slice(0, MAX_ROW_COUNT).map(({ candidate }) => candidate.card);
  return [{ kind: 'ranking', title, cards, facts: listRowFacts(scope, statistic, rows) }];
}

/** The first entries of every ranking, which answer a question whose statistic is not recognized. */
export function describeLeaders(scope: FactScope, subject: RankingSubject): FactSection {
  const candidates = listCandidates(scope, subject);
  const queries = [
    ...STATISTICS.map((statistic): RankingQuery => ({ subject, statistic, order: 'highest' })),
    ...TWO_SIDED_STATISTICS.map((statistic): RankingQuery => ({
      subject,
      statistic,
      order: 'lowest',
    })),
  ];
  const facts = queries.flatMap((query) => {
    const leaders = rankCandidates(candidates, query)
      .slice(0, LEADER_COUNT)
      .map(
        ({ candidate, value }) =>
          `${candidate.name} ${scope.formatStatistic(query.statistic, value)}`,
      );
    const orderNotes = query.order === 'lowest' ? [scope.getLabel('lowest')] : [];
    return createFacts(
      appendNotes(formatStatisticLabel(scope, query), orderNotes),
      leaders.join('; '),
    );
  });
  const title = scope.getLabel('leaders', {
    count: LEADER_COUNT,
    subject: scope.getLabel(subject),
  });
  return { kind: 'ranking', title, cards: [], facts };
}
