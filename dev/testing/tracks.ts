/** Hand-made routes and trail maps, in metres east and north of one base station. */
import { calculateLineLengthM, offsetPoint, type GeoPoint } from '@traccia/domain/geo';
import {
  analyzeSession,
  createTrailIndex,
  type AnalyzedSession,
  type Recording,
  type Segment,
  type TrackPoint,
} from '@traccia/domain/tracking';
import type { Lift, Slope } from '@traccia/domain/trailMaps';
import { RouteBuilder } from '../sampleData/RouteBuilder';

export const START_T = Date.parse('2027-01-10T09:00:00Z');
const BASE_ALTITUDE_M = 1500;
const BASE = { lat: 46.5, lon: 11.8 };

type Offset = [eastM: number, northM: number];

export function getPosition(eastM: number, northM: number): GeoPoint {
  return offsetPoint(BASE, eastM, northM);
}

/** A route that starts at `START_T` and the base's altitude. */
export function startRoute(eastM = 0, northM = 0): RouteBuilder {
  return new RouteBuilder({ ...getPosition(eastM, northM), t: START_T, altM: BASE_ALTITUDE_M });
}

function createFeature(id: string, offsets: Offset[]): Omit<Slope, 'difficulty'> {
  const geometry = offsets.map((offset) => getPosition(...offset));
  const lengthM = Math.round(calculateLineLengthM(geometry));
  return { id, name: id, geometry, lengthM, bottomAltM: null, topAltM: null, open: true };
}

export function createLift(
  id: string,
  bottom: Offset,
  top: Offset,
  type: Lift['type'] = 'chair',
): Lift {
  return {
    ...createFeature(id, [bottom, top]),
    type,
    bottomGeo: getPosition(...bottom),
    topGeo: getPosition(...top),
  };
}

export function createSlope(id: string, ...offsets: Offset[]): Slope {
  return { ...createFeature(id, offsets), difficulty: 'red' };
}

/** Analyses `points` as a session from `START_T` to the last of them. */
export function analyzePoints(
  points: readonly TrackPoint[],
  options: Partial<Recording> & { lifts?: Lift[]; slopes?: Slope[] } = {},
): AnalyzedSession {
  const { lifts = [], slopes = [], ...overrides } = options;
  const endT = points.reduce((latestT, { t }) => Math.max(latestT, t), START_T);
  return analyzeSession(
    { startT: START_T, endT, points, pauses: [], trim: null, ...overrides },
    createTrailIndex([{ resortId: 'resort', lifts, slopes }]),
  );
}

/** The types of the segments that are not idle. */
export function getActivityTypes({ segments }: AnalyzedSession): Segment['type'][] {
  return segments.map(({ type }) => type).filter((type) => type !== 'idle');
}

/** Applies `change` to the points from `startS` to `endS` after `START_T`. `null` removes a point. */
export function changePoints(
  points: readonly TrackPoint[],
  [startS, endS]: [number, number],
  change: (point: TrackPoint) => Partial<TrackPoint> | null,
): TrackPoint[] {
  return points.flatMap((point) => {
    if (point.t < START_T + startS * 1000 || point.t > START_T + endS * 1000) return point;
    const changes = change(point);
    return changes ? { ...point, ...changes } : [];
  });
}

export function removeDeviceSpeeds(points: readonly TrackPoint[]): TrackPoint[] {
  return points.map((point) => ({ ...point, speedMs: null }));
}
