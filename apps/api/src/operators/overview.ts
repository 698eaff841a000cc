import { isReportStale, type ReportKind } from '@traccia/domain/conditions';
import type { ContentState, ResortOverview } from '@traccia/domain/operators';
import { sql } from 'kysely';
import type { Database } from '../db/database';

const MISSING: ContentState = { status: 'missing', at: null };

/** `times` has one entry per part, such as a camera, and `null` for a part without a report. */
function assessReports(kind: ReportKind, times: (Date | null)[], t: number): ContentState {
  const [oldest] = times.flatMap((time) => time?.toISOString() ?? []).sort();
  if (oldest === undefined) return MISSING;
  if (times.includes(null)) return { status: 'stale', at: null };
  return { status: isReportStale(kind, oldest, t) ? 'stale' : 'current', at: oldest };
}

function assessBulletin(validUntil: Date | null, t: number): ContentState {
  if (!validUntil) return MISSING;
  return { status: validUntil.getTime() > t ? 'current' : 'stale', at: validUntil.toISOString() };
}

/** What is current, stale or missing for each resort at `t`, in one query. */
export async function listResortOverviews(db: Database, t: number): Promise<ResortOverview[]> {
  const rows = await db
    .selectFrom('resorts')
    .select([
      'id',
      'name',
      'valley',
      sql<(Date | null)[]>`array(
        select case when open is not null then status_reported_at end
        from resort_lifts join lifts on lifts.id = feature_id where resort_id = resorts.id
      )`.as('liftTimes'),
      sql<(Date | null)[]>`array(
        select fetched_at from unnest(array['base', 'summit']) as expected_point
        left join weather_reports on point = expected_point and resort_id = resorts.id
      )`.as('weatherTimes'),
      sql<Date[]>`array(select reported_at from snow_reports where resort_id = resorts.id)`.as(
        'snowTimes',
      ),
      sql<(Date | null)[]>`array(select captured_at from cameras where resort_id = resorts.id)`.as(
        'cameraTimes',
      ),
      sql<Date | null>`(
        select max(valid_until) from bulletins
        where region_ids && avalanche_region_ids and valid_from <= ${new Date(t)}
      )`.as('bulletinValidUntil'),
      sql<Date | null>`(select max(updated_at) from rental_shops where resort_id = resorts.id)`.as(
        'rentalsUpdatedAt',
      ),
    ])
    .orderBy('name')
    .execute();

  return rows.map(({ id, name, valley, rentalsUpdatedAt, ...row }) => ({
    id,
    name,
    valley,
    liftStatus: assessReports('liftStatus', row.liftTimes, t),
    weather: assessReports('weather', row.weatherTimes, t),
    snow: assessReports('snow', row.snowTimes, t),
    cameras: assessReports('camera', row.cameraTimes, t),
    bulletin: assessBulletin(row.bulletinValidUntil, t),
    rentals: rentalsUpdatedAt ? { status: 'current', at: rentalsUpdatedAt.toISOString() } : MISSING,
  }));
}
