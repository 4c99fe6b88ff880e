import { translateCity } from '../../../../domain/cityNames';
import type { Language } from '../../../../domain/language';
import type { Match } from '../../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import { FACT_LABELS } from './factLabels';
import { type Statistic, STATISTIC_LABELS } from './statisticLabels';

const LABELS = { ...FACT_LABELS, ...STATISTIC_LABELS };
const LOCALES = { en: 'en-GB', pt: 'pt-BR', es: 'es-419' };

/** The tournament, and the formatting of one reader's language and time zone. */
export interface FactScope {
  snapshot: TournamentSnapshot;
  timeZone: string;
  getLabel(key: keyof typeof LABELS, values?: Record<string, unknown>): string;
  getTeamName(teamId: string | null): string;
  getPlayerName(playerId: string): string;
  getCityName(match: Match): string;
  /** `Mon 29 June` */
  formatDay(instant: number): string;
  /** `Monday 29 June 2026` */
  formatFullDate(instant: number): string;
  /** `14:00` */
  formatTime(instant: number): string;
  formatNumber(value: number): string;
  /** The value with its unit: `65%`, `10.4 km`. */
  formatStatistic(statistic: Statistic, value: number): string;
}

/** The client supplies `timeZone`, so an unknown name falls back to UTC. */
function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

export function createFactScope(
  snapshot: TournamentSnapshot,
  language: Language,
  requestedTimeZone = 'UTC',
): FactScope {
  const locale = LOCALES[language];
  const timeZone = resolveTimeZone(requestedTimeZone);
  const teamNames = new Map(snapshot.teams.map(({ id, names }) => [id, names[language]]));
  const playerNames = new Map(snapshot.players.map(({ id, name }) => [id, name]));
  const dayFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const formatNumber = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  }).format;

  return {
    snapshot,
    timeZone,
    getLabel: (key, values = {}) =>
      LABELS[key][language].replace(/\{(\w+)\}/g, (_placeholder, name) => String(values[name])),
    getTeamName: (teamId) => teamNames.get(teamId ?? '') ?? '?',
    getPlayerName: (playerId) => playerNames.get(playerId) ?? '?',
    getCityName: ({ city }) => translateCity(city, language),
    formatDay: dayFormat.format,
    formatFullDate: new Intl.DateTimeFormat(locale, { timeZone, dateStyle: 'full' }).format,
    formatTime: timeFormat.format,
    formatNumber,
    formatStatistic(statistic, value) {
      if (statistic.endsWith('Percent')) return `${Math.round(value)}%`;
      if (statistic === 'age') return formatNumber(Math.floor(value));
      if (statistic === 'distanceMeters') return `${formatNumber(value / 1000)} km`;
      if (statistic === 'topSpeedKmh') return `${formatNumber(value)} km/h`;
      return formatNumber(value);
    },
  };
}
