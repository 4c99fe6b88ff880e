import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { Illustration } from '../../components/Illustration';
import { ACCENT_FILLS, SPACING } from '../../constants/theme';
import { getRunningScore, type Match, type Score } from '../../domain/tournament/match';
import { useTeamName } from '../../hooks/useTeamName';
import { formatScorerLines } from '../../lib/i18n/goalLabels';

function formatWinnerFirstScore({ home, away }: Score): string {
  return `${Math.max(home, away)}–${Math.min(home, away)}`;
}

function FinalResult({ finalMatch }: { finalMatch: Match }): ReactElement | null {
  const { t } = useTranslation();
  const { winnerTeamId, homeTeamId, awayTeamId, shootoutScore, hasExtraTime, goals } = finalMatch;
  const opponent = useTeamName(winnerTeamId === homeTeamId ? awayTeamId : homeTeamId);
  const finalScore = getRunningScore(finalMatch);
  if (!finalScore) return null;

  const values = { opponent, score: formatWinnerFirstScore(finalScore) };
  const result = shootoutScore
    ? t('home.champion.shootoutResult', {
        ...values,
        shootout: formatWinnerFirstScore(shootoutScore),
      })
    : t(hasExtraTime ? 'home.champion.extraTimeResult' : 'home.champion.result', values);

  return (
    <AppText color="textSecondary" align="center">
      {[result, ...formatScorerLines(goals, winnerTeamId, t)].join('\n')}
    </AppText>
  );
}

export function ChampionCard({ finalMatch }: { finalMatch: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const championName = useTeamName(finalMatch.winnerTeamId);
  return (
    <Card style={styles.card}>
      <Illustration name="trophy" size={64} />
      <AppText role="heading" variant="label" color="pools" style={styles.title}>
        {t('home.champion.title')}
      </AppText>
      <View style={styles.champion}>
        <Flag teamId={finalMatch.winnerTeamId} width={48} />
        <AppText variant="score" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
          {championName}
        </AppText>
      </View>
      <FinalResult finalMatch={finalMatch} />
      <Button
        label={t('home.champion.openFinal')}
        accent="pools"
        onPress={() => navigation.navigate('MatchDetail', { matchId: finalMatch.id })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, borderWidth: 2, borderColor: ACCENT_FILLS.pools },
  title: { letterSpacing: 1 },
  champion: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1 },
  button: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
