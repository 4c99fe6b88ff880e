import type { ReactElement } from 'react';

import type { Match } from '../domain/tournament/match';
import { ListCard } from './ListCard';
import { MatchRow } from './MatchRow';

interface MatchListCardProps {
  matches: Match[];
  hasDates?: boolean;
}

export function MatchListCard({ matches, hasDates }: MatchListCardProps): ReactElement {
  return (
    <ListCard>
      {matches.map((match) => (
        <MatchRow key={match.id} match={match} hasDate={hasDates} />
      ))}
    </ListCard>
  );
}
