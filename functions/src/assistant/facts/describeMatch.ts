import { formatScore, type Match } from '../../../../domain/tournament/match';
import type { FactScope } from './factScope';
import { createFacts, type FactSection } from './factSection';
import type { MatchContent } from './matchContent';
import { listDigestFacts, listParticipantFacts, listTacticalFacts } from './matchDetailFacts';
import { listKeyEventFacts, listMinorEventFacts } from './matchEventFacts';
import { formatKickoff, formatScoreline, formatStage } from './matchText';

/** Everything known about one match, with the decisive facts first. */
export function describeMatch(
  scope: FactScope,
  match: Match,
  { events, details }: MatchContent,
): FactSection {
  const { getLabel } = scope;
  const { winnerTeamId, halfTimeScore } = match;
  const regulationScore = match.hasExtraTime ? match.regulationScore : null;
  return {
    kind: 'match',
    title: formatScoreline(scope, match),
    cards: [{ type: 'MATCH', id: match.id }],
    facts: [
      ...createFacts(getLabel('winner'), winnerTeamId && scope.getTeamName(winnerTeamId)),
      ...listKeyEventFacts(scope, events),
      ...(details ? listTacticalFacts(scope, match, details) : []),
      { label: getLabel('stage'), value: formatStage(scope, match) },
      { label: getLabel('kickoff'), value: formatKickoff(scope, match) },
      { label: getLabel('venue'), value: `${match.venue}, ${scope.getCityName(match)}` },
      ...createFacts(getLabel('halfTimeScore'), halfTimeScore && formatScore(halfTimeScore)),
      ...createFacts(getLabel('regulationScore'), regulationScore && formatScore(regulationScore)),
      ...listMinorEventFacts(scope, events),
      ...(details ? listParticipantFacts(scope, match, details) : []),
    ],
  };
}

/** The key events and the lineups, in about a third of the tokens of `describeMatch`. */
export function describeMatchDigest(
  scope: FactScope,
  match: Match,
  { events, details }: MatchContent,
): FactSection {
  return {
    kind: 'match',
    title: formatScoreline(scope, match),
    cards: [{ type: 'MATCH', id: match.id }],
    facts: [
      ...listKeyEventFacts(scope, events),
      ...(details ? listDigestFacts(scope, match, details) : []),
    ],
  };
}
