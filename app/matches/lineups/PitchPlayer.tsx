import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EventIcon } from '../../../components/EventIcon';
import { SpringPressable } from '../../../components/SpringPressable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { shortenPlayerName } from '../../../domain/matchCentre/lineup';
import type { Side } from '../../../domain/tournament/match';
import type { MatchEvent } from '../../../domain/tournament/matchEvent';
import type { Player } from '../../../domain/tournament/player';
import { useTheme } from '../../../hooks/useTheme';
import { ShirtNumber } from './ShirtNumber';

interface PitchPlayerProps {
  player: Player;
  side: Side;
  isCaptain: boolean;
  events: MatchEvent[];
}

export function PitchPlayer({ player, side, isCaptain, events }: PitchPlayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const name = shortenPlayerName(player.name);
  const playerEvents = events.filter(
    ({ playerId, replacedPlayerId }) => playerId === player.id || replacedPlayerId === player.id,
  );
  const eventLabels = playerEvents.map(({ type }) => t(`matches.events.${type}`));

  return (
    <SpringPressable
      aria-label={[player.name, ...eventLabels].join(', ')}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
      style={styles.player}
    >
      <View>
        <ShirtNumber number={player.number} side={side} />
        <View style={styles.badges}>
          {playerEvents.map(({ id, type }) => (
            <View key={id} style={[styles.badge, { backgroundColor: colors.surface }]}>
              <EventIcon type={type} size={13} />
            </View>
          ))}
        </View>
      </View>
      <AppText
        variant="caption"
        color="onDark"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {isCaptain ? t('matches.lineups.captain', { name }) : name}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  player: {
    minWidth: 52,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
  },
  badges: { position: 'absolute', top: -6, left: 23, flexDirection: 'row' },
  badge: {
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -5,
    borderRadius: RADIUS.pill,
  },
});
