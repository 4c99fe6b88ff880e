import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Accent, ACCENT_FILLS, applyOpacity } from '../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  accent: Accent;
  size?: number;
}

export function IconTile({ icon, accent, size = 48 }: IconTileProps): ReactElement {
  const backgroundColor = applyOpacity(ACCENT_FILLS[accent], 0.2);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size * 0.54} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
