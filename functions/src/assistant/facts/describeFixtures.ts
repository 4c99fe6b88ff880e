import { sumBy } from 'es-toolkit';

import { getMatchNumber } from '../../../../domain/bracket/slot';
import { groupBy } from '../../../../domain/collections';
import { isMatchInPlay, isMatchUpcoming, type Match } from '../../../../domain/tournament/match';
import type { FactScope } from './factScope';
import { createFacts, type FactSection } from './factSection';
import { formatFixture, formatKickoff, formatScoreline, formatStage } from './matchText';

/** A finished match has no time, city or number, which saves a third of the schedule's tokens. */
function formatScheduleEntry(scope: FactScope, match: Match): string {
  const scoreline = formatScoreline(scope, match);
  if (match.status === 'FINISHED') return scoreline;
  const reference = match.group
    ? formatStage(scope, match)
    : scope.getLabel('matchNumber', { number: getMatchNumber(match.id) });
  const time = match.isKickoffConfirmed ? `${scope.formatTime(match.kickoffUtc)} ` : '';
  return `${time}${scoreline} (${reference}, ${scope.getCityName(match)})`;
}

/** Every match, with one fact per day and stage. */
export function describeSchedule(scope: FactScope): FactSection {
  const matchesByDay = groupBy(
    scope.snapshot.matches,
    ({ kickoffUtc, stage }) => `${scope.formatDay(kickoffUtc)}, ${scope.getLabel(stage)}`,
  );
  return {
    kind: 'fixtures',
    title: scope.getLabel('fixtures'),
    cards: [],
    facts: [...matchesByDay].map(([label, matches]) => ({
      label,
      value: matches.map((match) => formatScheduleEntry(scope, match)).join('; '),
    })),
  };
}

export function describeFixtures(
  scope: FactScope,
  title: string,
  matches: readonly Match[],
): FactSection {
  const facts = matches.map((match) => ({
    label: formatScoreline(scope, match),
    value: formatKickoff(scope, match),
  }));
  return {
    kind: 'fixtures',
    title,
    cards: matches.map(({ id }) => ({ type: 'MATCH', id })),
    facts:
      facts.length > 0 ? facts : createFacts(scope.getLabel('fixtures'), scope.getLabel('noMatch')),
  };
}

export function describeOverview(scope: FactScope, now: number): FactSection {
  const { getLabel, snapshot } = scope;
  const finishedMatches = snapshot.matches.filter(({ status }) => status === 'FINISHED');
  const goalCount = sumBy(
    finishedMatches,
    (match) => (match.homeGoals ?? 0) + (match.awayGoals ?? 0),
  );
  const championId = snapshot.matches.find(({ stage }) => stage === 'FINAL')?.winnerTeamId;
  const liveScorelines = snapshot.matches
    .filter(isMatchInPlay)
    .map((match) => formatScoreline(scope, match));
  const nextMatch = snapshot.matches.find(isMatchUpcoming);
  return {
    kind: 'overview',
    title: getLabel('overview'),
    cards: [],
    facts: [
      ...createFacts(getLabel('champion'), championId && scope.getTeamName(championId)),
      ...createFacts(getLabel('liveMatch'), liveScorelines.join('; ')),
      ...createFacts(getLabel('nextMatch'), nextMatch && formatFixture(scope, nextMatch)),
      {
        label: getLabel('matchesPlayed'),
        value: `${finishedMatches.length}/${snapshot.matches.length}`,
      },
      { label: getLabel('goals'), value: `${goalCount}` },
      {
        label: getLabel('currentTime'),
        value: `${scope.formatFullDate(now)} ${scope.formatTime(now)} (${scope.timeZone})`,
      },
    ],
  };
}
