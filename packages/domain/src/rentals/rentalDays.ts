import { isReportStale, type SnowReport } from '../conditions';
import { addDays, getLocalDate } from '../time';
import type { RentalTrip } from './profileSchemas';

export interface RentalSnowfall {
  /** Of the last 24 hours, when the rental includes today. */
  freshCm: number;
  forecastCm: number;
  totalCm: number;
  /** The last rental day with forecast snow. */
  lastSnowDate: string | null;
}

export const NO_SNOWFALL: RentalSnowfall = {
  freshCm: 0,
  forecastCm: 0,
  totalCm: 0,
  lastSnowDate: null,
};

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
  const forecastCm = snowDays.reduce((sum, { snowCm }) => sum + snowCm, 0);
  const snowDates = snowDays.map(({ date }) => date).sort();
  return {
    freshCm,
    forecastCm,
    totalCm: freshCm + forecastCm,
    lastSnowDate: snowDates.at(-1) ?? null,
  };
}
