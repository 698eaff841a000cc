import type { Database } from '@traccia/api/src/db/database';
import { importOpenSkiData } from '@traccia/api/src/resortImport/importOpenSkiData';
import { replaceTrailMap } from '@traccia/api/src/resorts/featureRepository';
import { insertResort, type NewResort } from '@traccia/api/src/resorts/repository';
import { sql } from 'kysely';
import { getSampleLayout, SAMPLE_RESORTS } from '../sampleData/resorts';
import { drawTrailMap } from '../sampleData/resorts/drawTrailMap';
import type { ResortLayout } from '../sampleData/resorts/types';
import type { SeedContext } from './SeedContext';

/** Shows every empty state: it has no trail map, reports, cameras or rentals. */
const EMPTY_RESORT: Omit<NewResort, 'updatedAt'> = {
  id: 'abetone',
  name: 'Abetone',
  country: 'IT',
  valley: 'Montagna Pistoiese',
  lat: 44.1456,
  lon: 10.6641,
  baseAltM: 1204,
  summitAltM: 1892,
  timeZone: 'Europe/Rome',
};

export async function insertResortLayout(
  db: Database,
  layout: ResortLayout,
  updatedAt: Date,
): Promise<void> {
  const trailMap = drawTrailMap(layout);
  const { stations, lifts, slopes, ...resort } = layout;
  const altitudesM = Object.values(stations).map(([, , altM]) => altM);
  await db.transaction().execute(async (transaction) => {
    await insertResort(transaction, {
      ...resort,
      country: 'IT',
      baseAltM: Math.min(...altitudesM),
      summitAltM: Math.max(...altitudesM),
      timeZone: trailMap.timeZone,
      updatedAt,
    });
    await replaceTrailMap(transaction, resort.id, trailMap);
  });
}

export function insertSampleResort(db: Database, resortId: string, updatedAt: Date): Promise<void> {
  return insertResortLayout(db, getSampleLayout(resortId), updatedAt);
}

/** An export has no avalanche regions, so each resort gets its sample's, or one of its own. */
async function importResorts(context: SeedContext, directory: string): Promise<void> {
  for (const { id } of await importOpenSkiData(context, directory)) {
    const sample = SAMPLE_RESORTS.find((resort) => resort.id === id);
    await context.db
      .updateTable('resorts')
      .set({ avalancheRegionIds: sample?.avalancheRegionIds ?? [`SAMPLE-${id.toUpperCase()}`] })
      .where('id', '=', id)
      .where(sql`cardinality(avalanche_region_ids)`, '=', 0)
      .execute();
  }
}

export async function seedResorts(context: SeedContext): Promise<void> {
  const { db, clock, resortDirectory } = context;
  if (resortDirectory) return importResorts(context, resortDirectory);
  if (await db.selectFrom('resorts').select('id').executeTakeFirst()) return;

  const now = new Date(clock.getTime());
  for (const { id } of SAMPLE_RESORTS) await insertSampleResort(db, id, now);
  await insertResort(db, { ...EMPTY_RESORT, updatedAt: now });
}
