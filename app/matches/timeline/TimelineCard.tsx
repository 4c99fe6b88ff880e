import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { buildTimeline } from '../../../domain/matchCentre/timeline';
import { formatScore, type Match } from '../../../domain/tournament/match';
import type { MatchEvent } from '../../../domain/tournament/matchEvent';
import { EventRow } from './EventRow';
import { TimelineHeading, TimelineSection } from './TimelineSection';

interface TimelineCardProps {
  match: Match;
  events: MatchEvent[];
}

export function TimelineCard({ match, events }: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const items = buildTimeline(match, events);
  return (
    <TimelineSection>
      {items.length === 0 && (
        <EmptyState
          illustration="ball"
          title={t('matches.timeline.empty.title')}
          message={t('matches.timeline.empty.message')}
        />
      )}
      {items.map((item) =>
        item.kind === 'EVENT' ? (
          <EventRow
            key={item.id}
            event={item.event}
            isHome={item.event.teamId === match.homeTeamId}
            score={item.score}
          />
        ) : (
          <TimelineHeading
            key={item.id}
            title={t(`matches.periods.${item.id}`, { score: formatScore(item.score) })}
          />
        ),
      )}
    </TimelineSection>
  );
}
