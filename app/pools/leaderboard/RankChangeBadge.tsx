import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';

export function RankChangeBadge({ rankChange }: { rankChange: number }): ReactElement | null {
  if (rankChange === 0) return null;
  const color = rankChange > 0 ? 'live' : 'error';
  return (
    <View style={styles.badge}>
      <Icon name={rankChange > 0 ? 'caret-up' : 'caret-down'} size={13} color={color} />
      <AppText variant="caption" color={color}>
        {Math.abs(rankChange)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center' } });
