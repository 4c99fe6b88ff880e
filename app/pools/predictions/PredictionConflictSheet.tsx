import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { ScoresByPool } from '../../../domain/pools/predictionEditing';
import { formatScore, type Score } from '../../../domain/tournament/match';
import { useTheme } from '../../../hooks/useTheme';
import { usePoolOptions } from '../hooks/usePools';

interface PredictionConflictSheetProps {
  scoresByPool: ScoresByPool;
  newScore: Score;
  onConfirm(): void;
  onClose(): void;
}

/** Lists the differing predictions that one score is about to replace. */
export function PredictionConflictSheet({
  scoresByPool,
  newScore,
  onConfirm,
  onClose,
}: PredictionConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const poolOptions = usePoolOptions();
  return (
    <ConfirmationSheet
      title={t('predictions.conflict.title')}
      message={t('predictions.conflict.message')}
      confirmLabel={t('predictions.applyToAll', { score: formatScore(newScore) })}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View style={[styles.list, { backgroundColor: colors.surfaceVariant }]}>
        {poolOptions.map(({ value: poolId, label }) => {
          const score = scoresByPool[poolId];
          return (
            <View key={poolId} accessible style={styles.row}>
              <AppText variant="rowLabel" style={styles.poolName}>
                {label}
              </AppText>
              <AppText variant="rowValue">{score ? formatScore(score) : '–'}</AppText>
            </View>
          );
        })}
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  poolName: { flex: 1 },
});
