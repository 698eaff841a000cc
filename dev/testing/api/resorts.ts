import { insertResort, type NewResort } from '@traccia/api/src/resorts/repository';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { getSampleTrailMap } from '../../sampleData/resorts';
import { insertSampleResort } from '../../seed/seedResorts';
import type { TestApi } from './testApi';

/** Stores a sample resort with its lifts and slopes, whose statuses are unknown. */
export async function createSampleResort(api: TestApi, resortId = 'kronplatz'): Promise<TrailMap> {
  await insertSampleResort(api.db, resortId, new Date(api.clock.getTime()));
  return getSampleTrailMap(resortId);
}

/** Stores a resort without a trail map. Its id is `monte-prova` unless overridden. */
export async function createTestResort(
  api: TestApi,
  overrides: Partial<NewResort> = {},
): Promise<void> {
  await insertResort(api.db, {
    id: 'monte-prova',
    name: 'Monte Prova',
    country: 'IT',
    valley: 'Val di Prova',
    lat: 46.5,
    lon: 11,
    timeZone: 'Europe/Rome',
    updatedAt: new Date(api.clock.getTime()),
    ...overrides,
  });
}
