import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Scoreboard } from '../../components/Scoreboard';
import { RADIUS, SPACING } from '../../constants/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { Match } from '../../domain/tournament/match';
import { useNow } from '../../hooks/useClock';
import { useControlColor } from '../../hooks/useControlColor';
import { useFormatters } from '../../hooks/useFormatters';

function Countdown({ kickoffUtc }: { kickoffUtc: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const backgroundColor = useControlColor();
  const remainingMs = Math.max(0, kickoffUtc - useNow(SECOND_MS));
  const units = [
    { label: t('home.countdown.days'), value: remainingMs / DAY_MS },
    { label: t('home.countdown.hours'), value: (remainingMs % DAY_MS) / HOUR_MS },
    { label: t('home.countdown.minutes'), value: (remainingMs % HOUR_MS) / MINUTE_MS },
    { label: t('home.countdown.seconds'), value: (remainingMs % MINUTE_MS) / SECOND_MS },
  ];

  return (
    <View
      accessible
      role="timer"
      aria-label={t('home.countdown.description', { duration: formatDuration(remainingMs) })}
      style={styles.countdown}
    >
      {units.map(({ label, value }) => (
        <View key={label} style={[styles.unit, { backgroundColor }]}>
          <AppText variant="screenTitle">{String(Math.floor(value)).padStart(2, '0')}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function CountdownCard({ openingMatch }: { openingMatch: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <AppText role="heading" variant="label" color="primary" align="center" style={styles.title}>
        {t('home.countdown.title')}
      </AppText>
      <Scoreboard match={openingMatch} />
      <Countdown kickoffUtc={openingMatch.kickoffUtc} />
      <Button
        label={t('home.countdown.openMatch')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: openingMatch.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { letterSpacing: 1 },
  countdown: { flexDirection: 'row', gap: SPACING.sm },
  unit: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.row },
});
