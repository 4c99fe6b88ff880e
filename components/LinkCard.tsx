import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Accent } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { SpringPressable } from './SpringPressable';

interface LinkCardProps {
  icon: IconName;
  accent: Accent;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkCard({ icon, accent, title, subtitle, onPress }: LinkCardProps): ReactElement {
  return (
    <SpringPressable aria-label={`${title}, ${subtitle}`} onPress={() => onPress()}>
      <Card style={styles.card}>
        <IconTile icon={icon} accent={accent} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="label" color={accent}>
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
