import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../domain/time';
import { isMatchInPlayOrDue } from '../domain/tournament/feedStatus';
import { useClockValue, useNow } from '../hooks/useClock';
import { useFormatters } from '../hooks/useFormatters';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../store/device';
import { selectSyncState } from '../store/sync';
import { selectMatches } from '../store/tournament';
import { Banner } from './Banner';

const STALE_DATA_TIMEOUT_MS = 3 * MINUTE_MS;

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormatters();
  const { lastSyncedAt } = useAppSelector(selectSyncState);
  const now = useNow();

  function formatMessage(): string {
    if (lastSyncedAt === null) return t('common.offline.neverUpdated');
    const time = formatTime(lastSyncedAt);
    if (isSameDay(lastSyncedAt, now)) return t('common.offline.updatedToday', { time });
    return t('common.offline.updatedEarlier', { date: formatShortDate(lastSyncedAt), time });
  }

  return <Banner icon="cloud-offline-outline" message={formatMessage()} />;
}

function DelayBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { lastActivityAt, hasFailed } = useAppSelector(selectSyncState);
  const matches = useAppSelector(selectMatches);
  const isStale = useClockValue((now) => {
    const cutoff = now - STALE_DATA_TIMEOUT_MS;
    if (lastActivityAt === null || lastActivityAt > cutoff) return false;
    return matches.some((match) => isMatchInPlayOrDue(match, cutoff));
  });
  if (!hasFailed && !isStale) return null;
  return <Banner icon="time-outline" message={t('common.liveDataDelayed')} />;
}

/** Says why the tournament data may be out of date. Renders nothing while it is current. */
export function ConnectionBanner(): ReactElement {
  return useAppSelector(selectIsOnline) ? <DelayBanner /> : <OfflineBanner />;
}
