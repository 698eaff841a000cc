import CheapRuler from 'cheap-ruler';
import type { GeoPoint } from './types';

const RULERS_PER_DEGREE = 100;
const rulers = new Map<number, CheapRuler>();

/** A ruler is a flat approximation of the Earth around one latitude. */
export function getRuler(lat: number): CheapRuler {
  const key = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulers.get(key);
  if (!ruler) {
    ruler = new CheapRuler(key / RULERS_PER_DEGREE, 'meters');
    rulers.set(key, ruler);
  }
  return ruler;
}

export function getMetersPerDegree(lat: number): { eastM: number; northM: number } {
  const { kx, ky } = getRuler(lat);
  return { eastM: kx, northM: ky };
}

/** The horizontal distance, within 0.1% up to 500 km. */
export function calculateDistanceM(from: GeoPoint, to: GeoPoint): number {
  return getRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function offsetPoint(point: GeoPoint, eastM: number, northM: number): GeoPoint {
  const [lon, lat] = getRuler(point.lat).offset([point.lon, point.lat], eastM, northM);
  return { lat, lon };
}

/** The inverse of `offsetPoint`: the position of `point` in metres from `origin`. */
export function projectPoint(point: GeoPoint, origin: GeoPoint): { eastM: number; northM: number } {
  const { kx, ky } = getRuler(origin.lat);
  return { eastM: (point.lon - origin.lon) * kx, northM: (point.lat - origin.lat) * ky };
}

export function interpolatePoint(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}
