import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { SPACING } from '../../../constants/theme';
import { getCountedScore } from '../../../domain/pools/provisionalRanking';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTeam } from '../../../store/tournament';

const TEXT_PROPS = { variant: 'rowTitle', align: 'center', maxFontSizeMultiplier: 1.15 } as const;

/** `SCO 0 – 1 BRA` between flags, with the score that predictions are judged on. */
export function MatchScoreline({ match }: { match: Match }): ReactElement {
  const homeTeam = useAppSelector((state) => selectTeam(state, match.homeTeamId));
  const awayTeam = useAppSelector((state) => selectTeam(state, match.awayTeamId));
  const score = getCountedScore(match);
  return (
    <View style={styles.scoreline}>
      <Flag teamId={match.homeTeamId} />
      <AppText {...TEXT_PROPS} style={styles.teamCode}>
        {homeTeam?.code}
      </AppText>
      <AppText {...TEXT_PROPS}>{score ? `${score.home} – ${score.away}` : '–'}</AppText>
      <AppText {...TEXT_PROPS} style={styles.teamCode}>
        {awayTeam?.code}
      </AppText>
      <Flag teamId={match.awayTeamId} />
    </View>
  );
}

const styles = StyleSheet.create({
  scoreline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  // Equal widths align the scores and flags of a list.
  teamCode: { minWidth: 36 },
});
