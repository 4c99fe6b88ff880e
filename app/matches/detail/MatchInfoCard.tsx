import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Match } from '../../../domain/tournament/match';
import type { MatchDetails } from '../../../domain/tournament/matchDetails';
import { useFormatters } from '../../../hooks/useFormatters';

interface InfoRowProps {
  icon: IconName;
  value: string;
  caption: string;
}

function InfoRow({ icon, value, caption }: InfoRowProps): ReactElement {
  return (
    <ListRow leading={<Icon name={icon} color="textMuted" />} title={value} subtitle={caption} />
  );
}

interface MatchInfoCardProps {
  match: Match;
  details: MatchDetails | null;
}

export function MatchInfoCard({ match, details }: MatchInfoCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatTime, formatNumber } = useFormatters();
  const referee = details?.referee ?? null;
  const attendance = details?.attendance ?? null;
  const kickoff = match.isKickoffConfirmed
    ? `${formatLongDate(match.kickoffUtc)} · ${formatTime(match.kickoffUtc)}`
    : t('matches.info.kickoffUnconfirmed');

  return (
    <ListCard>
      <InfoRow icon="calendar-outline" value={kickoff} caption={t('matches.info.kickoff')} />
      <InfoRow icon="location-outline" value={match.venue} caption={match.city} />
      {referee !== null && (
        <InfoRow icon="stopwatch-outline" value={referee} caption={t('matches.info.referee')} />
      )}
      {attendance !== null && (
        <InfoRow
          icon="people-outline"
          value={formatNumber(attendance)}
          caption={t('matches.info.attendance')}
        />
      )}
    </ListCard>
  );
}
