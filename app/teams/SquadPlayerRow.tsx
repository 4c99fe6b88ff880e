import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventCount } from '../../components/EventCount';
import { ListRow } from '../../components/ListRow';
import type { Player } from '../../domain/tournament/player';
import { describePlayerTotals } from '../../lib/i18n/playerTotals';
import { ShirtTile } from './ShirtTile';

export function SquadPlayerRow({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, number, club, goals } = player;
  const labelParts = [name, club, ...describePlayerTotals({ goals }, t)];
  if (number !== null) labelParts.push(t('teams.player.shirtNumber', { number }));

  return (
    <ListRow
      title={name}
      subtitle={club}
      accessibilityLabel={labelParts.join(', ')}
      leading={<ShirtTile player={player} size={36} />}
      trailing={goals > 0 && <EventCount type="GOAL" count={goals} />}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}
