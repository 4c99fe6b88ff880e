import { intersectionBy, uniqBy } from 'es-toolkit';

import type { AnswerCard, Grounding } from '../../../../domain/assistant/chatMessage';
import type { FactSection } from '../facts/factSection';
import type { Context } from './buildContext';

const MAX_CARD_COUNT = 3;

function selectSource([firstSection]: readonly FactSection[]): Grounding['source'] {
  if (!firstSection) return null;
  if (firstSection.kind === 'pool') return 'POOLS';
  return firstSection.kind === 'match' ? 'MATCH' : 'TOURNAMENT';
}

/** The cards of the leading kind of section. A list yields only the entries that were asked about. */
function selectCards(sections: readonly FactSection[]): AnswerCard[] {
  const listCards = (kinds: (FactSection['kind'] | undefined)[]): AnswerCard[] =>
    sections.filter(({ kind }) => kinds.includes(kind)).flatMap(({ cards }) => cards);
  const leadingCards = listCards([sections[0]?.kind]);
  const subjectCards = intersectionBy(
    leadingCards,
    listCards(['match', 'team', 'player']),
    ({ id }) => id,
  );
  const cards = subjectCards.length > 0 ? subjectCards : leadingCards;
  return uniqBy(cards, ({ id }) => id).slice(0, MAX_CARD_COUNT);
}

export function deriveGrounding(context: Context, toolSections: readonly FactSection[]): Grounding {
  const subjectSections = [...toolSections, ...context.focusSections];
  return {
    cards: selectCards(subjectSections),
    source: selectSource(subjectSections),
    usesForecast: [...toolSections, ...context.sections].some(({ kind }) => kind === 'forecast'),
  };
}
