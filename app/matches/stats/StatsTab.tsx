import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { StatComparison, TeamStatComparison } from '../../../components/StatComparison';
import {
  isMatchInPlay,
  isMatchUpcoming,
  type Match,
  type Side,
} from '../../../domain/tournament/match';
import type { TeamStats } from '../../../domain/tournament/matchDetails';
import type { MatchEvent } from '../../../domain/tournament/matchEvent';
import type { MatchContent } from '../../../store/matchContent';
import { ShotsChart } from './ShotsChart';

const MAIN_STATISTICS = [
  'possessionPercent',
  'expectedGoals',
  'shots',
  'shotsOnTarget',
  'passes',
  'corners',
  'fouls',
  'offsides',
] as const;

const DETAIL_SECTIONS = [
  {
    name: 'inPossession',
    statistics: [
      'passesCompleted',
      'crosses',
      'lineBreaks',
      'longBallPercent',
      'counterAttackPercent',
    ],
  },
  {
    name: 'outOfPossession',
    statistics: ['forcedTurnovers', 'highPressPercent', 'midBlockPercent', 'lowBlockPercent'],
  },
] as const;

interface DetailSectionProps {
  section: (typeof DETAIL_SECTIONS)[number];
  teamStats: Record<Side, TeamStats>;
}

function DetailSection({
  section: { name, statistics },
  teamStats,
}: DetailSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (statistics.every((statistic) => teamStats.home[statistic] === undefined)) return null;
  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t(`matches.stats.${name}.title`)}
      </AppText>
      {statistics.map((statistic) => (
        <TeamStatComparison key={statistic} statistic={statistic} teamStats={teamStats} />
      ))}
      <AppText variant="footnote" color="textMuted">
        {t(`matches.stats.${name}.note`)}
      </AppText>
    </Card>
  );
}

interface StatsTabProps {
  match: Match;
  content: MatchContent;
}

export function StatsTab({ match, content: { details, events } }: StatsTabProps): ReactElement {
  const { t } = useTranslation();
  const teamStats = details?.teamStats;
  if (!teamStats) {
    const reason = isMatchUpcoming(match) ? 'pending' : 'unavailable';
    return (
      <EmptyState
        illustration="chart"
        title={t(`matches.stats.${reason}.title`)}
        message={t(`matches.stats.${reason}.message`)}
      />
    );
  }

  function countEvents(type: MatchEvent['type']): Record<Side, number> {
    const eventsOfType = events.filter((event) => event.type === type);
    const homeCount = eventsOfType.filter(({ teamId }) => teamId === match.homeTeamId).length;
    return { home: homeCount, away: eventsOfType.length - homeCount };
  }

  const isPartial = isMatchInPlay(match) && teamStats.home.possessionPercent === undefined;
  return (
    <>
      {details.shots.length > 0 && <ShotsChart match={match} shots={details.shots} />}
      <Card>
        {MAIN_STATISTICS.map((statistic) => (
          <TeamStatComparison key={statistic} statistic={statistic} teamStats={teamStats} />
        ))}
        <StatComparison
          label={t('matches.stats.yellowCards')}
          values={countEvents('YELLOW')}
          formatValue={String}
        />
        <StatComparison
          label={t('matches.stats.redCards')}
          values={countEvents('RED')}
          formatValue={String}
        />
        {isPartial && (
          <AppText variant="footnote" color="textMuted" align="center">
            {t('matches.stats.moreAtFullTime')}
          </AppText>
        )}
      </Card>
      {DETAIL_SECTIONS.map((section) => (
        <DetailSection key={section.name} section={section} teamStats={teamStats} />
      ))}
    </>
  );
}
