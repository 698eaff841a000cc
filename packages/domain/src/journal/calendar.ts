/*
 * A `localDate` is a calendar date as `YYYY-MM-DD`, already resolved in the resort's time zone.
 * The arithmetic here runs in UTC, so neither the phone's zone nor daylight saving affects it.
 */

const DAY_MS = 86_400_000;
const SEASON_START = '07-01';

export function addCalendarDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The year in which the ski season (1 July to 30 June) of `localDate` starts. */
export function getSeasonStartYear(localDate: string): number {
  const year = Number(localDate.slice(0, 4));
  return localDate.slice(5) >= SEASON_START ? year : year - 1;
}

/** The number of days from the start of the ski season to `localDate`; 0 for 1 July. */
export function getSeasonDayIndex(localDate: string): number {
  const seasonStartDate = `${getSeasonStartYear(localDate)}-${SEASON_START}`;
  return (Date.parse(localDate) - Date.parse(seasonStartDate)) / DAY_MS;
}

/** The Monday on or before `localDate`. */
export function getWeekStartDate(localDate: string): string {
  const daysSinceMonday = (new Date(localDate).getUTCDay() + 6) % 7;
  return addCalendarDays(localDate, -daysSinceMonday);
}

/** `2026/27` for `startYear` 2026. */
export function formatSeasonName(startYear: number): string {
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}
