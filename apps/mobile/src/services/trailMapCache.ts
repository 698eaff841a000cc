import type { GeoBounds, GeoPoint } from '@traccia/domain/geo';
import type { Resort } from '@traccia/domain/resorts';
import type { TrailMap } from '@traccia/domain/trailMaps';
import type { QueryCache } from './api/QueryCache';
import { getTrailMapResource, resortListResource } from './resorts/resources';

/** About 11 km north and 8 km east in the Alps: the resorts that one day can reach. */
const NEARBY_MARGIN_DEGREES = 0.1;

function isNearby(bounds: GeoBounds, area: GeoBounds): boolean {
  return (
    bounds.minLat - NEARBY_MARGIN_DEGREES <= area.maxLat &&
    bounds.maxLat + NEARBY_MARGIN_DEGREES >= area.minLat &&
    bounds.minLon - NEARBY_MARGIN_DEGREES <= area.maxLon &&
    bounds.maxLon + NEARBY_MARGIN_DEGREES >= area.minLon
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
    const resorts = (await this.loadResorts()).filter(({ bounds }) => bounds && isNearby(bounds, area));
    const trailMaps = await Promise.all(resorts.map(({ id }) => this.loadTrailMap(id)));
    return trailMaps.filter((trailMap) => trailMap !== null);
  }

  loadNear({ lat, lon }: GeoPoint): Promise<TrailMap[]> {
    return this.loadWithin({ minLat: lat, maxLat: lat, minLon: lon, maxLon: lon });
  }
}
