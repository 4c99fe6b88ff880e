import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { translateCity } from '../../../domain/cityNames';
import type { Match } from '../../../domain/tournament/match';
import type { MatchDetails } from '../../../domain/tournament/matchDetails';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../store/settings';

interface InfoRowProps {
  icon: IconName;
  value: string;
  caption?: string;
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
  const city = translateCity(match.city, useAppSelector(selectLanguage));
  const referee = details?.referee ?? null;
  const attendance = details?.attendance ?? null;

  return (
    <ListCard>
      {match.isKickoffConfirmed ? (
        <InfoRow
          icon="calendar-outline"
          value={formatLongDate(match.kickoffUtc)}
          caption={t('matches.info.kickoff', { time: formatTime(match.kickoffUtc) })}
        />
      ) : (
        <InfoRow icon="calendar-outline" value={t('matches.info.kickoffUnconfirmed')} />
      )}
      <InfoRow icon="location-outline" value={match.venue} caption={city} />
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
