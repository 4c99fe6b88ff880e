import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { SpringPressable } from '../../components/SpringPressable';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { playSelectionHaptic } from '../../lib/device/haptics';
import type { Plan } from '../../lib/services/Billing';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: string;
  onSelect(planId: string): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useIsShortLayout();
  return (
    <View role="radiogroup" style={[styles.list, isSingleRow && styles.singleRow]}>
      {plans.map(({ id, period, price }) => {
        const isSelected = id === selectedPlanId;
        const name = t(`premium.plans.${period}.name`);
        const renewal = t(`premium.plans.${period}.renewal`);
        const priceText = <AppText variant="rowValue">{price}</AppText>;
        const renewalText = (
          <AppText variant="footnote" color="textSecondary">
            {renewal}
          </AppText>
        );
        return (
          <SpringPressable
            key={id}
            role="radio"
            aria-label={`${name}, ${price}, ${renewal}`}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onSelect(id);
            }}
            style={isSingleRow && styles.fill}
          >
            <Card style={[styles.plan, isSelected && styles.selectedPlan]}>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'pools' : 'textMuted'}
              />
              <View style={styles.fill}>
                <AppText variant="rowTitle">{name}</AppText>
                {isSingleRow ? priceText : renewalText}
              </View>
              {!isSingleRow && priceText}
            </Card>
          </SpringPressable>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation();
  const isSingleRow = useIsShortLayout();
  const planSkeleton = (
    <Card style={[styles.plan, isSingleRow && styles.fill]}>
      <Skeleton width={22} height={22} />
      <View style={styles.skeletonText}>
        <Skeleton width="40%" />
        <Skeleton width="65%" height={10} />
      </View>
    </Card>
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, isSingleRow && styles.singleRow]}
    >
      {planSkeleton}
      {planSkeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  singleRow: { flexDirection: 'row' },
  plan: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.banner,
  },
  selectedPlan: { borderColor: ACCENT_FILLS.pools },
  fill: { flex: 1 },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
