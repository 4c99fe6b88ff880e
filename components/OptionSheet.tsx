import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { SpringPressable } from './SpringPressable';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single-choice list that closes on selection. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <SpringPressable
              key={String(value)}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(value);
                onClose();
              }}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'primary' : 'textMuted'}
              />
              <AppText variant="rowTitle" style={styles.label}>
                {label}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
