import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GoalOverlay } from '../../../components/GoalOverlay';
import { Scoreboard } from '../../../components/Scoreboard';
import { SPACING } from '../../../constants/theme';
import { formatScore, type Match } from '../../../domain/tournament/match';
import { MatchReportButton } from '../../reports/MatchReportButton';

export function MatchScoreCard({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regulationScore, hasExtraTime, venue } = match;

  function openAssistant(): void {
    navigation.navigate(
      'Main',
      { screen: 'Assistant', params: { matchId: match.id } },
      { pop: true },
    );
  }

  return (
    <Card>
      <Scoreboard match={match} onTeamPress={(teamId) => navigation.navigate('Team', { teamId })} />
      <AppText variant="label" color="textMuted" align="center">
        {hasExtraTime && regulationScore
          ? t('matches.regulationScoreAndVenue', { score: formatScore(regulationScore), venue })
          : venue}
      </AppText>
      <View style={styles.actions}>
        <Button
          label={t('matches.askAi')}
          accessibilityLabel={t('matches.askAiAboutMatch')}
          icon="sparkles"
          accent="assistant"
          onPress={openAssistant}
          style={styles.action}
        />
        <MatchReportButton match={match} />
      </View>
      <GoalOverlay match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
