import type { Database } from '@traccia/api/src/db/database';
import { replaceTrailMap } from '@traccia/api/src/resorts/featureRepository';
import { insertResort, type NewResort } from '@traccia/api/src/resorts/repository';
import { getSampleTrailMap, SAMPLE_RESORTS } from '../sampleData/resorts';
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

export async function insertSampleResort(
  db: Database,
  resortId: string,
  updatedAt: Date,
): Promise<void> {
  const trailMap = getSampleTrailMap(resortId);
  const { stations, lifts, slopes, ...resort } = SAMPLE_RESORTS.find(({ id }) => id === resortId)!;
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
    await replaceTrailMap(transaction, resortId, trailMap);
  });
}

export async function seedResorts({ db, clock }: SeedContext): Promise<void> {
  const now = new Date(clock.getTime());
  if (await db.selectFrom('resorts').select('id').executeTakeFirst()) return;
  for (const { id } of SAMPLE_RESORTS) await insertSampleResort(db, id, now);
  await insertResort(db, { ...EMPTY_RESORT, updatedAt: now });
}
