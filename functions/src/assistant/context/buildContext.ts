import { uniq, uniqBy } from 'es-toolkit';

import type { AskRequest } from '../../../../domain/assistant/requests';
import { describeOverview, describeSchedule } from '../facts/describeFixtures';
import { describeGroup, describeThirdPlacedTeams } from '../facts/describeStandings';
import { type FactSection, formatFactSections } from '../facts/factSection';
import { parseHistory, resolveFollowUp } from '../question/followUp';
import { hasSubject, type ParsedQuestion, parseQuestion } from '../question/parseQuestion';
import { listFocusSections } from './focusSections';
import type { QuestionData } from './questionData';
import { listRelatedSections } from './relatedSections';

export type Question = Pick<AskRequest, 'question' | 'matchId' | 'history' | 'language'>;

export interface Context {
  /** The sections retrieved for this question. */
  focusSections: FactSection[];
  /** Those, followed by the base, the previous question's and the related sections. */
  sections: FactSection[];
}

/** The time, the fixtures and the standings. */
export function listBaseSections({ scope, now }: QuestionData): FactSection[] {
  const groups = uniq(scope.snapshot.standings.map(({ group }) => group));
  const sections = [
    describeOverview(scope, now),
    describeSchedule(scope),
    ...groups.map((group) => describeGroup(scope, group)),
    describeThirdPlacedTeams(scope),
  ];
  return sections.filter(({ facts }) => facts.length > 0);
}

function isRecognized(question: ParsedQuestion): boolean {
  return (
    hasSubject(question) ||
    question.isContinuation ||
    [...question.topics, ...question.statistics].length > 0
  );
}

/** The full description of a match and its digest have one key, so that only the first is kept. */
function getSectionKey(section: FactSection): string | undefined {
  return section.kind === 'match' ? section.cards[0]?.id : formatFactSections([section]);
}

export async function buildContext(
  { question, matchId, history, language }: Question,
  data: QuestionData,
): Promise<Context> {
  const { snapshot } = data.scope;
  const previous = parseHistory(history, snapshot, language);
  const current = parseQuestion({ text: question, matchId }, snapshot, language);
  const resolved = resolveFollowUp(current, previous);

  // A question without a known word may be on another subject, so it inherits no focus or cards.
  const focusSections = isRecognized(current) ? await listFocusSections(resolved, data) : [];
  // An earlier forecast is left out, since it would put the forecast notice on this answer too.
  const previousSections = previous ? await listFocusSections(previous, data) : [];
  const sections = [
    ...focusSections,
    ...listBaseSections(data),
    ...previousSections.filter(({ kind }) => kind !== 'forecast'),
    ...(await listRelatedSections(resolved, data)),
  ];
  return { focusSections, sections: uniqBy(sections, getSectionKey) };
}
