import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ACCENT_FILLS, RADIUS } from '../../constants/theme';

const SIZES = {
  regular: { diameter: 48, textVariant: 'cardTitle' },
  large: { diameter: 64, textVariant: 'screenTitle' },
} as const;

interface AvatarProps {
  /** A guest, or a name without a letter or digit, gets a silhouette. */
  displayName?: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ displayName = '', size = 'regular' }: AvatarProps): ReactElement {
  const { diameter, textVariant } = SIZES[size];
  const initial = /[\p{L}\p{N}]/u.exec(displayName)?.[0];
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      {initial ? (
        <AppText variant={textVariant} color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={diameter / 2} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: ACCENT_FILLS.primary,
  },
});
