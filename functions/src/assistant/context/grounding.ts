import { uniqBy } from 'es-toolkit';

import type { AnswerCard, Grounding } from '../../../../domain/assistant/chatMessage';
import type { FactSection } from '../facts/factSection';

const MAX_CARD_COUNT = 3;

function selectSource([firstSection]: readonly FactSection[]): Grounding['source'] {
  if (!firstSection) return null;
  if (firstSection.kind === 'pool') return 'POOLS';
  return firstSection.kind === 'match' ? 'MATCH' : 'TOURNAMENT';
}

/** Sections on one subject outrank lists, and a leading match stands for its two teams. */
function selectCards(sections: readonly FactSection[]): AnswerCard[] {
  if (sections[0]?.kind === 'pool') return [];
  const subjectCards = sections
    .filter(({ cards }) => cards.length === 1)
    .flatMap(({ cards }) => cards);
  const cards = subjectCards.length > 0 ? subjectCards : (sections[0]?.cards ?? []);
  const isAboutMatch = cards[0]?.type === 'MATCH';
  return uniqBy(cards, ({ id }) => id)
    .filter(({ type }) => !isAboutMatch || type !== 'TEAM')
    .slice(0, MAX_CARD_COUNT);
}

/** `sections` are those retrieved for the answer, most relevant first. */
export function deriveGrounding(sections: readonly FactSection[]): Grounding {
  return {
    cards: selectCards(sections),
    source: selectSource(sections),
    usesForecast: sections.some(({ kind }) => kind === 'forecast'),
  };
}
