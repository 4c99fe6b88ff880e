import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_FILLS } from '../constants/theme';

const BOOKING_COLORS = { yellow: ACCENT_FILLS.pools, red: ACCENT_FILLS.error };

/** A referee's yellow or red card. */
export function BookingIcon({ color }: { color: 'yellow' | 'red' }): ReactElement {
  return <View style={[styles.icon, { backgroundColor: BOOKING_COLORS[color] }]} />;
}

const styles = StyleSheet.create({ icon: { width: 11, height: 15, borderRadius: 2 } });
