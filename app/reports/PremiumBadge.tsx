import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ACCENT_FILLS, applyOpacity, RADIUS, SPACING } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

export function PremiumBadge(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible aria-label={t('premium.title')} style={styles.badge}>
      <Icon name="diamond" size={16} color="pools" />
      {!isNarrow && (
        <AppText variant="label" color="pools">
          {t('premium.title')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(ACCENT_FILLS.pools, 0.15),
  },
});
