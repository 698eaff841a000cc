import simplify from 'simplify-js';
import { calculateDistanceM, getRuler, interpolatePoint, projectPoint } from './distance';
import type { GeoPoint } from './types';

export function calculateLineLengthM(line: readonly GeoPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += calculateDistanceM(line[index - 1]!, line[index]!);
  }
  return lengthM;
}

/** The point `alongM` metres from the start of a non-empty `line`, clamped to its ends. */
export function getPointAlongLine(line: readonly GeoPoint[], alongM: number): GeoPoint {
  let remainingM = Math.max(0, alongM);
  for (let index = 1; index < line.length; index++) {
    const edgeLengthM = calculateDistanceM(line[index - 1]!, line[index]!);
    if (remainingM < edgeLengthM) {
      return interpolatePoint(line[index - 1]!, line[index]!, remainingM / edgeLengthM);
    }
    remainingM -= edgeLengthM;
  }
  return line[line.length - 1]!;
}

/** Returns `Infinity` when `line` has fewer than 2 points. */
export function calculateDistanceToLineM(point: GeoPoint, line: readonly GeoPoint[]): number {
  const ruler = getRuler(point.lat);
  let distanceM = Infinity;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    distanceM = Math.min(
      distanceM,
      ruler.pointToSegmentDistance([point.lon, point.lat], [from.lon, from.lat], [to.lon, to.lat]),
    );
  }
  return distanceM;
}

/** The subset of `line` that stays within about `toleranceM` of it. */
export function simplifyLine<T extends GeoPoint>(line: readonly T[], toleranceM: number): T[] {
  const origin = line[0];
  if (!origin) return [];
  const vertices = line.map((point) => {
    const { eastM, northM } = projectPoint(point, origin);
    return { x: eastM, y: northM, point };
  });
  // simplify-js returns the objects that it was given, but its types drop their other properties.
  return (simplify(vertices, toleranceM) as typeof vertices).map((vertex) => vertex.point);
}
