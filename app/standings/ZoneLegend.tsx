import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ZONE_COLORS } from '../../components/StandingsTableRow';
import { RADIUS, SPACING } from '../../constants/theme';
import type { QualificationZone } from '../../domain/standings/qualificationZone';
import { THIRD_PLACED_QUALIFIER_COUNT } from '../../domain/standings/thirdPlacedTeams';
import { useTheme } from '../../hooks/useTheme';

export function ZoneLegend({ zones }: { zones: QualificationZone[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {zones.map((zone) => (
        <View key={zone} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[ZONE_COLORS[zone]] }]} />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {t(`standings.zones.${zone}`, { qualifierCount: THIRD_PLACED_QUALIFIER_COUNT })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
