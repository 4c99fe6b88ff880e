import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { TeamStatComparison } from '../../components/StatComparison';
import type { Match, Side } from '../../domain/tournament/match';
import type { TeamStats } from '../../domain/tournament/matchDetails';
import { useAppSelector } from '../../hooks/useStore';
import { selectTeam } from '../../store/tournament';
import { useMatchContent } from '../matches/detail/useMatchContent';

const KEY_STATISTICS: (keyof TeamStats)[] = [
  'expectedGoals',
  'possessionPercent',
  'shots',
  'shotsOnTarget',
  'highPressPercent',
  'lowBlockPercent',
];

interface KeyFiguresCardProps {
  match: Match;
  teamStats: Record<Side, TeamStats>;
  caption?: string;
}

function KeyFiguresCard({ match, teamStats, caption }: KeyFiguresCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <Flag teamId={match.homeTeamId} />
        <View style={styles.title}>
          <AppText role="heading" variant="rowTitle" align="center">
            {t('reports.figures.title')}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMuted" align="center">
              {caption}
            </AppText>
          )}
        </View>
        <Flag teamId={match.awayTeamId} />
      </View>
      {KEY_STATISTICS.map((statistic) => (
        <TeamStatComparison key={statistic} statistic={statistic} teamStats={teamStats} />
      ))}
    </Card>
  );
}

/** Both teams' tournament averages. Renders nothing until both have played. */
export function AverageFiguresCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const home = useAppSelector((state) => selectTeam(state, match.homeTeamId)?.averageStats);
  const away = useAppSelector((state) => selectTeam(state, match.awayTeamId)?.averageStats);
  if (!home || !away) return null;
  return (
    <KeyFiguresCard
      match={match}
      teamStats={{ home, away }}
      caption={t('reports.figures.averages')}
    />
  );
}

/** The match's own statistics. Renders nothing until they have loaded. */
export function MatchFiguresCard({ match }: { match: Match }): ReactElement | null {
  const teamStats = useMatchContent(match.id).data?.details?.teamStats;
  return teamStats ? <KeyFiguresCard match={match} teamStats={teamStats} /> : null;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
