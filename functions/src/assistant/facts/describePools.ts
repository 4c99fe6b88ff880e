import type { RankedMember } from '../../../../domain/pools/ranking';
import { EXACT_SCORE_POINTS } from '../../../../domain/pools/scoring';
import { isMatchRemaining } from '../../../../domain/tournament/match';
import type { FactScope } from './factScope';
import { createFacts, type Fact, type FactSection } from './factSection';

/** One pool of the asker. It holds totals only, and no prediction. */
export interface PoolStanding {
  /** Null for the global pool. */
  name: string | null;
  ownMember: RankedMember;
  leaders: RankedMember[];
}

function describePool(scope: FactScope, { name, ownMember, leaders }: PoolStanding): FactSection {
  const { getLabel } = scope;
  const remainingMatches = scope.snapshot.matches.filter(isMatchRemaining);
  const leaderPoints = leaders[0]?.points ?? ownMember.points;
  // Users choose these names, so they are quoted to set them apart from the data around them.
  const title =
    name === null ? getLabel('globalPool') : `${getLabel('pool')} ${JSON.stringify(name)}`;
  const createLeaderFact = (member: RankedMember): Fact => ({
    label: `${member.rank}. ${JSON.stringify(member.displayName)}`,
    value: getLabel('memberRow', member),
  });
  return {
    kind: 'pool',
    title,
    cards: [],
    facts: [
      {
        label: getLabel('you'),
        value: `${getLabel('rank', ownMember)}, ${getLabel('memberRow', ownMember)}`,
      },
      { label: getLabel('pointsBehind'), value: `${leaderPoints - ownMember.points}` },
      {
        label: getLabel('pointsAvailable'),
        value: `${remainingMatches.length * EXACT_SCORE_POINTS}`,
      },
      ...leaders.map(createLeaderFact),
    ],
  };
}

/** `standings` is null for a guest. */
export function describePools(scope: FactScope, standings: PoolStanding[] | null): FactSection[] {
  if (standings) return standings.map((standing) => describePool(scope, standing));
  const facts = createFacts(scope.getLabel('status'), scope.getLabel('signInRequired'));
  return [{ kind: 'pool', title: scope.getLabel('pools'), cards: [], facts }];
}
