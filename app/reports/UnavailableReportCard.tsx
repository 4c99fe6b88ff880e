import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { PREMATCH_WINDOW_MS, type UnavailabilityReason } from '../../domain/reports/availability';
import type { Match } from '../../domain/tournament/match';
import { useNow } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { ReportCard } from './ReportCard';

const ICONS_BY_REASON: Record<UnavailabilityReason, IconName> = {
  CANCELLED: 'close-circle',
  TEAMS_UNDECIDED: 'shield',
  TOO_EARLY: 'time',
  STARTED: 'football',
  UNFINISHED: 'time',
};

interface UnavailableReportCardProps {
  match: Match;
  reason: UnavailabilityReason;
}

export function UnavailableReportCard({ match, reason }: UnavailableReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  const hasCountdown = reason === 'TOO_EARLY' && match.isKickoffConfirmed;
  const duration = formatDuration(match.kickoffUtc - PREMATCH_WINDOW_MS - now);

  return (
    <ReportCard
      icon={ICONS_BY_REASON[reason]}
      title={t(`reports.states.${reason}.title`)}
      subtitle={hasCountdown ? t('reports.countdown', { duration }) : undefined}
    >
      <AppText color="textSecondary">{t(`reports.states.${reason}.message`)}</AppText>
      {!hasCountdown && (
        <Button
          label={t('reports.openMatch')}
          variant="secondary"
          onPress={() => navigation.navigate('MatchDetail', { matchId: match.id }, { pop: true })}
        />
      )}
    </ReportCard>
  );
}
