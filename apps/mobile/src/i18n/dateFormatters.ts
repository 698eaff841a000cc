import { tz } from '@date-fns/tz';
import type { Language } from '@traccia/domain/accounts';
import { differenceInCalendarDays, format, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import type { TFunction } from 'i18next';
import type { Clock } from '../platform/system';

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

export function createDateFormatters({ language, deviceTimeZone, clock, translate }: DateFormatterOptions): DateFormatters {
  const locale = DATE_LOCALES[language];

  function formatInstant(t: number, pattern: string, timeZone = deviceTimeZone): string {
    return format(t, pattern, { locale, in: tz(timeZone) });
  }

  return {
    formatDate: (date, style, timeZone) =>
      typeof date === 'string'
        ? format(parseISO(date), DATE_PATTERNS[style], { locale })
        : formatInstant(date, DATE_PATTERNS[style], timeZone),
    formatTime: (t, timeZone) => formatInstant(t, 'HH:mm', timeZone),
    formatRecentTime: (t, timeZone = deviceTimeZone) => {
      const dayCount = Math.abs(differenceInCalendarDays(clock.getTime(), t, { in: tz(timeZone) }));
      if (dayCount === 0) return formatInstant(t, 'HH:mm', timeZone);
      return formatInstant(t, dayCount < 7 ? 'EEE HH:mm' : 'd MMM, HH:mm', timeZone);
    },
    formatAge: (t) => {
      const minuteCount = Math.floor((clock.getTime() - t) / 60_000);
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
