import type { Bulletin, DangerLevel } from '@traccia/domain/conditions';
import type { PublishedBulletin } from '@traccia/domain/feeds';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import { createResortNotFoundError } from '../resorts/repository';
import type { ConditionTables } from './tables';

type BulletinTable = ConditionTables['bulletins'];

type RegionalBulletin = Bulletin & { regionIds: string[] };
type BulletinContent = Omit<RegionalBulletin, 'id' | 'dangerLevel'>;

export function mapBulletinRow(row: Selectable<BulletinTable>): RegionalBulletin {
  const { externalId, ...bulletin } = row;
  return {
    ...bulletin,
    dangerLevel: Math.max(...row.ratings.map(({ dangerLevel }) => dangerLevel)) as DangerLevel,
    issuedAt: row.issuedAt.toISOString(),
    validFrom: row.validFrom.toISOString(),
    validUntil: row.validUntil.toISOString(),
  };
}

export function createBulletinRow(content: BulletinContent): Insertable<BulletinTable> {
  return {
    ...content,
    ratings: JSON.stringify(content.ratings),
    problems: JSON.stringify(content.problems),
    issuedAt: new Date(content.issuedAt),
    validFrom: new Date(content.validFrom),
    validUntil: new Date(content.validUntil),
  };
}

/**
 * A correction is a later bulletin of the same source, for the same region, that ends at the same
 * time. One that starts later than `bulletin` takes effect when it starts.
 */
function isCorrected(
  bulletin: RegionalBulletin,
  regionId: string,
  others: RegionalBulletin[],
  now: Date,
): boolean {
  return others.some(
    ({ sourceName, regionIds, validFrom, validUntil, issuedAt }) =>
      sourceName === bulletin.sourceName &&
      regionIds.includes(regionId) &&
      validUntil === bulletin.validUntil &&
      issuedAt > bulletin.issuedAt &&
      (validFrom <= bulletin.validFrom || validFrom <= now.toISOString()),
  );
}

/** The bulletins of a resort's regions that are current or upcoming, and the last to expire. */
export async function findResortBulletins(
  db: Database,
  resortId: string,
  now: Date,
): Promise<Bulletin[]> {
  const resort = await db
    .selectFrom('resorts')
    .select('avalancheRegionIds')
    .where('id', '=', resortId)
    .executeTakeFirst();
  if (!resort) throw createResortNotFoundError(resortId);

  const regionIds = resort.avalancheRegionIds;
  const inRegions = db.selectFrom('bulletins').where(sql<boolean>`region_ids && ${regionIds}`);
  const lastExpiry = inRegions
    .select((eb) => eb.fn.max('validUntil').as('validUntil'))
    .where('validUntil', '<=', now);
  const rows = await inRegions
    .selectAll()
    .where('validUntil', '>=', sql<Date>`coalesce(${lastExpiry}, ${now})`)
    .orderBy('validFrom')
    .orderBy('id')
    .execute();

  const bulletins = rows.map(mapBulletinRow);
  return bulletins.filter((bulletin) =>
    bulletin.regionIds.some(
      (id) => regionIds.includes(id) && !isCorrected(bulletin, id, bulletins, now),
    ),
  );
}

/** Returns false, and changes nothing, when a later issue of the bulletin is stored. */
export async function savePublishedBulletin(
  db: Database,
  bulletin: PublishedBulletin,
): Promise<boolean> {
  const row = createBulletinRow(bulletin);
  const savedRow = await db
    .insertInto('bulletins')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['externalId', 'validUntil'])
        .doUpdateSet(row)
        .where('bulletins.issuedAt', '<=', row.issuedAt),
    )
    .returning('id')
    .executeTakeFirst();
  return savedRow !== undefined;
}
