import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/theme';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the plans when none can be chosen. */
export function NoticeCard({ icon, title, message }: NoticeCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <IconTile icon={icon} accent="pools" />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xxs },
});
