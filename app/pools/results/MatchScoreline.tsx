import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { SPACING } from '../../../constants/theme';
import { getCountedScore } from '../../../domain/pools/provisionalRanking';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTeam } from '../../../store/tournament';

/** `SCO 0 – 1 BRA` between flags, with the score that predictions are judged on. */
export function MatchScoreline({ match }: { match: Match }): ReactElement {
  const homeTeam = useAppSelector((state) => selectTeam(state, match.homeTeamId));
  const awayTeam = useAppSelector((state) => selectTeam(state, match.awayTeamId));
  const score = getCountedScore(match);
  return (
    <View style={styles.scoreline}>
      <Flag teamId={match.homeTeamId} />
      <AppText variant="rowTitle" maxFontSizeMultiplier={1.15}>
        {homeTeam?.code} {score ? `${score.home} – ${score.away}` : '–'} {awayTeam?.code}
      </AppText>
      <Flag teamId={match.awayTeamId} />
    </View>
  );
}

const styles = StyleSheet.create({
  scoreline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
