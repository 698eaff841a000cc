import { countDaysBetween, getLocalDateTime, getWeekStart, type LocalDate } from '../time';
import type { OpeningPeriod } from './shopSchemas';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** A wall-clock time in a resort's time zone. */
export interface WeekTime {
  weekday: number;
  /** HH:MM */
  time: string;
}

export type OpeningStatus =
  | { type: 'unknown' }
  | { type: 'open'; closes: string }
  | { type: 'closed'; opens: string; weekday: number; daysUntilOpen: number };

export function getWeekday(date: LocalDate): number {
  return countDaysBetween(getWeekStart(date), date) + 1;
}

export function getWeekTime(t: number, timeZone: string): WeekTime {
  const { date, hour, minute } = getLocalDateTime(t, timeZone);
  const time = [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
  return { weekday: getWeekday(date), time };
}

/** The periods of one weekday, earliest first. */
export function listOpeningPeriods(
  openingHours: readonly OpeningPeriod[],
  weekday: number,
): OpeningPeriod[] {
  return openingHours
    .filter((period) => period.weekday === weekday)
    .sort((a, b) => (a.opens < b.opens ? -1 : 1));
}

export function getOpeningStatus(
  openingHours: readonly OpeningPeriod[],
  now: WeekTime,
): OpeningStatus {
  // Offset 7 is today's weekday again, for a shop that opens once a week and has just closed.
  for (let daysUntilOpen = 0; daysUntilOpen <= WEEKDAYS.length; daysUntilOpen++) {
    const weekday = ((now.weekday - 1 + daysUntilOpen) % WEEKDAYS.length) + 1;
    const period = listOpeningPeriods(openingHours, weekday).find(
      ({ closes }) => daysUntilOpen > 0 || closes > now.time,
    );
    if (!period) continue;
    return daysUntilOpen === 0 && period.opens <= now.time
      ? { type: 'open', closes: period.closes }
      : { type: 'closed', opens: period.opens, weekday, daysUntilOpen };
  }
  return { type: 'unknown' };
}

/** False when the hours are unknown. */
export function isClosedAllDay(openingHours: readonly OpeningPeriod[], weekday: number): boolean {
  return openingHours.length > 0 && !openingHours.some((period) => period.weekday === weekday);
}
