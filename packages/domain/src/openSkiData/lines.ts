import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import type { GeoPoint } from '../geo';

/** A GeoJSON position: longitude, latitude and, in most exports, altitude. */
export type Position = [lon: number, lat: number, ...altM: number[]];

export interface MappedLine {
  geometry: GeoPoint[];
  lengthM: number;
  firstAltM: number | null;
  lastAltM: number | null;
}

const METERS_PER_DEGREE = 111_320;
const SIMPLIFY_TOLERANCE_M = 1.5;
/** Altitudes come from a terrain model, which can tilt a level line by this much. */
const ALTITUDE_ERROR_M = 5;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

function getAltitude(position: Position | undefined): number | null {
  const altM = position?.[2];
  return altM === undefined ? null : Math.round(altM);
}

/** Reverses `positions` when its altitudes clearly run against `direction`. */
function orientPositions(positions: Position[], direction: 'up' | 'down'): Position[] {
  const firstAltM = getAltitude(positions[0]);
  const lastAltM = getAltitude(positions.at(-1));
  if (firstAltM === null || lastAltM === null) return positions;
  const progressM = direction === 'up' ? lastAltM - firstAltM : firstAltM - lastAltM;
  return progressM < -ALTITUDE_ERROR_M ? [...positions].reverse() : positions;
}

/** Orients, measures and simplifies a line of at least two positions. */
export function createMappedLine(source: Position[], direction: 'up' | 'down'): MappedLine {
  const positions = orientPositions(source, direction);
  const referenceLat = positions[0]?.[1] ?? 0;
  const lonRatio = Math.cos((referenceLat * Math.PI) / 180);
  const projected = positions.map(([lon, lat]) => ({ x: lon * lonRatio, y: lat }));
  const ruler = new CheapRuler(referenceLat, 'meters');
  return {
    geometry: simplify(projected, SIMPLIFY_TOLERANCE_M / METERS_PER_DEGREE, true).map(
      ({ x, y }) => ({ lat: roundCoordinate(y), lon: roundCoordinate(x / lonRatio) }),
    ),
    lengthM: Math.round(ruler.lineDistance(positions.map(([lon, lat]) => [lon, lat]))),
    firstAltM: getAltitude(positions[0]),
    lastAltM: getAltitude(positions.at(-1)),
  };
}
