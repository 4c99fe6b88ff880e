import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { SpringPressable } from '../../components/SpringPressable';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../lib/device/haptics';
import type { Plan } from '../../lib/services/Billing';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: string | undefined;
  onSelect(planId: string): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(({ id, period, price }) => {
        const isSelected = id === selectedPlanId;
        const name = t(`premium.plans.${period}.name`);
        const renewal = t(`premium.plans.${period}.renewal`);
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
          >
            <Card style={[styles.plan, isSelected && styles.selectedPlan]}>
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'pools' : 'textMuted'}
              />
              <View style={styles.text}>
                <AppText variant="rowTitle">{name}</AppText>
                <AppText variant="footnote" color="textSecondary">
                  {renewal}
                </AppText>
              </View>
              <AppText variant="rowValue">{price}</AppText>
            </Card>
          </SpringPressable>
        );
      })}
    </View>
  );
}

function PlanSkeleton(): ReactElement {
  return (
    <Card style={styles.plan}>
      <Skeleton width={22} height={22} />
      <View style={styles.skeletonText}>
        <Skeleton width="40%" />
        <Skeleton width="65%" height={10} />
      </View>
      <Skeleton width={52} height={16} />
    </Card>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      <PlanSkeleton />
      <PlanSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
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
  text: { flex: 1 },
  skeletonText: { flex: 1, gap: SPACING.sm },
});
