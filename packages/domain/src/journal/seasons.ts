import { groupBy } from '../collections';
import { countDaysBetween, getSkiSeason, getSkiSeasonDates } from '../time';
import type { JournalSession, TrackedDay } from './days';

export interface Totals {
  dayCount: number;
  verticalM: number;
  distanceM: number;
  runCount: number;
  /** Suspect sessions are left out of this value only. */
  maxSpeedKmh: number;
}

export interface JournalSeason<Session extends JournalSession = JournalSession> {
  startYear: number;
  totals: Totals;
  /** The latest day comes first. */
  days: TrackedDay<Session>[];
}

/** The number of days from the start of the ski season to `localDate`; 0 for 1 July. */
export function getSeasonDayIndex(localDate: string): number {
  return countDaysBetween(getSkiSeasonDates(getSkiSeason(localDate)).startDate, localDate);
}

export function calculateTotals(days: readonly TrackedDay[]): Totals {
  const totals = { dayCount: days.length, verticalM: 0, distanceM: 0, runCount: 0, maxSpeedKmh: 0 };
  for (const { stats, isSuspect } of days.flatMap((day) => day.sessions)) {
    totals.verticalM += stats.verticalM;
    totals.distanceM += stats.distanceM;
    totals.runCount += stats.runCount;
    if (!isSuspect) {
      totals.maxSpeedKmh = Math.max(totals.maxSpeedKmh, stats.maxSpeedKmh);
    }
  }
  return totals;
}

/** `days` and the result both have the latest first. */
export function groupDaysIntoSeasons<Session extends JournalSession>(
  days: readonly TrackedDay<Session>[],
): JournalSeason<Session>[] {
  return [...groupBy(days, (day) => getSkiSeason(day.localDate))].map(
    ([startYear, seasonDays]) => ({
      startYear,
      totals: calculateTotals(seasonDays),
      days: seasonDays,
    }),
  );
}

/**
 * The change in vertical from the season before `season`, as a fraction (0.18 is 18% more), or
 * `null` when there is nothing to compare with. A season that is under way on `currentDate` is
 * compared with the same part of the previous one.
 */
export function calculateVerticalChange(
  season: JournalSeason,
  seasons: readonly JournalSeason[],
  currentDate: string,
): number | null {
  const previousDays = seasons.find(({ startYear }) => startYear === season.startYear - 1)?.days;
  const isUnderWay = season.startYear === getSkiSeason(currentDate);
  const lastDayIndex = isUnderWay ? getSeasonDayIndex(currentDate) : Infinity;
  const { verticalM: previousVerticalM } = calculateTotals(
    (previousDays ?? []).filter((day) => getSeasonDayIndex(day.localDate) <= lastDayIndex),
  );
  return previousVerticalM === 0 ? null : season.totals.verticalM / previousVerticalM - 1;
}
