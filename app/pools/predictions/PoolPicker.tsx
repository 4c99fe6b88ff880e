import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import type { Option } from '../../../components/SegmentedControl';
import { usePoolOptions } from '../hooks/usePools';

interface PoolPickerProps {
  /** Null stands for all pools. */
  selectedPoolId: string | null;
  canSelectAll: boolean;
  onSelect(poolId: string | null): void;
}

export function PoolPicker({
  selectedPoolId,
  canSelectAll,
  onSelect,
}: PoolPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const poolOptions = usePoolOptions();
  const allPoolsOption: Option<string | null> = { value: null, label: t('predictions.scope.all') };
  const options = canSelectAll ? [allPoolsOption, ...poolOptions] : poolOptions;
  const name = options.find(({ value }) => value === selectedPoolId)?.label ?? '…';

  return (
    <View style={styles.picker}>
      <Chip
        label={name}
        accessibilityLabel={t('predictions.scope.label', { name })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('predictions.scope.title')}
          options={options}
          selectedValue={selectedPoolId}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: '40%' } });
