import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { POSITIONS } from '../../domain/tournament/player';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlayers } from '../../store/tournament';
import { PlayerSection } from './PlayerSection';

export function TeamSquadTab({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const squad = useAppSelector(selectPlayers)
    .filter((player) => player.teamId === teamId)
    .sort((first, second) => (first.number ?? 0) - (second.number ?? 0));
  return (
    <>
      {POSITIONS.map((position) => (
        <PlayerSection
          key={position}
          title={t(`teams.positions.${position}`)}
          players={squad.filter((player) => player.position === position)}
        />
      ))}
    </>
  );
}
