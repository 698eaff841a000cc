import { calculateBounds, expandBounds, isWithinBounds, type GeoPoint } from '@traccia/domain/geo';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { createResortNotFoundError } from './repository';

const NEARBY_MARGIN_M = 3_000;
const FEATURE_COLUMNS = [
  'id',
  'name',
  'lengthM',
  'bottomAltM',
  'topAltM',
  'geometry',
  'open',
] as const;

const trailMapsByRevision = new LRUCache<string, TrailMap>({ max: 100 });

/** Throws a 404 for an unknown `resortId`. */
export async function getTrailMap(db: Database, resortId: string): Promise<TrailMap> {
  const resort = await db
    .selectFrom('resorts')
    .select(['name', 'timeZone', 'attribution'])
    .where('id', '=', resortId)
    .executeTakeFirst();
  if (!resort) throw createResortNotFoundError(resortId);

  const lifts = await db
    .selectFrom('lifts')
    .innerJoin('resortLifts', 'featureId', 'lifts.id')
    .select([...FEATURE_COLUMNS, 'type', 'statusReportedAt'])
    .where('resortId', '=', resortId)
    .orderBy('id')
    .execute();
  const slopes = await db
    .selectFrom('slopes')
    .innerJoin('resortSlopes', 'featureId', 'slopes.id')
    .select([...FEATURE_COLUMNS, 'difficulty'])
    .where('resortId', '=', resortId)
    .orderBy('id')
    .execute();
  const statusTimes = lifts.flatMap(
    ({ statusReportedAt }) => statusReportedAt?.toISOString() ?? [],
  );

  return {
    resortId,
    resortName: resort.name,
    timeZone: resort.timeZone,
    attribution: resort.attribution,
    statusUpdatedAt: statusTimes.sort().at(-1) ?? null,
    lifts: lifts.map(({ statusReportedAt, ...lift }) => ({
      ...lift,
      bottomGeo: lift.geometry[0]!,
      topGeo: lift.geometry.at(-1)!,
    })),
    slopes,
  };
}

/**
 * The trail maps within 3 km of one of `points`, by resort id. A map is the same object until its
 * resort changes, so callers must not modify it.
 */
export async function findTrailMapsNear(
  db: Database,
  points: readonly GeoPoint[],
): Promise<TrailMap[]> {
  const bounds = calculateBounds(points);
  if (!bounds) return [];
  const { minLat, minLon, maxLat, maxLon } = expandBounds(bounds, NEARBY_MARGIN_M);
  const resorts = await db
    .selectFrom('resorts')
    .select(['id', 'revision', 'bounds'])
    .where(sql`(bounds->'minLat')::float8`, '<=', maxLat)
    .where(sql`(bounds->'maxLat')::float8`, '>=', minLat)
    .where(sql`(bounds->'minLon')::float8`, '<=', maxLon)
    .where(sql`(bounds->'maxLon')::float8`, '>=', minLon)
    .orderBy('id')
    .execute();

  const trailMaps: TrailMap[] = [];
  for (const { id, revision, bounds: resortBounds } of resorts) {
    // The box around a long drive or one outlier holds resorts that the track never came near.
    const nearbyBounds = expandBounds(resortBounds!, NEARBY_MARGIN_M);
    if (!points.some((point) => isWithinBounds(point, nearbyBounds))) continue;
    const cacheKey = `${id}@${revision}`;
    const trailMap = trailMapsByRevision.get(cacheKey) ?? (await getTrailMap(db, id));
    trailMapsByRevision.set(cacheKey, trailMap);
    trailMaps.push(trailMap);
  }
  return trailMaps;
}
