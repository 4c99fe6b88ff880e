import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';

import type { Language } from '../../domain/language';
import { MINUTE_MS } from '../../domain/time';

const DATE_LOCALES = { en: enUS, pt: ptBR, es };
const NO_BREAK_SPACE = '\u00a0';

/** Formats instants (epoch milliseconds) in the device's time zone, and numbers, in one language. */
export interface Formatters {
  /** `18:00` */
  formatTime(instant: number): string;
  /** `Wed` */
  formatWeekday(instant: number): string;
  /** `24 Jun` */
  formatShortDate(instant: number): string;
  /** `Wednesday 24 June` */
  formatLongDate(instant: number): string;
  /** `24 June 2026` */
  formatFullDate(instant: number): string;
  /** `Yesterday`, `Today` or `Tomorrow`; null for any other day. */
  formatRelativeDay(instant: number, now: number): string | null;
  /** `3 d 4 h`, `2 h 16 min` or `5 min`, rounded up to the minute. */
  formatDuration(durationMs: number): string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** `2nd` */
  formatOrdinal(rank: number): string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const locale = DATE_LOCALES[language];
  const formatDate = (instant: number, pattern: string): string =>
    capitalizeText(format(instant, pattern, { locale }));

  return {
    formatTime: (instant) => formatDate(instant, 'HH:mm'),
    formatWeekday: (instant) => formatDate(instant, 'EEE').slice(0, 3),
    formatShortDate: (instant) => formatDate(instant, 'd MMM'),
    formatLongDate: (instant) => formatDate(instant, t('common.datePatterns.long')),
    formatFullDate: (instant) => formatDate(instant, t('common.datePatterns.full')),
    formatRelativeDay(instant, now) {
      const dayOffset = differenceInCalendarDays(instant, now);
      if (dayOffset === -1) return t('common.yesterday');
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === 1) return t('common.tomorrow');
      return null;
    },
    formatDuration(durationMs) {
      const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
      const days = Math.floor(totalMinutes / (24 * 60));
      const hours = Math.floor(totalMinutes / 60) % 24;
      const minutes = totalMinutes % 60;
      const parts: string[] = [];
      if (days > 0) parts.push(t('common.duration.days', { days }));
      if (hours > 0) parts.push(t('common.duration.hours', { hours }));
      if (minutes > 0 && days === 0) parts.push(t('common.duration.minutes', { minutes }));
      return parts.join(' ').replaceAll(' ', NO_BREAK_SPACE);
    },
    formatNumber: (value, fractionDigitCount = 0) =>
      value.toLocaleString(locale.code, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
    formatOrdinal: (rank) => t('common.rank', { count: rank, ordinal: true }),
  };
}
