import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EventIcon } from '../../components/EventIcon';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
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
      trailing={
        goals > 0 && (
          <View style={styles.goals}>
            <EventIcon type="GOAL" size={16} />
            <AppText variant="rowValue">{goals}</AppText>
          </View>
        )
      }
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}

const styles = StyleSheet.create({
  goals: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
