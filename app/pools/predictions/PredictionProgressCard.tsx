import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkCard } from '../../../components/LinkCard';
import { Skeleton } from '../../../components/Skeleton';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import { usePredictionProgress } from './usePredictionProgress';

const PROGRESS_BAR_HEIGHT = 6;

interface ProgressBarProps {
  predictedCount: number;
  matchCount: number;
}

function ProgressBar({ predictedCount, matchCount }: ProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={t('predictions.prompt.progress', { predictedCount, matchCount })}
      style={styles.progressBar}
    >
      {Array.from({ length: matchCount }, (_, index) => {
        const backgroundColor = index < predictedCount ? ACCENT_FILLS.predictions : colors.outline;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

/** Opens Predict, or its results when no match is open. */
export function PredictionProgressCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextMatches, unpredictedMatches, nextLockText } = usePredictionProgress(userId);

  if (nextLockText === null) {
    return (
      <LinkCard
        icon="create"
        accent="predictions"
        title={t('predictions.prompt.title')}
        subtitle={t('predictions.seeResults')}
        onPress={() => navigation.navigate('Predict', { view: 'results' })}
      />
    );
  }

  function formatTitle(): string {
    if (!unpredictedMatches) return t('predictions.prompt.title');
    if (unpredictedMatches.length === 0) return t('predictions.prompt.complete');
    return t('predictions.prompt.remaining', { count: unpredictedMatches.length });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon="create" accent="predictions" size={56} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{formatTitle()}</AppText>
          <AppText variant="label" color="predictions">
            {nextLockText}
          </AppText>
        </View>
      </View>
      {unpredictedMatches ? (
        <ProgressBar
          predictedCount={nextMatches.length - unpredictedMatches.length}
          matchCount={nextMatches.length}
        />
      ) : (
        <Skeleton height={PROGRESS_BAR_HEIGHT} />
      )}
      <Button
        label={t('predictions.title')}
        accent="predictions"
        onPress={() => navigation.navigate('Predict')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  progressBar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: PROGRESS_BAR_HEIGHT, borderRadius: RADIUS.pill },
});
