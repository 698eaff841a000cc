import { DAY_MS } from './durations';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type LocalDate = string;

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * Hermes lacks the `longOffset` zone name that date libraries read, so the wall clock comes from
 * numeric fields of `format`, which every engine has.
 */
function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  let format = dateTimeFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    dateTimeFormats.set(timeZone, format);
  }
  return format;
}

/** The wall clock of `timeZone` at the instant `t`. Throws a RangeError for an unknown zone. */
export function getLocalDateTime(
  t: number,
  timeZone: string,
): { date: LocalDate; hour: number; minute: number } {
  const [month, day, year, hour, minute] = getDateTimeFormat(timeZone).format(t).match(/\d+/g)!;
  // With `hour12: false`, some engines write midnight as 24.
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

export function getLocalDate(t: number, timeZone: string): LocalDate {
  return getLocalDateTime(t, timeZone).date;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}
