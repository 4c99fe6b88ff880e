import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { isMatchInPlay, type Match } from '../../../domain/tournament/match';
import { useMatchDescription } from '../../../hooks/useMatchDescription';
import { useScoreText } from '../../../hooks/useScoreText';
import { useToast } from '../../../hooks/useToast';
import { shareText } from '../../../lib/device/sharing';
import { formatStageLabel } from '../../../lib/i18n/matchLabels';

interface MatchHeaderProps {
  match: Match;
  /** Shows the score instead of the stage. */
  isCollapsed: boolean;
}

export function MatchHeader({ match, isCollapsed }: MatchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const description = useMatchDescription(match);
  const scoreText = useScoreText(match);
  const shareButton = (
    <IconButton
      icon="share-outline"
      label={t('matches.share')}
      onPress={() => shareText(t('matches.shareMessage', { description })).catch(showError)}
    />
  );

  if (!isCollapsed) return <Header title={formatStageLabel(match, t)} action={shareButton} />;
  return (
    <Header action={shareButton}>
      <View accessible role="heading" aria-label={description} style={styles.score}>
        <Flag teamId={match.homeTeamId} width={30} />
        <AppText variant="cardTitle" color={isMatchInPlay(match) ? 'live' : 'textPrimary'}>
          {scoreText}
        </AppText>
        <Flag teamId={match.awayTeamId} width={30} />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
