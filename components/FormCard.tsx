import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_COLORS, RADIUS, SPACING } from '../constants/theme';
import type { Match } from '../domain/tournament/match';
import { listTeamResults, type TeamResult } from '../domain/tournament/teamResults';
import { useControlColor } from '../hooks/useControlColor';
import { usePushScreen } from '../hooks/usePushScreen';
import { useAppSelector } from '../hooks/useStore';
import { useTeamName } from '../hooks/useTeamName';
import { formatResultScore } from '../lib/i18n/matchLabels';
import { selectMatch, selectMatches } from '../store/tournament';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Flag } from './Flag';
import { SpringPressable } from './SpringPressable';

const MAX_RESULT_COUNT = 5;

function ResultChip({ result }: { result: TeamResult }): ReactElement | null {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const backgroundColor = useControlColor();
  const opponent = useTeamName(result.opponentId);
  const match = useAppSelector((state) => selectMatch(state, result.matchId));
  if (!match) return null;

  const score = formatResultScore(match, result, t);
  return (
    <SpringPressable
      aria-label={t('common.form.result', {
        result: t(`common.results.${result.outcome}`),
        opponent,
        score,
      })}
      hitSlop={SPACING.xs}
      onPress={() => pushScreen('MatchDetail', { matchId: result.matchId })}
      style={[styles.chip, { backgroundColor }]}
    >
      <AppText variant="label" color={OUTCOME_COLORS[result.outcome]}>
        {t(`common.shortResults.${result.outcome}`)} {score}
      </AppText>
      <Flag teamId={result.opponentId} width={20} />
    </SpringPressable>
  );
}

function TeamForm({ teamId, matches }: { teamId: string; matches: Match[] }): ReactElement {
  const { t } = useTranslation();
  const teamName = useTeamName(teamId);
  const results = listTeamResults(matches, teamId).slice(-MAX_RESULT_COUNT);
  return (
    <View style={styles.team}>
      <View style={styles.row}>
        <Flag teamId={teamId} />
        <AppText variant="rowLabel">{teamName}</AppText>
      </View>
      <View style={styles.row}>
        {results.map((result) => (
          <ResultChip key={result.matchId} result={result} />
        ))}
        {results.length === 0 && (
          <AppText variant="footnote" color="textMuted">
            {t('common.form.firstMatch')}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Both teams' latest results before `match`. Renders nothing while a team is undecided. */
export function FormCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  if (match.homeTeamId === null || match.awayTeamId === null) return null;
  const earlierMatches = matches.filter(({ kickoffUtc }) => kickoffUtc < match.kickoffUtc);
  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('common.form.title')}
      </AppText>
      <TeamForm teamId={match.homeTeamId} matches={earlierMatches} />
      <Divider />
      <TeamForm teamId={match.awayTeamId} matches={earlierMatches} />
    </Card>
  );
}

const styles = StyleSheet.create({
  team: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
