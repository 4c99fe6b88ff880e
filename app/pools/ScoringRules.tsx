import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../constants/theme';
import { CORRECT_OUTCOME_POINTS, EXACT_SCORE_POINTS } from '../../domain/pools/scoring';
import { PointsBadge } from './results/PointsBadge';

const POINT_RULES = [
  { key: 'exact', points: EXACT_SCORE_POINTS },
  { key: 'outcome', points: CORRECT_OUTCOME_POINTS },
  { key: 'miss', points: 0 },
] as const;

const GENERAL_RULES = [
  { key: 'regulationTime', icon: 'time-outline' },
  { key: 'lock', icon: 'lock-closed-outline' },
  { key: 'rescheduling', icon: 'calendar-outline' },
  { key: 'tieBreak', icon: 'podium-outline' },
] as const;

/** The three ways that a prediction scores, each with an example. */
export function PointRules(): ReactElement[] {
  const { t } = useTranslation();
  return POINT_RULES.map(({ key, points }) => (
    <View key={key} accessible style={styles.rule}>
      <PointsBadge points={points} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{t(`pools.scoring.${key}`)}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t(`pools.scoring.${key}Example`)}
        </AppText>
      </View>
    </View>
  ));
}

export function ScoringRulesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('pools.scoring.title')} onClose={onClose}>
      <PointRules />
      <Divider />
      {GENERAL_RULES.map(({ key, icon }) => (
        <View key={key} style={styles.rule}>
          <View style={styles.icon}>
            <Icon name={icon} color="pools" />
          </View>
          <AppText variant="footnote" color="textSecondary" style={styles.text}>
            {t(`pools.scoring.${key}`)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { width: 44, alignItems: 'center' },
  text: { flex: 1 },
});
