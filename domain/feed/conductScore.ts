import { groupBy } from '../collections';
import type { FeedEvent } from './feedDocument';

const DEDUCTIONS = { yellow: 1, secondYellow: 3, directRed: 4, yellowAndDirectRed: 5 };

function getDeduction(cardsOfPerson: FeedEvent[]): number {
  const redCard = cardsOfPerson.find(({ type }) => type === 'RED');
  if (!redCard) return DEDUCTIONS.yellow;
  if (redCard.isSecondYellow) return DEDUCTIONS.secondYellow;
  const hasYellowCard = cardsOfPerson.some(({ type }) => type === 'YELLOW');
  return hasYellowCard ? DEDUCTIONS.yellowAndDirectRed : DEDUCTIONS.directRed;
}

/** A team's conduct score in one match: one deduction per person, staff included. */
export function computeConductScore(events: readonly FeedEvent[], teamId: string | null): number {
  const cards = events.filter(
    (event) => event.teamId === teamId && (event.type === 'YELLOW' || event.type === 'RED'),
  );
  // The feed does not identify staff, so each staff card counts as another person's.
  const cardsByPerson = groupBy(cards, (card) => card.playerId ?? card.id);
  return [...cardsByPerson.values()].reduce(
    (score, cardsOfPerson) => score - getDeduction(cardsOfPerson),
    0,
  );
}
