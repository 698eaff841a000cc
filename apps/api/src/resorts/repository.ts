import type { LiftCounts, Resort } from '@traccia/domain/resorts';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import type { ResortTables } from './tables';

export type NewResort = Insertable<ResortTables['resorts']>;

export function createResortNotFoundError(resortId: string): ApiError {
  return new ApiError(404, 'resort_not_found', `No resort has the id "${resortId}"`);
}

/** An unknown id has no entry. */
export async function findResortRevisions(
  db: Database,
  resortIds: readonly string[],
): Promise<Map<string, number>> {
  // PostgreSQL rejects U+0000, which would fail the query for the other ids too.
  const validIds = resortIds.filter((id) => !id.includes('\0'));
  const rows = await db
    .selectFrom('resorts')
    .select(['id', 'revision'])
    .where('id', '=', sql<string>`any(${validIds})`)
    .execute();
  return new Map(rows.map(({ id, revision }) => [id, revision]));
}

export async function assertResortExists(db: Database, resortId: string): Promise<void> {
  const revisions = await findResortRevisions(db, [resortId]);
  if (revisions.size === 0) throw createResortNotFoundError(resortId);
}

/** Changes whenever a resort is added, touched or deleted. */
export async function getResortListRevision(db: Database): Promise<string> {
  const { revision } = await db
    .selectFrom('resorts')
    .select(sql<string>`coalesce(sum(revision), 0)`.as('revision'))
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Invalidates the resorts' cached responses on every instance. Call it in the transaction of each
 * write to a resort, its trail map, its weather or its snow report.
 */
export async function touchResorts(
  transaction: Database,
  resortIds: readonly string[],
): Promise<void> {
  await transaction
    .updateTable('resorts')
    .set({ revision: sql`default` })
    .where('id', '=', sql<string>`any(${resortIds})`)
    .execute();
}

export async function insertResort(db: Database, resort: NewResort): Promise<void> {
  await db.insertInto('resorts').values(resort).execute();
}

export async function findResortIdsInRegions(db: Database, regionIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('resorts')
    .select('id')
    .where(sql<boolean>`avalanche_region_ids && ${regionIds}`)
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Reads every resort, or only `resortId`, in one query. */
export async function findResorts(db: Database, resortId?: string): Promise<Resort[]> {
  const rows = await db
    .selectFrom('resorts')
    .leftJoin('snowReports', 'snowReports.resortId', 'resorts.id')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('weatherReports')
          .select(['current', 'fetchedAt'])
          .whereRef('weatherReports.resortId', '=', 'resorts.id')
          .orderBy(sql`point = 'summit'`, 'desc')
          .limit(1)
          .as('weather'),
      (join) => join.onTrue(),
    )
    .select(['id', 'name', 'otherNames', 'country', 'valley', 'lat', 'lon', 'bounds', 'timeZone'])
    .select(['baseAltM', 'summitAltM', 'thumbnail', 'updatedAt'])
    .select(['fresh24hCm', 'reportedAt', 'weather.current', 'weather.fetchedAt'])
    .select([
      sql<LiftCounts>`(
        select json_build_object(
          'open', count(*) filter (where open),
          'closed', count(*) filter (where not open),
          'unknown', count(*) filter (where open is null))
        from resort_lifts join lifts on lifts.id = feature_id where resort_id = resorts.id
      )`.as('liftCounts'),
      sql<Date | null>`(
        select max(status_reported_at)
        from resort_lifts join lifts on lifts.id = feature_id where resort_id = resorts.id
      )`.as('statusUpdatedAt'),
    ])
    .$if(resortId !== undefined, (query) => query.where('id', '=', resortId!))
    .execute();

  return rows
    .map(({ current, fetchedAt, fresh24hCm, reportedAt, ...resort }) => ({
      ...resort,
      weather:
        current && fetchedAt
          ? {
              condition: current.condition,
              temperatureC: current.temperatureC,
              fetchedAt: fetchedAt.toISOString(),
            }
          : null,
      snow:
        fresh24hCm !== null && reportedAt
          ? { fresh24hCm, reportedAt: reportedAt.toISOString() }
          : null,
      statusUpdatedAt: resort.statusUpdatedAt?.toISOString() ?? null,
      updatedAt: resort.updatedAt.toISOString(),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'it'));
}
