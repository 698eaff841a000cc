import { groupBy } from '../collections';
import { addDays, getWeekStart } from '../time';
import { calculateTotals, getSeasonDayIndex, type JournalSeason, type Totals } from './seasons';

export const TREND_METRICS = ['verticalM', 'distanceM', 'maxSpeedKmh', 'dayCount'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export interface Week {
  /** A Monday. */
  startDate: string;
  totals: Totals;
}

export interface SeasonProgressPoint {
  /** See `getSeasonDayIndex`. */
  dayIndex: number;
  value: number;
}

/**
 * Every week from the season's first tracked day to its last, in time order. Empty weeks are
 * added in front until there are `minWeekCount`.
 */
export function listWeeks(season: JournalSeason, minWeekCount: number): Week[] {
  const daysByWeek = groupBy(season.days, (day) => getWeekStart(day.localDate));
  const startDates = [...daysByWeek.keys()];
  const firstStartDate = startDates.at(-1);
  let startDate = startDates[0];
  if (startDate === undefined || firstStartDate === undefined) {
    return [];
  }
  const weeks: Week[] = [];
  while (startDate >= firstStartDate || weeks.length < minWeekCount) {
    weeks.unshift({ startDate, totals: calculateTotals(daysByWeek.get(startDate) ?? []) });
    startDate = addDays(startDate, -7);
  }
  return weeks;
}

/** The season's total (for speed, its maximum) after each tracked day, in time order. */
export function calculateSeasonProgress(
  season: JournalSeason,
  metric: TrendMetric,
): SeasonProgressPoint[] {
  let value = 0;
  return [...season.days].reverse().map((day) => {
    const dayValue = calculateTotals([day])[metric];
    value = metric === 'maxSpeedKmh' ? Math.max(value, dayValue) : value + dayValue;
    return { dayIndex: getSeasonDayIndex(day.localDate), value };
  });
}
