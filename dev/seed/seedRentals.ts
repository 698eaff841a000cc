import { insertShop, listRentalShops } from '@traccia/api/src/rentals/repository';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import { subDays } from 'date-fns';
import { generateRentalShops } from '../sampleData/generateRentalShops';
import type { SeedContext } from './SeedContext';

/** Shows the empty state, as does any resort without lifts. */
const RESORT_ID_WITHOUT_SHOPS = 'courmayeur';
const VALLEY_STATION_COUNT = 3;
const PRICE_LIST_AGE_DAYS = 6;

export async function seedRentals({ db, clock }: SeedContext): Promise<void> {
  const seededResortIds = new Set((await listRentalShops(db)).map((shop) => shop.resortId));
  const resorts = await db.selectFrom('resorts').select('id').execute();
  const updatedAt = subDays(clock.getTime(), PRICE_LIST_AGE_DAYS);

  for (const { id } of resorts) {
    if (seededResortIds.has(id) || id === RESORT_ID_WITHOUT_SHOPS) continue;
    const { lifts } = await getTrailMap(db, id);
    const valleyStations = lifts
      .toSorted((a, b) => (a.bottomAltM ?? Number.MAX_VALUE) - (b.bottomAltM ?? Number.MAX_VALUE))
      .slice(0, VALLEY_STATION_COUNT)
      .map((lift) => lift.bottomGeo);
    if (valleyStations.length === 0) continue;
    for (const shop of generateRentalShops(id, valleyStations)) {
      await insertShop(db, shop, updatedAt);
    }
  }
}
