import { expandBounds, type GeoBounds, type GeoPoint } from '@traccia/domain/geo';
import type { Resort } from '@traccia/domain/resorts';
import type { TrailMap } from '@traccia/domain/trailMaps';
import type { QueryCache } from './api/QueryCache';
import { getTrailMapResource, resortListResource } from './resorts/resources';

/** Covers the neighbouring resorts that one day can reach. */
const NEARBY_RADIUS_M = 10_000;

function areOverlapping(a: GeoBounds, b: GeoBounds): boolean {
  return (
    a.minLat <= b.maxLat && a.maxLat >= b.minLat && a.minLon <= b.maxLon && a.maxLon >= b.minLon
  );
}

/** Reads from the phone's cache first and fills it. No method rejects: what is unavailable is left out. */
export class TrailMapCache {
  constructor(private readonly queryCache: QueryCache) {}

  loadResorts(): Promise<Resort[]> {
    return this.queryCache.load(resortListResource).catch(() => []);
  }

  loadTrailMap(resortId: string): Promise<TrailMap | null> {
    return this.queryCache.load(getTrailMapResource(resortId)).catch(() => null);
  }

  async loadWithin(area: GeoBounds): Promise<TrailMap[]> {
    const nearbyArea = expandBounds(area, NEARBY_RADIUS_M);
    const resorts = (await this.loadResorts()).filter(
      ({ bounds }) => bounds && areOverlapping(bounds, nearbyArea),
    );
    const trailMaps = await Promise.all(resorts.map(({ id }) => this.loadTrailMap(id)));
    return trailMaps.filter((trailMap) => trailMap !== null);
  }

  loadNear({ lat, lon }: GeoPoint): Promise<TrailMap[]> {
    return this.loadWithin({ minLat: lat, maxLat: lat, minLon: lon, maxLon: lon });
  }
}
