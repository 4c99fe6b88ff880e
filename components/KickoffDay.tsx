import { getDayStart } from '../domain/schedule/matchDays';
import { useClockValue } from '../hooks/useClock';
import { useFormatters } from '../hooks/useFormatters';

/** `Today` or `24 Jun`, as the child of an `AppText`. */
export function KickoffDay({ kickoffUtc }: { kickoffUtc: number }): string {
  const { formatRelativeDay, formatShortDate } = useFormatters();
  const todayStart = useClockValue(getDayStart);
  return formatRelativeDay(kickoffUtc, todayStart) ?? formatShortDate(kickoffUtc);
}
