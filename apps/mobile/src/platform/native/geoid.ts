import type { GeoPoint } from '@traccia/domain/geo';
import geoidHeights from './geoidHeights.json';

/**
 * Sea level above the WGS 84 ellipsoid in metres, at each whole degree from 90° S and 180° W.
 * `npm run generate-geoid` samples it from EGM96, whose full grid would add 2.8 MB to the bundle.
 */
const GEOID_HEIGHTS_M: readonly (readonly number[])[] = geoidHeights;

function interpolate(position: number, getValue: (index: number) => number): number {
  const lowerValue = getValue(Math.floor(position));
  return lowerValue + (getValue(Math.ceil(position)) - lowerValue) * (position % 1);
}

/** Converts a height above the WGS 84 ellipsoid to an altitude above sea level. */
export function convertToSeaLevel({ lat, lon }: GeoPoint, ellipsoidHeightM: number): number {
  const geoidHeightM = interpolate(lat + 90, (row) =>
    interpolate(lon + 180, (column) => GEOID_HEIGHTS_M[row]?.[column] ?? 0),
  );
  return ellipsoidHeightM - geoidHeightM;
}
