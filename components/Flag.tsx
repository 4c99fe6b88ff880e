import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_ASSETS_BY_URL } from '../assets/flags';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectTeam } from '../store/tournament';
import { Icon } from './Icon';

interface FlagProps {
  /** Null draws the placeholder of an undecided team. */
  teamId: string | null;
  width?: number;
}

export function Flag({ teamId, width = 24 }: FlagProps): ReactElement {
  const { colors } = useTheme();
  const flagUrl = useAppSelector((state) => selectTeam(state, teamId)?.flagUrl);
  const flagAsset = flagUrl === undefined ? undefined : FLAG_ASSETS_BY_URL[flagUrl];
  const frameStyle = {
    width,
    height: Math.round((width * 2) / 3),
    borderRadius: Math.max(3, width / 8),
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {flagAsset === undefined ? (
        <Icon name="shield" size={width * 0.4} color="outline" />
      ) : (
        <Image source={flagAsset} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
  },
});
