import { simplifyLine } from '../geo';
import type { AnalyzedSession, RoutePoint, Segment, TimeRange } from './types';

export interface RouteLine {
  segment: Segment;
  points: RoutePoint[];
}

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
