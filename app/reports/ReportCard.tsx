import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { type Accent, SPACING } from '../../constants/theme';

interface ReportCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  accent?: Accent;
  children: ReactNode;
}

/** The card that holds a report's text, or the state that replaces it. */
export function ReportCard({
  icon,
  title,
  subtitle,
  accent = 'assistant',
  children,
}: ReportCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} accent={accent} />
        <View style={styles.title}>
          <AppText role="heading" variant="cardTitle">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="label" color={accent}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
