import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import type { Player } from '../../domain/tournament/player';
import { SquadPlayerRow } from './SquadPlayerRow';

interface PlayerSectionProps {
  title: string;
  players: Player[];
}

/** A titled list of one team's players. Renders nothing when `players` is empty. */
export function PlayerSection({ title, players }: PlayerSectionProps): ReactElement | null {
  if (players.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {players.map((player) => (
          <SquadPlayerRow key={player.id} player={player} />
        ))}
      </ListCard>
    </>
  );
}
