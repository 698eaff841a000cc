import type { GeoPoint } from '../geo';
import { MINUTE_MS } from '../time';
import { createTrailIndex } from '../tracking';
import type { TrailMap } from '../trailMaps';

const POSITION_MAX_AGE_MS = 30 * MINUTE_MS;
/** Half the width of a wide slope, plus the error of an accepted point. */
const MAX_TRAIL_DISTANCE_M = 60;

/** Whether a position may still be shown as a point. Afterwards it is only "last seen". */
export function isPositionCurrent(recordedT: number, currentT: number): boolean {
  return currentT - recordedT <= POSITION_MAX_AGE_MS;
}

/** The id of the resort with the nearest lift or slope, or `null` if none is near `position`. */
export function findResortAtPosition(
  trailMaps: readonly TrailMap[],
  position: GeoPoint,
): string | null {
  return createTrailIndex(trailMaps).findNearestResortId(position, MAX_TRAIL_DISTANCE_M);
}
