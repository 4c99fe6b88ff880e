import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { SpringPressable } from '../../../components/SpringPressable';
import { type ColorName, SPACING } from '../../../constants/theme';
import { useIsConnected } from '../hooks/useIsConnected';

interface SheetActionRowProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  renderSheet(closeSheet: () => void): ReactElement;
}

/** A row that opens the confirmation of a write. It is disabled while offline. */
export function SheetActionRow({
  icon,
  label,
  color,
  renderSheet,
}: SheetActionRowProps): ReactElement {
  const isConnected = useIsConnected();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SpringPressable
        aria-label={label}
        disabled={!isConnected}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <Icon name={icon} color={color} />
        <AppText variant="rowTitle" color={color} style={styles.label}>
          {label}
        </AppText>
      </SpringPressable>
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  label: { flex: 1 },
});
