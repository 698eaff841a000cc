import { TZDate } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';
import { isReportStale, type SnowReport } from '../conditions';
import type { RentalTrip } from './profileSchemas';

const DATE_FORMAT = 'yyyy-MM-dd';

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

export function getResortDate(t: number, timeZone: string): string {
  return format(new TZDate(t, timeZone), DATE_FORMAT);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_FORMAT);
}

export function getLastRentalDate(trip: RentalTrip): string {
  return addDaysToDate(trip.firstDate, trip.dayCount - 1);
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
  const freshCm = isRentalDate(getResortDate(now.t, now.timeZone)) ? report.fresh24hCm : 0;
  const forecastCm = snowDays.reduce((sum, { snowCm }) => sum + snowCm, 0);
  const snowDates = snowDays.map(({ date }) => date).sort();
  return {
    freshCm,
    forecastCm,
    totalCm: freshCm + forecastCm,
    lastSnowDate: snowDates.at(-1) ?? null,
  };
}
