import { uniq } from 'es-toolkit';

import type { HistoryMessage } from '../../../../domain/assistant/requests';
import type { Language } from '../../../../domain/language';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import { hasSubject, hasTopic, type ParsedQuestion, parseQuestion } from './parseQuestion';
import { type Entities, recognizeEntities } from './recognizeEntities';
import type { Topic } from './topicKeywords';

/** A question on one of these is complete without a subject. */
const STANDALONE_TOPICS: Topic[] = [
  'title',
  'pools',
  'thirdPlacedTeams',
  'live',
  'today',
  'tomorrow',
  'yesterday',
  'highest',
  'lowest',
];

function inheritSubject(question: ParsedQuestion, previous: ParsedQuestion): ParsedQuestion {
  const refersBack = question.isContinuation || hasTopic(question, 'reference');
  const { match, teams, players, groups, stages, goalCounts } = previous;
  if (!hasSubject(question)) {
    const isStandalone =
      hasTopic(question, ...STANDALONE_TOPICS) && !hasTopic(question, 'reference');
    return isStandalone
      ? question
      : { ...question, match, teams, players, groups, stages, goalCounts };
  }

  // "And against Haiti?" and "did he score in the final?" keep the subject and change the match.
  const namesOpponent = question.teams.length === 1 && hasTopic(question, 'opponent');
  const namesOnlyMatch =
    question.players.length === 0 && (namesOpponent || question.teams.length === 0);
  if (!refersBack || !namesOnlyMatch || question.match) return question;
  return { ...question, players, teams: uniq([...teams.slice(0, 1), ...question.teams]) };
}

/** "And Kane?" repeats the previous question for another subject. */
function inheritTopics(question: ParsedQuestion, previous: ParsedQuestion): ParsedQuestion {
  const hasOwnTopic =
    question.statistics.length > 0 || question.topics.some((topic) => topic !== 'opponent');
  if (!question.isContinuation || !hasSubject(question) || hasOwnTopic) return question;
  return { ...question, topics: previous.topics, statistics: previous.statistics };
}

export function resolveFollowUp(
  question: ParsedQuestion,
  previous: ParsedQuestion | null,
): ParsedQuestion {
  return previous ? inheritSubject(inheritTopics(question, previous), previous) : question;
}

/** The subject of "who is the top scorer?" is the first name in its answer. */
function addAnswerSubject(question: ParsedQuestion, { teams, players }: Entities): ParsedQuestion {
  if (hasSubject(question)) return question;
  return players.length > 0
    ? { ...question, players: players.slice(0, 1) }
    : { ...question, teams: teams.slice(0, 1) };
}

/** Returns the last question of `history`, with the subject that it inherited from earlier ones. */
export function parseHistory(
  history: readonly HistoryMessage[],
  snapshot: TournamentSnapshot,
  language: Language,
): ParsedQuestion | null {
  let question: ParsedQuestion | null = null;
  for (const message of history) {
    if (message.role === 'user') {
      question = resolveFollowUp(parseQuestion(message, snapshot, language), question);
    } else if (question && !hasTopic(question, 'pools')) {
      question = addAnswerSubject(question, recognizeEntities(message.text, snapshot, language));
    }
  }
  return question;
}
