import type { AnswerCard } from '../../../../domain/assistant/chatMessage';

export interface Fact {
  label: string;
  value: string;
}

/** Facts about one subject, in the reader's language. */
export interface FactSection {
  kind:
    | 'overview'
    | 'fixtures'
    | 'standings'
    | 'match'
    | 'team'
    | 'squad'
    | 'player'
    | 'ranking'
    | 'forecast'
    | 'pool';
  title: string;
  facts: Fact[];
  cards: AnswerCard[];
}

/** Returns no fact for a missing or empty value, so that the data never states a placeholder. */
export function createFacts(label: string, value: string | null | undefined): Fact[] {
  return value ? [{ label, value }] : [];
}

export function formatFactSections(sections: readonly FactSection[]): string {
  return sections
    .map(({ title, facts }) =>
      [`## ${title}`, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
    )
    .join('\n\n');
}
