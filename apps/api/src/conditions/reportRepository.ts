import type { SnowReport, Weather, WeatherPoint } from '@traccia/domain/conditions';
import type { Database } from '../db/database';
import { touchResorts } from '../resorts/repository';

export async function findWeather(
  db: Database,
  resortId: string,
  point: WeatherPoint,
): Promise<Weather | null> {
  const row = await db
    .selectFrom('weatherReports')
    .select(['current', 'hourly', 'daily', 'fetchedAt'])
    .where('resortId', '=', resortId)
    .where('point', '=', point)
    .executeTakeFirst();
  return row ? { ...row, fetchedAt: row.fetchedAt.toISOString() } : null;
}

/** Returns false, and changes nothing, when the stored forecast is newer. */
export async function saveWeather(
  db: Database,
  resortId: string,
  point: WeatherPoint,
  weather: Weather,
): Promise<boolean> {
  const values = {
    current: JSON.stringify(weather.current),
    hourly: JSON.stringify(weather.hourly),
    daily: JSON.stringify(weather.daily),
    fetchedAt: new Date(weather.fetchedAt),
  };
  return db.transaction().execute(async (transaction) => {
    await touchResorts(transaction, [resortId]);
    const savedRow = await transaction
      .insertInto('weatherReports')
      .values({ resortId, point, ...values })
      .onConflict((conflict) =>
        conflict
          .columns(['resortId', 'point'])
          .doUpdateSet(values)
          .where('weatherReports.fetchedAt', '<=', values.fetchedAt),
      )
      .returning('resortId')
      .executeTakeFirst();
    return savedRow !== undefined;
  });
}

export async function findSnowReport(db: Database, resortId: string): Promise<SnowReport | null> {
  const row = await db
    .selectFrom('snowReports')
    .select(['baseCm', 'summitCm', 'fresh24hCm', 'forecast', 'reportedAt'])
    .where('resortId', '=', resortId)
    .executeTakeFirst();
  return row ? { ...row, reportedAt: row.reportedAt.toISOString() } : null;
}

/** Returns false, and changes nothing, when the stored report is newer. */
export async function saveSnowReport(
  db: Database,
  resortId: string,
  report: SnowReport,
): Promise<boolean> {
  const values = {
    ...report,
    forecast: JSON.stringify(report.forecast.toSorted((a, b) => a.date.localeCompare(b.date))),
    reportedAt: new Date(report.reportedAt),
  };
  return db.transaction().execute(async (transaction) => {
    await touchResorts(transaction, [resortId]);
    const savedRow = await transaction
      .insertInto('snowReports')
      .values({ resortId, ...values })
      .onConflict((conflict) =>
        conflict
          .column('resortId')
          .doUpdateSet(values)
          .where('snowReports.reportedAt', '<=', values.reportedAt),
      )
      .returning('resortId')
      .executeTakeFirst();
    return savedRow !== undefined;
  });
}
