import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { getTeamId, isMatchInPlay, type Match, type Side } from '../domain/tournament/match';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useMatchDescription } from '../hooks/useMatchDescription';
import { usePushScreen } from '../hooks/usePushScreen';
import { useScoreText } from '../hooks/useScoreText';
import { useSideName } from '../hooks/useSideName';
import { formatShortStageLabel, formatShortStatus } from '../lib/i18n/matchLabels';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { KickoffDay } from './KickoffDay';
import { SpringPressable } from './SpringPressable';

export const MATCH_ROW_HEIGHT = 56;

interface MatchRowProps {
  match: Match;
  /** Shows the date under the score or time, for a list that is not grouped by day. */
  hasDate?: boolean;
}

function TeamCell({ match, side }: { match: Match; side: Side }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const teamId = getTeamId(match, side);
  const name = useSideName(match, side);
  const isHome = side === 'home';
  const isUndecided = teamId === null;
  const hasLost = match.winnerTeamId !== null && match.winnerTeamId !== teamId;

  return (
    <View style={[styles.team, isHome && styles.homeTeam, isNarrow && styles.narrowTeam]}>
      <Flag teamId={teamId} width={isNarrow ? 20 : 24} />
      <AppText
        variant={isNarrow || isUndecided ? 'caption' : 'rowLabel'}
        color={hasLost || isUndecided ? 'textMuted' : 'textPrimary'}
        align={isHome ? 'right' : 'left'}
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.teamName}
      >
        {name}
      </AppText>
    </View>
  );
}

function ResultCell({ match, hasDate }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const scoreText = useScoreText(match);
  const isInPlay = isMatchInPlay(match);
  const isRoutineStatus =
    match.status === 'SCHEDULED' || (match.status === 'FINISHED' && !match.shootoutScore);
  const statusText = formatShortStatus(match, t) ?? formatShortStageLabel(match, t);

  return (
    <View style={styles.result}>
      <AppText variant="rowValue" color={isInPlay ? 'live' : 'textPrimary'}>
        {scoreText}
      </AppText>
      <AppText variant="caption" color={isInPlay ? 'live' : 'textMuted'} numberOfLines={1}>
        {hasDate && isRoutineStatus ? <KickoffDay kickoffUtc={match.kickoffUtc} /> : statusText}
      </AppText>
    </View>
  );
}

/** One match in a list. Opens Match Detail. */
export const MatchRow = memo(function MatchRow({ match, hasDate }: MatchRowProps): ReactElement {
  const pushScreen = usePushScreen();
  const description = useMatchDescription(match);
  return (
    <SpringPressable
      aria-label={description}
      onPress={() => pushScreen('MatchDetail', { matchId: match.id })}
      style={styles.row}
    >
      <TeamCell match={match} side="home" />
      <ResultCell match={match} hasDate={hasDate} />
      <TeamCell match={match} side="away" />
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MATCH_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  homeTeam: { flexDirection: 'row-reverse' },
  narrowTeam: { gap: SPACING.xs },
  teamName: { flex: 1 },
  result: { minWidth: '22%', alignItems: 'center', paddingHorizontal: SPACING.xs },
});
