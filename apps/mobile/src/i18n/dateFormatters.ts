import type { Language } from '@traccia/domain/accounts';
import { MINUTE_MS, countDaysBetween, getLocalDate, getLocalDateTime } from '@traccia/domain/time';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { Clock } from '../platform/system';
import { padTwoDigits } from './quantityFormatters';

const DATE_LOCALES = { en: enGB, it };

const DATE_PATTERNS = {
  /** Sunday 22 December */
  full: 'EEEE d MMMM',
  /** 22 December */
  dayMonth: 'd MMMM',
  /** 22 December 2026 */
  dayMonthYear: 'd MMMM yyyy',
  /** 22 Dec */
  short: 'd MMM',
  /** Sun 22 Dec */
  weekdayShort: 'EEE d MMM',
  /** Sun 22 */
  weekdayDay: 'EEE d',
  /** Sunday */
  weekday: 'EEEE',
  /** Sun */
  weekdayAbbreviation: 'EEE',
  /** December */
  month: 'LLLL',
  /** Dec */
  monthAbbreviation: 'LLL',
  year: 'yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Every `timeZone` defaults to the device's. */
export interface DateFormatters {
  /** `date` is a calendar date (`2026-12-22`) or epoch milliseconds. */
  formatDate(date: string | number, style: DateStyle, timeZone?: string): string;
  /** "08:10" */
  formatTime(t: number, timeZone?: string): string;
  /** "Sun 22 Dec, 08:10" */
  formatDateTime(t: number, timeZone?: string): string;
  /** "08:10" today, "Sat 17:00" within six days, otherwise "22 Dec, 17:00". */
  formatRecentTime(t: number, timeZone?: string): string;
  /** "2 min ago" */
  formatAge(t: number): string;
}

interface DateFormatterOptions {
  language: Language;
  deviceTimeZone: string;
  clock: Clock;
  translate: TFunction;
}

export function createDateFormatters({
  language,
  deviceTimeZone,
  clock,
  translate,
}: DateFormatterOptions): DateFormatters {
  const locale = DATE_LOCALES[language];

  function formatDate(date: string | number, style: DateStyle, timeZone = deviceTimeZone): string {
    const localDate = typeof date === 'string' ? date : getLocalDate(date, timeZone);
    return format(parseISO(localDate), DATE_PATTERNS[style], { locale });
  }

  function formatTime(t: number, timeZone = deviceTimeZone): string {
    const { hour, minute } = getLocalDateTime(t, timeZone);
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  }

  return {
    formatDate,
    formatTime,
    formatDateTime: (t, timeZone) =>
      `${formatDate(t, 'weekdayShort', timeZone)}, ${formatTime(t, timeZone)}`,
    formatRecentTime: (t, timeZone = deviceTimeZone) => {
      const date = getLocalDate(t, timeZone);
      const dayCount = Math.abs(countDaysBetween(date, getLocalDate(clock.getTime(), timeZone)));
      const time = formatTime(t, timeZone);
      if (dayCount === 0) return time;
      if (dayCount < 7) return `${formatDate(date, 'weekdayAbbreviation')} ${time}`;
      return `${formatDate(date, dayCount < 180 ? 'short' : 'dayMonthYear')}, ${time}`;
    },
    formatAge: (t) => {
      const minuteCount = Math.floor((clock.getTime() - t) / MINUTE_MS);
      const hourCount = Math.floor(minuteCount / 60);
      if (minuteCount < 1) return translate('common.age.now');
      if (hourCount < 1) return translate('common.age.minutes', { count: minuteCount });
      if (hourCount < 24) return translate('common.age.hours', { count: hourCount });
      return translate('common.age.days', { count: Math.floor(hourCount / 24) });
    },
  };
}

/** Italian writes weekdays and months in lower case, except at the start of a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
