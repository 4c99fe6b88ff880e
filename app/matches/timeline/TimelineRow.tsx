import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SpringPressable } from '../../../components/SpringPressable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

interface TimelineRowProps {
  isHome: boolean;
  /** The minute, or the round of a shoot-out. */
  marker: string;
  icon: ReactNode;
  title: string;
  subtitle: string | null;
  /** The new score, when the row changed it. */
  score: string | null;
  isHighlighted?: boolean;
  /** The player whose page the row opens. */
  playerId: string | null;
  accessibilityLabel: string;
}

/** A row that reads from the left for the home team and from the right for the away team. */
export function TimelineRow({
  isHome,
  marker,
  icon,
  title,
  subtitle,
  score,
  isHighlighted,
  playerId,
  accessibilityLabel,
}: TimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const align = isHome ? 'left' : 'right';
  const style = [
    styles.row,
    !isHome && styles.awayRow,
    isHighlighted && { backgroundColor: colors.surfaceVariant },
  ];
  const content = (
    <>
      <AppText variant="label" color="textMuted" align="center" style={styles.marker}>
        {marker}
      </AppText>
      <View style={styles.icon}>{icon}</View>
      <View style={styles.text}>
        <AppText variant="rowLabel" align={align}>
          {title}
          {score !== null && <AppText variant="rowTitle" color="standings">{`  ${score}`}</AppText>}
        </AppText>
        {subtitle !== null && (
          <AppText variant="footnote" color="textMuted" align={align}>
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  if (playerId === null)
    return (
      <View accessible aria-label={accessibilityLabel} style={style}>
        {content}
      </View>
    );
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('Player', { playerId })}
      style={style}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
  awayRow: { flexDirection: 'row-reverse' },
  marker: { minWidth: 44 },
  icon: { width: 28, alignItems: 'center' },
  text: { flex: 1 },
});
