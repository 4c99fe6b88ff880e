import type { ReactElement } from 'react';

import { IconTile } from '../../components/IconTile';
import type { TournamentFinish } from '../../domain/bracket/tournamentFinish';

interface FinishIconProps {
  /** Null while other results decide whether the team has another match. */
  finish: TournamentFinish | null;
  size?: number;
}

export function FinishIcon({ finish, size }: FinishIconProps): ReactElement {
  if (finish === null) return <IconTile icon="hourglass" accent="matches" size={size} />;
  if (finish === 'CHAMPION') return <IconTile icon="trophy" accent="pools" size={size} />;
  if (finish === 'RUNNER_UP' || finish === 'THIRD_PLACE') {
    return <IconTile icon="medal" accent="pools" size={size} />;
  }
  return <IconTile icon="flag" accent="matches" size={size} />;
}
