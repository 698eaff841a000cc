import { calculateBounds } from '@traccia/domain/geo';
import { createTrailThumbnail } from '@traccia/domain/resorts';
import type { Lift, Slope } from '@traccia/domain/trailMaps';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { touchResorts } from './repository';
import { RESORT_FEATURE_TABLES, type FeatureTableName } from './tables';
import { getTrailMap } from './trailMapRepository';

type WithSourceKeys<T> = T & { sourceKeys?: string[] };

export interface TrailFeatures {
  lifts: WithSourceKeys<Lift>[];
  slopes: WithSourceKeys<Slope>[];
}

export interface FeatureStatus {
  id: string;
  open: boolean | null;
}

/**
 * Resorts share features, so concurrent writes could lock their rows in opposite orders. Every
 * transaction that writes lifts or slopes takes this lock first.
 */
export async function lockTrailFeatures(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('trail_features'))`.execute(transaction);
}

export async function findResortIdsOfFeatures(
  db: Database,
  table: FeatureTableName,
  featureIds: readonly string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom(RESORT_FEATURE_TABLES[table])
    .select('resortId')
    .distinct()
    .where('featureId', '=', sql<string>`any(${featureIds})`)
    .execute();
  return rows.map(({ resortId }) => resortId);
}

export async function findFeatureIds(
  db: Database,
  table: FeatureTableName,
  resortId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom(RESORT_FEATURE_TABLES[table])
    .select('featureId')
    .where('resortId', '=', resortId)
    .orderBy('featureId')
    .execute();
  return rows.map(({ featureId }) => featureId);
}

/** Recomputes `bounds` and `thumbnail` after a change to the resorts' lifts or slopes. */
export async function updateDerivedColumns(
  transaction: Database,
  resortIds: readonly string[],
): Promise<void> {
  for (const resortId of resortIds) {
    const { lifts, slopes } = await getTrailMap(transaction, resortId);
    const bounds = calculateBounds([...lifts, ...slopes].flatMap(({ geometry }) => geometry));
    await transaction
      .updateTable('resorts')
      .set({
        bounds: bounds && JSON.stringify(bounds),
        thumbnail: JSON.stringify(createTrailThumbnail(slopes)),
      })
      .where('id', '=', resortId)
      .execute();
  }
  await touchResorts(transaction, resortIds);
}

/** Inserts or updates features. A stored status stays, and so do an operator's edits. */
async function upsertFeatures(
  transaction: Database,
  table: FeatureTableName,
  features: TrailFeatures[FeatureTableName],
): Promise<void> {
  if (features.length === 0) return;
  const categoryColumn = table === 'lifts' ? 'type' : 'difficulty';
  const keepIfEdited = (column: string): RawBuilder<never> => sql`
    case when ${sql.ref(`${table}.isEdited`)} then ${sql.ref(`${table}.${column}`)}
    else ${sql.ref(`excluded.${column}`)} end`;

  await transaction
    .insertInto(table)
    .values(
      features.map((feature) => ({
        id: feature.id,
        name: feature.name,
        ...('type' in feature ? { type: feature.type } : { difficulty: feature.difficulty }),
        lengthM: feature.lengthM,
        bottomAltM: feature.bottomAltM,
        topAltM: feature.topAltM,
        geometry: JSON.stringify(feature.geometry),
        sourceKeys: feature.sourceKeys ?? [],
      })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        name: keepIfEdited('name'),
        [categoryColumn]: keepIfEdited(categoryColumn),
        lengthM: eb.ref('excluded.lengthM'),
        bottomAltM: eb.ref('excluded.bottomAltM'),
        topAltM: eb.ref('excluded.topAltM'),
        geometry: eb.ref('excluded.geometry'),
        sourceKeys: eb.ref('excluded.sourceKeys'),
      })),
    )
    .execute();
}

/** Makes `features` the resort's trail map. A new feature's status is unknown. */
export async function replaceTrailMap(
  transaction: Database,
  resortId: string,
  features: TrailFeatures,
): Promise<void> {
  await lockTrailFeatures(transaction);
  const changedResortIds = [resortId];
  for (const table of ['lifts', 'slopes'] as const) {
    const linkTable = RESORT_FEATURE_TABLES[table];
    const featureIds = features[table].map(({ id }) => id);
    await upsertFeatures(transaction, table, features[table]);
    await transaction.deleteFrom(linkTable).where('resortId', '=', resortId).execute();
    await transaction
      .insertInto(linkTable)
      .columns(['resortId', 'featureId'])
      .expression(sql`select ${resortId}, unnest(${featureIds}::text[])`)
      .execute();
    changedResortIds.push(...(await findResortIdsOfFeatures(transaction, table, featureIds)));
  }
  await updateDerivedColumns(transaction, [...new Set(changedResortIds)]);
}

/** Returns the number of features updated. One with a later status report is left as it is. */
export async function updateFeatureStatuses(
  transaction: Database,
  table: FeatureTableName,
  statuses: readonly FeatureStatus[],
  reportedAt: Date,
): Promise<number> {
  await lockTrailFeatures(transaction);
  const ids = statuses.map(({ id }) => id);
  const openValues = statuses.map(({ open }) => open);
  const { rows } = await sql<{ id: string }>`
    update ${sql.table(table)} as feature
    set open = status.open, status_reported_at = ${reportedAt}
    from unnest(${ids}::text[], ${openValues}::boolean[]) as status(id, open)
    where feature.id = status.id
      and (status_reported_at is null or status_reported_at <= ${reportedAt})
    returning feature.id
  `.execute(transaction);
  const updatedIds = rows.map(({ id }) => id);
  await touchResorts(transaction, await findResortIdsOfFeatures(transaction, table, updatedIds));
  return updatedIds.length;
}
