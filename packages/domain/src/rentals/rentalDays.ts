import { sumBy } from '../collections';
import { isReportStale, type SnowReport } from '../conditions';
import { addDays, getLocalDate, getLocalDateTime, type LocalDate } from '../time';
import type { RentalTrip } from './profileSchemas';

/** From this hour, someone who looks for a rental is most likely planning tomorrow. */
const NEXT_DAY_FROM_HOUR = 15;

export interface RentalSnowfall {
  /** Forecast snow, and that of the last 24 hours when the rental includes today. */
  totalCm: number;
  /** The last rental day with forecast snow. */
  lastSnowDate: string | null;
}

export const NO_SNOWFALL: RentalSnowfall = {
  totalCm: 0,
  lastSnowDate: null,
};

/** The chosen first day while it has not passed, and otherwise the next day worth skiing. */
export function resolveFirstDate(
  chosenDate: LocalDate | null,
  now: { t: number; timeZone: string },
): LocalDate {
  const { date: today, hour } = getLocalDateTime(now.t, now.timeZone);
  if (chosenDate && chosenDate >= today) return chosenDate;
  return hour < NEXT_DAY_FROM_HOUR ? today : addDays(today, 1);
}

export function getLastRentalDate(trip: RentalTrip): string {
  return addDays(trip.firstDate, trip.dayCount - 1);
}

/** The snow that falls within the rental days. A missing or stale report counts as none. */
export function calculateRentalSnowfall(
  report: SnowReport | null,
  trip: RentalTrip,
  now: { t: number; timeZone: string },
): RentalSnowfall {
  if (!report || isReportStale('snow', report.reportedAt, now.t)) return NO_SNOWFALL;

  const lastDate = getLastRentalDate(trip);
  const isRentalDate = (date: string): boolean => date >= trip.firstDate && date <= lastDate;
  const snowDays = report.forecast.filter(({ date, snowCm }) => snowCm > 0 && isRentalDate(date));
  const freshCm = isRentalDate(getLocalDate(now.t, now.timeZone)) ? report.fresh24hCm : 0;
  const forecastCm = sumBy(snowDays, ({ snowCm }) => snowCm);
  const snowDates = snowDays.map(({ date }) => date).sort();
  return {
    totalCm: freshCm + forecastCm,
    lastSnowDate: snowDates.at(-1) ?? null,
  };
}
