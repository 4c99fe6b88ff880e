import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Player } from '../../domain/tournament/player';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectTeam } from '../../store/tournament';

/** The luminance at which `onAccent` and `onDark` text have equal contrast. */
const LIGHT_COLOR_LUMINANCE = 0.18;

/** Approximates the WCAG relative luminance of a six-digit hex colour. */
function computeLuminance(hexColor: string): number {
  const getChannel = (index: number): number =>
    (parseInt(hexColor.slice(index, index + 2), 16) / 255) ** 2.2;
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** The player's shirt number on the team's colours. */
export function ShirtTile({ player, size }: { player: Player; size: number }): ReactElement {
  const { colors } = useTheme();
  const teamColors = useAppSelector((state) => selectTeam(state, player.teamId)?.colors);
  const [shirtColor = colors.surfaceVariant, trimColor = colors.outline] = teamColors ?? [];
  const textColor = computeLuminance(shirtColor) > LIGHT_COLOR_LUMINANCE ? 'onAccent' : 'onDark';
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    borderColor: colors.outline,
    backgroundColor: shirtColor,
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <View style={styles.number}>
        {player.number === null ? (
          <Icon name="shirt" size={size / 2} color={textColor} />
        ) : (
          <AppText
            variant="rowValue"
            color={textColor}
            allowFontScaling={false}
            style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
          >
            {player.number}
          </AppText>
        )}
      </View>
      <View style={{ height: size / 10, backgroundColor: trimColor }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth },
  number: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
