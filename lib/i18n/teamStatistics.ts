import type { TeamStats } from '../../domain/tournament/matchDetails';
import type { Formatters } from './formatters';

/** `65%`, `2.52` expected goals, `20` shots, or `14.5` for a mean. */
export function formatTeamStatistic(
  statistic: keyof TeamStats,
  value: number,
  { formatNumber }: Formatters,
): string {
  if (statistic.endsWith('Percent')) return `${formatNumber(value)}%`;
  if (statistic === 'expectedGoals') return formatNumber(value, 2);
  return formatNumber(value, Number.isInteger(value) ? 0 : 1);
}
