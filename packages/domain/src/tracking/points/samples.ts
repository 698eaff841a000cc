import type { RoutePoint, TimeRange } from '../types';
import { smoothAltitude } from './altitude';
import { estimateSpeedMs, isNoise, MAX_POINT_INTERVAL_MS, MIN_MOVING_SPEED_MS } from './motion';
import { exceedsJumpSpeed, type KeptPoint } from './PointFilter';

/** A sample depends on the points up to this long after it: no window is wider. */
export const LOOKAHEAD_MS = MAX_POINT_INTERVAL_MS;

/** The longest step that a run or a ride can span: across a pause, a jump and any other gap. */
const MAX_PAUSE_STEP_M = 100;
const MAX_JUMP_STEP_M = 1000;
const MAX_STEP_M = 6000;

/** A kept point with its measurements. */
export interface Sample extends RoutePoint {
  /** Totals since the first point. */
  totalDistanceM: number;
  totalMovingS: number;
  /** The speed that this point and the two before it all reach, or 0 across a gap. */
  heldSpeedKmh: number;
  followsGap: boolean;
  /** The route from the previous sample is unknown, so no run or ride spans it. */
  followsBreak: boolean;
}

function overlapsPause(startT: number, endT: number, pauses: readonly TimeRange[]): boolean {
  return pauses.some((pause) => pause.startT < endT && pause.endT > startT);
}

/** Stage 2: measures `points[samples.length]`, the point after the last sample. */
export function createNextSample(
  points: readonly KeptPoint[],
  samples: readonly Sample[],
  pauses: readonly TimeRange[],
): Sample {
  const index = samples.length;
  const { t, lat, lon, stepM } = points[index]!;
  const previous = index > 0 ? samples[index - 1] : undefined;
  const sample: Sample = {
    t,
    lat,
    lon,
    altM: smoothAltitude(points, index) ?? previous?.altM ?? null,
    speedKmh: 0,
    totalDistanceM: previous?.totalDistanceM ?? 0,
    totalMovingS: previous?.totalMovingS ?? 0,
    heldSpeedKmh: 0,
    followsGap: true,
    followsBreak: false,
  };
  if (!previous) return sample;

  const stepMs = t - previous.t;
  if (overlapsPause(previous.t, t, pauses)) {
    sample.followsBreak = stepM > MAX_PAUSE_STEP_M;
    return sample;
  }
  if (exceedsJumpSpeed(stepM, stepMs) || stepM > MAX_STEP_M) {
    sample.followsBreak = stepM > MAX_JUMP_STEP_M;
    return sample;
  }
  sample.followsGap = stepMs > MAX_POINT_INTERVAL_MS;
  if (isNoise(points, index)) return sample;

  const speedMs = sample.followsGap ? (stepM * 1000) / stepMs : estimateSpeedMs(points, index);
  sample.speedKmh = speedMs * 3.6;
  sample.totalDistanceM += stepM;
  if (speedMs >= MIN_MOVING_SPEED_MS) sample.totalMovingS += stepMs / 1000;
  if (!sample.followsGap && !previous.followsGap) {
    sample.heldSpeedKmh = Math.min(
      sample.speedKmh,
      previous.speedKmh,
      samples[index - 2]!.speedKmh,
    );
  }
  return sample;
}
