import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ACCENT_FILLS, RADIUS, SIDE_ACCENTS } from '../../../constants/theme';
import type { Side } from '../../../domain/tournament/match';

interface ShirtNumberProps {
  number: number | null;
  side: Side;
}

export function ShirtNumber({ number, side }: ShirtNumberProps): ReactElement {
  return (
    <View style={[styles.circle, { backgroundColor: ACCENT_FILLS[SIDE_ACCENTS[side]] }]}>
      <AppText variant="label" color="onAccent">
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
