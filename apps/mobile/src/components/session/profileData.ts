import { sumBy } from '@traccia/domain/collections';
import type { RoutePoint, Segment } from '@traccia/domain/tracking';
import { getDurationS, getPointsWithin, type SessionRoute } from './sessionRoutes';

const MAX_PROFILE_POINT_COUNT = 400;
/** Keeps GPS noise on level ground from looking like a mountain. */
const MIN_ALTITUDE_RANGE_M = 60;

/** `x` runs from 0 to 1 over the chart. */
export interface ChartPoint {
  x: number;
  value: number;
}

export interface Profile {
  parts: { segment: Segment; points: ChartPoint[] }[];
  lowM: number;
  highM: number;
  /** The top of the vertical axis, whose bottom is `lowM`. */
  axisTopM: number;
}

/** Every `stride`-th point, and the last. */
export function samplePoints(points: readonly RoutePoint[], stride: number): RoutePoint[] {
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** The altitudes of `segments`, laid end to end by duration. `null` without any altitude. */
export function createProfile(
  sessions: readonly SessionRoute[],
  segments: readonly Segment[],
): Profile | null {
  const totalS = sumBy(segments, getDurationS);
  const pointLists = segments.map((segment) => getPointsWithin(sessions, segment));
  const pointCount = sumBy(pointLists, (points) => points.length);
  const stride = Math.max(1, Math.ceil(pointCount / MAX_PROFILE_POINT_COUNT));

  let offsetS = 0;
  const parts = segments.map((segment, index) => {
    const points = samplePoints(pointLists[index]!, stride).flatMap(({ t, altM }) =>
      altM === null ? [] : { x: (offsetS + (t - segment.startT) / 1000) / totalS, value: altM },
    );
    offsetS += getDurationS(segment);
    return { segment, points };
  });

  const altitudesM = parts.flatMap(({ points }) => points.map(({ value }) => value));
  if (totalS === 0 || altitudesM.length < 2) return null;
  const lowM = Math.min(...altitudesM);
  const highM = Math.max(...altitudesM);
  return { parts, lowM, highM, axisTopM: Math.max(highM, lowM + MIN_ALTITUDE_RANGE_M) };
}

/** Runs and lift rides, so that breaks take no room, or everything but drives without those. */
export function selectProfileSegments(segments: readonly Segment[]): Segment[] {
  const skiSegments = segments.filter(({ type }) => type === 'run' || type === 'lift');
  return skiSegments.length > 0 ? skiSegments : segments.filter(({ type }) => type !== 'vehicle');
}
