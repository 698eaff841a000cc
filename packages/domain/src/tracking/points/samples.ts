import { calculateDistanceM } from '../../geo';
import type { RoutePoint, TimeRange, TrackPoint } from '../types';
import { ALTITUDE_WINDOW_MS, smoothAltitude } from './altitude';
import { estimateSpeedMs, isDrift, MAX_POINT_INTERVAL_MS, MOTION_WINDOW_MS } from './motion';
import { isJump } from './PointFilter';

/** A sample depends on the points up to this long after it. */
export const LOOKAHEAD_MS = Math.max(ALTITUDE_WINDOW_MS, MOTION_WINDOW_MS);

const MIN_MOVING_SPEED_MS = 1;
/** A skier who resumes within this distance of the pause continues the same run or ride. */
const MAX_PAUSE_DISPLACEMENT_M = 100;
/** No lift or run explains a longer step between two points. */
const MAX_STEP_DISTANCE_M = 6000;

/** A kept point with its measurements. */
export interface Sample extends RoutePoint {
  /** Totals since the first point. */
  totalDistanceM: number;
  totalMovingS: number;
  /** The speed that this point and the two before it all reach, or 0 across a gap. */
  heldSpeedKmh: number;
  /** The route from the previous sample is unknown, so no run or ride spans it. */
  followsBreak: boolean;
  followsGap: boolean;
}

/** Stage 2: measures `points[samples.length]`, the point after the last sample. */
export function createNextSample(
  points: readonly TrackPoint[],
  samples: readonly Sample[],
  pauses: readonly TimeRange[],
): Sample {
  const index = samples.length;
  const point = points[index]!;
  const sample: Sample = {
    t: point.t,
    lat: point.lat,
    lon: point.lon,
    altM: smoothAltitude(points, index),
    speedKmh: 0,
    totalDistanceM: 0,
    totalMovingS: 0,
    heldSpeedKmh: 0,
    followsBreak: false,
    followsGap: true,
  };
  if (index === 0) return sample;

  const previous = samples[index - 1]!;
  const stepM = calculateDistanceM(previous, point);
  const stepMs = point.t - previous.t;
  const followsPause = pauses.some(({ startT, endT }) => startT < point.t && endT > previous.t);
  sample.altM ??= previous.altM;
  sample.totalDistanceM = previous.totalDistanceM;
  sample.totalMovingS = previous.totalMovingS;
  sample.followsBreak =
    stepM > (followsPause ? MAX_PAUSE_DISPLACEMENT_M : MAX_STEP_DISTANCE_M) ||
    isJump(points[index - 1]!, point);
  sample.followsGap = followsPause || sample.followsBreak || stepMs > MAX_POINT_INTERVAL_MS;
  if (followsPause || sample.followsBreak || isDrift(points, index)) return sample;

  const speedMs = estimateSpeedMs(points, index);
  sample.speedKmh = speedMs * 3.6;
  sample.totalDistanceM += stepM;
  if ((sample.followsGap ? (stepM * 1000) / stepMs : speedMs) >= MIN_MOVING_SPEED_MS) {
    sample.totalMovingS += stepMs / 1000;
  }
  if (!sample.followsGap && !previous.followsGap) {
    sample.heldSpeedKmh = Math.min(
      sample.speedKmh,
      previous.speedKmh,
      samples[index - 2]!.speedKmh,
    );
  }
  return sample;
}
