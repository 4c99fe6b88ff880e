import type { HistoryMessage } from '../../../../domain/assistant/requests';
import type { Language } from '../../../../domain/language';
import { normalizeSearchText } from '../../../../domain/text';
import type { Match, Stage } from '../../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import type { Team } from '../../../../domain/tournament/team';
import type { Statistic } from '../facts/statisticLabels';
import { type Entities, findAmbiguousTeams, recognizeEntities } from './recognizeEntities';
import { findStages } from './stageKeywords';
import { findStatistics } from './statisticKeywords';
import { findTopics, type Topic } from './topicKeywords';

// These bound the context of a question that lists many names.
const MAX_TEAM_COUNT = 4;
const MAX_PLAYER_COUNT = 4;
const MAX_STATISTIC_COUNT = 3;

const GROUP_PATTERN = /\b(?:group|grupo) ([a-z])\b/g;
/** Matches `7 1`, `7x1` and `7 a 1` in normalized text, but not the formation `4 3 3`. */
const SCORE_PATTERN = /(?<!\d )\b(\d)(?: | ?[ax] ?)(\d)\b(?! \d)/;
const CONTINUATION_PATTERN = /^(and|what about|how about|e|y) /;

export interface ParsedQuestion extends Entities {
  /** Teams that the question may name. They get no cards. */
  ambiguousTeams: Team[];
  /** The match from whose screen the question was asked. */
  match: Match | undefined;
  groups: string[];
  stages: Stage[];
  /** The two numbers of a score in the question, in either order; otherwise empty. */
  goalCounts: number[];
  topics: Topic[];
  statistics: Statistic[];
  /** True for a question such as "and France?". */
  isContinuation: boolean;
}

export function hasTopic(question: ParsedQuestion, ...topics: Topic[]): boolean {
  return topics.some((topic) => question.topics.includes(topic));
}

export function hasSubject({ match, teams, players, groups, stages }: ParsedQuestion): boolean {
  return match !== undefined || [...teams, ...players, ...groups, ...stages].length > 0;
}

function findGroups(normalizedText: string, teams: readonly Team[]): string[] {
  return [...normalizedText.matchAll(GROUP_PATTERN)]
    .map(([, letter = '']) => letter.toUpperCase())
    .filter((letter) => teams.some(({ group }) => group === letter));
}

export function parseQuestion(
  { text, matchId }: Pick<HistoryMessage, 'text' | 'matchId'>,
  snapshot: TournamentSnapshot,
  language: Language,
): ParsedQuestion {
  const normalizedText = normalizeSearchText(text);
  const { teams, players } = recognizeEntities(text, snapshot, language);
  return {
    teams: teams.slice(0, MAX_TEAM_COUNT),
    players: players.slice(0, MAX_PLAYER_COUNT),
    ambiguousTeams: findAmbiguousTeams(text, snapshot, language).slice(0, MAX_TEAM_COUNT),
    match: snapshot.matches.find(({ id }) => id === matchId),
    groups: findGroups(normalizedText, snapshot.teams),
    stages: findStages(text),
    goalCounts: SCORE_PATTERN.exec(normalizedText)?.slice(1).map(Number) ?? [],
    topics: findTopics(text),
    statistics: findStatistics(text).slice(0, MAX_STATISTIC_COUNT),
    isContinuation: CONTINUATION_PATTERN.test(normalizedText),
  };
}
