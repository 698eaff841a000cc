import { offsetPoint } from './distance';
import type { GeoBounds, GeoPoint } from './types';

/** Returns `null` when `points` is empty. */
export function calculateBounds(points: readonly GeoPoint[]): GeoBounds | null {
  if (points.length === 0) return null;
  const bounds = { minLat: Infinity, minLon: Infinity, maxLat: -Infinity, maxLon: -Infinity };
  for (const { lat, lon } of points) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return bounds;
}

export function expandBounds(bounds: GeoBounds, marginM: number): GeoBounds {
  const southWest = offsetPoint({ lat: bounds.minLat, lon: bounds.minLon }, -marginM, -marginM);
  const northEast = offsetPoint({ lat: bounds.maxLat, lon: bounds.maxLon }, marginM, marginM);
  return {
    minLat: southWest.lat,
    minLon: southWest.lon,
    maxLat: northEast.lat,
    maxLon: northEast.lon,
  };
}

export function createBoundsAround({ lat, lon }: GeoPoint, radiusM: number): GeoBounds {
  return expandBounds({ minLat: lat, minLon: lon, maxLat: lat, maxLon: lon }, radiusM);
}

export function isWithinBounds({ lat, lon }: GeoPoint, bounds: GeoBounds): boolean {
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon
  );
}
