import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { type ColorName, RADIUS, SPACING } from '../../constants/theme';
import { THIRD_PLACED_QUALIFIER_COUNT } from '../../domain/standings/thirdPlacedTeams';
import {
  computeTopTwoScenarios,
  type TopTwoScenarios,
  type TopTwoVerdict,
} from '../../domain/standings/topTwoScenarios';
import type { Outcome } from '../../domain/tournament/teamResults';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { useTheme } from '../../hooks/useTheme';
import { selectMatches, selectTeams } from '../../store/tournament';

type SummaryKey = 'anyResult' | 'draw' | 'win' | 'uncertain' | 'impossible';

const OUTCOMES: Outcome[] = ['WIN', 'DRAW', 'LOSS'];

const VERDICT_COLORS: Record<TopTwoVerdict, ColorName> = {
  CERTAIN: 'standings',
  DEPENDS: 'pools',
  IMPOSSIBLE: 'error',
};

function getSummaryKey({ verdicts }: TopTwoScenarios): SummaryKey {
  if (verdicts.LOSS === 'CERTAIN') return 'anyResult';
  if (verdicts.DRAW === 'CERTAIN') return 'draw';
  if (verdicts.WIN === 'CERTAIN') return 'win';
  return verdicts.WIN === 'DEPENDS' ? 'uncertain' : 'impossible';
}

interface VerdictTileProps {
  outcome: Outcome;
  verdict: TopTwoVerdict;
}

function VerdictTile({ outcome, verdict }: VerdictTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outcomeText = t(`common.results.${outcome}`);
  const verdictText = t(`teams.scenarios.verdicts.${verdict}`);
  return (
    <View
      accessible
      aria-label={`${outcomeText}: ${verdictText}`}
      style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
    >
      <AppText variant="caption" color="textMuted">
        {outcomeText}
      </AppText>
      <AppText
        variant="rowLabel"
        color={VERDICT_COLORS[verdict]}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {verdictText}
      </AppText>
    </View>
  );
}

/** Renders nothing unless exactly one of the team's group matches remains. */
export function ScenarioCard({ teamId }: { teamId: string }): ReactElement | null {
  const { t } = useTranslation();
  const teams = useAppSelector(selectTeams);
  const matches = useAppSelector(selectMatches);
  const scenarios = useMemo(
    () => computeTopTwoScenarios(teams, matches, teamId),
    [teams, matches, teamId],
  );
  const team = useTeamName(teamId);
  const opponent = useTeamName(scenarios?.opponentId ?? null);
  if (!scenarios) return null;

  const verdicts = Object.values(scenarios.verdicts);
  const notes: string[] = [];
  if (verdicts.includes('DEPENDS')) notes.push(t('teams.scenarios.dependsNote'));
  if (verdicts.some((verdict) => verdict !== 'CERTAIN')) {
    const qualifierCount = THIRD_PLACED_QUALIFIER_COUNT;
    notes.push(t('teams.scenarios.thirdPlaceNote', { qualifierCount }));
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon="git-network" accent="standings" />
        <View style={styles.text}>
          <AppText role="heading" variant="rowTitle">
            {t('teams.scenarios.title', { team })}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t(`teams.scenarios.summaries.${getSummaryKey(scenarios)}`, { opponent })}
          </AppText>
        </View>
      </View>
      <View style={styles.tiles}>
        {OUTCOMES.map((outcome) => (
          <VerdictTile key={outcome} outcome={outcome} verdict={scenarios.verdicts[outcome]} />
        ))}
      </View>
      {notes.length > 0 && (
        <AppText variant="footnote" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADIUS.row },
});
