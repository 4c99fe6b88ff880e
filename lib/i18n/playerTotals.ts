import type { TFunction } from 'i18next';

const PLAYER_TOTAL_NAMES = ['minutes', 'goals', 'assists', 'yellow', 'red'] as const;

type PlayerTotals = Partial<Record<(typeof PLAYER_TOTAL_NAMES)[number], number>>;

/** Returns a phrase for each total above zero: `['90 minutes', '2 goals']`. */
export function describePlayerTotals(totals: PlayerTotals, t: TFunction): string[] {
  return PLAYER_TOTAL_NAMES.flatMap((name) => {
    const count = totals[name];
    return count ? [t(`standings.counts.${name}`, { count })] : [];
  });
}
