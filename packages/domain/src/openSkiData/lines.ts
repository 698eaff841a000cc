import { calculateLineLengthM, simplifyLine, type GeoPoint } from '../geo';

/** A GeoJSON position: longitude, latitude and, in most exports, altitude. */
export type Position = [lon: number, lat: number, ...altM: number[]];

export interface MappedLine {
  geometry: GeoPoint[];
  lengthM: number;
  firstAltM: number | null;
  lastAltM: number | null;
}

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
  const points = positions.map(([lon, lat]) => ({
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
  }));
  return {
    geometry: simplifyLine(points, SIMPLIFY_TOLERANCE_M),
    lengthM: Math.round(calculateLineLengthM(points)),
    firstAltM: getAltitude(positions[0]),
    lastAltM: getAltitude(positions.at(-1)),
  };
}
