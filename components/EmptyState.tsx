import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../constants/illustrations';
import { type Accent, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; accent?: Accent };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { maxWidth: 300, gap: SPACING.xs },
  action: { minWidth: 180, paddingHorizontal: SPACING.xl },
});
