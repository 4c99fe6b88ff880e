import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { Option } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsMotionReduced } from '../../store/device';
import { useLayoutOffsets } from './useLayoutOffsets';

/** The fraction of the screen's width at which the selected chip starts after scrolling. */
const SELECTED_CHIP_POSITION = 0.6;

interface OptionChipsProps<Value> {
  options: (Option<Value> & { accessibilityLabel?: string })[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A row of exclusive chips that keeps the selected one on screen. */
export function OptionChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionChipsProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const { offsetsByKey, recordOffset } = useLayoutOffsets('x');
  const selectedOffset = offsetsByKey[selectedValue] ?? 0;
  const scrollX = Math.max(0, selectedOffset - width * SELECTED_CHIP_POSITION);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <View style={styles.container}>
      <ChipRow ref={scrollRef}>
        {options.map(({ value, ...labels }) => (
          <View key={value} onLayout={(event) => recordOffset(value, event)} style={styles.option}>
            <Chip
              {...labels}
              accent="standings"
              isSelected={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          </View>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  // Hit slop does not extend past a parent, so the wrapper includes it.
  option: { margin: -SPACING.xs, padding: SPACING.xs },
});
