import type { Match, MatchGoal } from '../../../../domain/tournament/match';
import {
  formatMatchMinute,
  isGoalEvent,
  type MatchEvent,
} from '../../../../domain/tournament/matchEvent';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';
import { appendNotes, formatScoreline } from './matchText';

type EventFields = MatchGoal & Partial<MatchEvent>;

/** `Julio Enciso 42' (Paraguay, assist Matías Galarza)` */
function formatEvent(scope: FactScope, event: EventFields): string {
  const { getLabel, getPlayerName } = scope;
  const { type, detail, assistPlayerId, replacedPlayerId } = event;
  const notes = [scope.getTeamName(event.teamId)];
  if (type === 'OWN_GOAL' || type === 'PENALTY_GOAL') notes.push(getLabel(type));
  if (detail) notes.push(getLabel(detail));
  if (assistPlayerId) notes.push(getLabel('assist', { name: getPlayerName(assistPlayerId) }));
  if (replacedPlayerId) {
    notes.push(getLabel('replacing', { name: getPlayerName(replacedPlayerId) }));
  }
  const name = event.playerName || getLabel('staff');
  return appendNotes(`${name} ${formatMatchMinute(event.minute, event.addedMinute)}`, notes);
}

function formatEvents(scope: FactScope, events: readonly EventFields[]): string {
  return events.map((event) => formatEvent(scope, event)).join('; ');
}

/** The goals of `matches`, from the match documents alone, which have no assists. */
export function describeGoals(scope: FactScope, matches: readonly Match[]): FactSection {
  const facts = matches.flatMap((match) =>
    createFacts(formatScoreline(scope, match), formatEvents(scope, match.goals)),
  );
  return { kind: 'fixtures', title: scope.getLabel('goals'), cards: [], facts };
}

/** Goals and red cards. */
export function listKeyEventFacts(scope: FactScope, events: readonly MatchEvent[]): Fact[] {
  const redCards = events.filter(({ type }) => type === 'RED');
  return [
    ...createFacts(scope.getLabel('goals'), formatEvents(scope, events.filter(isGoalEvent))),
    ...createFacts(scope.getLabel('red'), formatEvents(scope, redCards)),
  ];
}

/** Yellow cards and substitutions. */
export function listMinorEventFacts(scope: FactScope, events: readonly MatchEvent[]): Fact[] {
  const yellowCards = events.filter(({ type }) => type === 'YELLOW');
  const substitutions = events.filter(({ type }) => type === 'SUB');
  return [
    ...createFacts(scope.getLabel('yellow'), formatEvents(scope, yellowCards)),
    ...createFacts(scope.getLabel('substitutions'), formatEvents(scope, substitutions)),
  ];
}
