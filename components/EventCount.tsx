import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import type { MatchEvent } from '../domain/tournament/matchEvent';
import { AppText } from './AppText';
import { EventIcon } from './EventIcon';

interface EventCountProps {
  type: MatchEvent['type'];
  count: number;
}

/** A goal or card icon beside a player's total. */
export function EventCount({ type, count }: EventCountProps): ReactElement {
  return (
    <View style={styles.count}>
      <EventIcon type={type} size={18} />
      <AppText variant="rowValue">{count}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
