import { calculateBounds, projectPoint, simplifyLine } from '../geo';
import type { AnalyzedSession, RoutePoint, Segment, TimeRange } from './types';

const THUMBNAIL_TOLERANCE_SHARE = 0.01;
const THUMBNAIL_UNITS_PER_DEGREE = 1e5;

export interface RouteLine {
  segment: Segment;
  points: RoutePoint[];
}

/** The runs and lift rides of a session as `[lat, lon]` pairs. It is plain JSON of about 2 kB. */
export type RouteThumbnail = { type: 'run' | 'lift'; points: [number, number][] }[];

/** The index of the first point of `route` at or after `t`. */
export function findRouteIndex(route: readonly { t: number }[], t: number): number {
  let low = 0;
  let high = route.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (route[middle]!.t < t) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The points of `route` within `range`, both ends included. */
export function sliceRoute(route: readonly RoutePoint[], range: TimeRange): RoutePoint[] {
  return route.slice(findRouteIndex(route, range.startT), findRouteIndex(route, range.endT + 1));
}

/** One simplified line for each segment that a map draws: never a drive, never idle time. */
export function createRouteLines(
  { route, segments }: Pick<AnalyzedSession, 'route' | 'segments'>,
  toleranceM = 2,
): RouteLine[] {
  return segments
    .filter(({ type }) => type !== 'vehicle' && type !== 'idle')
    .map((segment) => ({ segment, points: simplifyLine(sliceRoute(route, segment), toleranceM) }))
    .filter(({ points }) => points.length >= 2);
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * THUMBNAIL_UNITS_PER_DEGREE) / THUMBNAIL_UNITS_PER_DEGREE;
}

export function createRouteThumbnail(
  session: Pick<AnalyzedSession, 'route' | 'segments'>,
): RouteThumbnail {
  const lines = createRouteLines(session).flatMap(({ segment: { type }, points }) =>
    type === 'run' || type === 'lift' ? [{ type, points }] : [],
  );
  const bounds = calculateBounds(lines.flatMap(({ points }) => points));
  if (!bounds) return [];
  const size = projectPoint(
    { lat: bounds.maxLat, lon: bounds.maxLon },
    { lat: bounds.minLat, lon: bounds.minLon },
  );
  const toleranceM = Math.max(size.eastM, size.northM) * THUMBNAIL_TOLERANCE_SHARE;
  return lines.map(({ type, points }) => ({
    type,
    points: simplifyLine(points, toleranceM).map(({ lat, lon }) => [
      roundDegrees(lat),
      roundDegrees(lon),
    ]),
  }));
}
