import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_FILLS, RADIUS, SPACING } from '../constants/theme';
import { useControlColor } from '../hooks/useControlColor';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const backgroundColor = useControlColor();
  // Equal segments leave too little room for the longest labels in a narrow layout.
  const flexBasis = useIsNarrowLayout() ? 'auto' : 0;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onSelect(value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: SPACING.xs, borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selectedSegment: { backgroundColor: ACCENT_FILLS.primary },
});
