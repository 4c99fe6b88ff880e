import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface SectionHeaderProps {
  title: string;
  link?: { label: string; onPress(): void };
}

export function SectionHeader({ title, link }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {link && (
        <SpringPressable role="link" hitSlop={SPACING.lg} onPress={() => link.onPress()}>
          <AppText variant="label" color="primary">
            {link.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
