import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

/** A card of timeline rows. */
export function TimelineSection({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

export function TimelineHeading({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.outline }]} />;
  return (
    <View style={styles.heading}>
      {line}
      <AppText role="heading" variant="caption" color="textSecondary">
        {title}
      </AppText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, padding: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  line: { flex: 1, height: 1 },
});
