import type { ReactElement } from 'react';

import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/Skeleton';
import type { Match } from '../../../domain/tournament/match';
import type { MatchDetailTab } from '../../navigation/routes';
import { MatchPoolsTab } from '../../pools/MatchPoolsTab';
import { LineupsTab } from '../lineups/LineupsTab';
import { StatsTab } from '../stats/StatsTab';
import { ShootoutCard } from '../timeline/ShootoutCard';
import { TimelineCard } from '../timeline/TimelineCard';
import { MatchInfoCard } from './MatchInfoCard';
import { MatchPreview } from './MatchPreview';
import { useMatchContent } from './useMatchContent';

interface MatchTabContentProps {
  match: Match;
  tab: MatchDetailTab;
}

export function MatchTabContent({ match, tab }: MatchTabContentProps): ReactElement {
  const { data: content, errorCode, retry } = useMatchContent(match.id);
  const details = content?.details ?? null;

  if (tab === 'pools') return <MatchPoolsTab match={match} />;
  if (tab === 'overview' && match.startedAt === null) {
    return (
      <>
        <MatchPreview match={match} />
        <MatchInfoCard match={match} details={details} />
      </>
    );
  }

  if (!content) {
    return (
      <>
        {errorCode ? <ErrorState errorCode={errorCode} onRetry={retry} /> : <ListSkeleton />}
        {tab === 'overview' && <MatchInfoCard match={match} details={null} />}
      </>
    );
  }
  if (tab === 'lineups') return <LineupsTab match={match} content={content} />;
  if (tab === 'stats') return <StatsTab match={match} content={content} />;
  return (
    <>
      {details && details.shootout.length > 0 && (
        <ShootoutCard match={match} kicks={details.shootout} />
      )}
      <TimelineCard match={match} events={content.events} />
      <MatchInfoCard match={match} details={details} />
    </>
  );
}
