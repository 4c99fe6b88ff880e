import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { PlayerStats } from '../../domain/tournament/matchDetails';
import { useFormatters } from '../../hooks/useFormatters';

const METERS_PER_KILOMETER = 1000;

export function PlayerStatsCard({ stats }: { stats: PlayerStats }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const passAccuracy =
    stats.passes === 0 ? '–' : `${formatNumber((100 * stats.passesCompleted) / stats.passes)}%`;
  const distanceKm = stats.distanceMeters / METERS_PER_KILOMETER;
  const figures = [
    { label: t('common.teamStats.shots'), value: formatNumber(stats.shots) },
    { label: t('common.teamStats.passes'), value: formatNumber(stats.passes) },
    { label: t('common.teamStats.passesCompleted'), value: formatNumber(stats.passesCompleted) },
    { label: t('teams.player.passAccuracy'), value: passAccuracy },
    { label: t('teams.player.tacklesWon'), value: formatNumber(stats.tacklesWon) },
    { label: t('teams.player.interceptions'), value: formatNumber(stats.interceptions) },
    { label: t('teams.player.distance'), value: `${formatNumber(distanceKm, 1)} km` },
    { label: t('teams.player.topSpeed'), value: `${formatNumber(stats.topSpeedKmh, 1)} km/h` },
  ];

  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="rowValue">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, flexBasis: '40%' },
});
