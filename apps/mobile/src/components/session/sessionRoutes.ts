import { calculateBounds, expandBounds, type GeoBounds } from '@traccia/domain/geo';
import {
  sliceRoute,
  type AnalyzedSession,
  type RoutePoint,
  type Run,
  type Segment,
  type TimeRange,
} from '@traccia/domain/tracking';

const BOUNDS_MARGIN_M = 60;

/** What the maps and charts draw. */
export type SessionRoute = Pick<AnalyzedSession, 'route' | 'segments'>;

export function getDurationS({ startT, endT }: TimeRange): number {
  return (endT - startT) / 1000;
}

export function listSegments(sessions: readonly SessionRoute[]): Segment[] {
  return sessions.flatMap(({ segments }) => segments);
}

export function listRuns(sessions: readonly SessionRoute[]): Run[] {
  return listSegments(sessions).filter((segment) => segment.type === 'run');
}

export function getPointsWithin(sessions: readonly SessionRoute[], range: TimeRange): RoutePoint[] {
  return sessions.flatMap(({ route }) => sliceRoute(route, range));
}

/** The area of `ranges`, which defaults to everything but drives. `null` without points. */
export function calculateRouteBounds(
  sessions: readonly SessionRoute[],
  ranges: readonly TimeRange[] = listSegments(sessions).filter(({ type }) => type !== 'vehicle'),
): GeoBounds | null {
  const bounds = calculateBounds(ranges.flatMap((range) => getPointsWithin(sessions, range)));
  return bounds && expandBounds(bounds, BOUNDS_MARGIN_M);
}
