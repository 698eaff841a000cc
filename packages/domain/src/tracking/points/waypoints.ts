import { calculateDistanceM, type GeoPoint } from '../../geo';
import type { Lift, Slope } from '../../trailMaps';
import type { LineMatch } from '../trailIndex/LineIndex';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import type { Sample } from './samples';

const MIN_WAYPOINT_DISTANCE_M = 10;
const MIN_WAYPOINT_INTERVAL_MS = 5000;

/**
 * A sample at which segments can start and end, matched to the trail map. A stop of any length
 * is one step between two waypoints, and recordings at different rates get similar waypoints.
 */
export interface Waypoint extends GeoPoint {
  t: number;
  /** `NaN` until the first known altitude, so that every comparison with it is false. */
  altM: number;
  sampleIndex: number;
  totalDistanceM: number;
  totalMovingS: number;
  /** The step from the previous waypoint: its straight length, duration and highest held speed. */
  stepM: number;
  stepS: number;
  heldSpeedKmh: number;
  followsBreak: boolean;
  lifts: LineMatch<Lift>[];
  slopes: LineMatch<Slope>[];
}

/** Stage 3: whether `samples[index]` is the next waypoint. Both sides of a gap always are. */
export function isNextWaypoint(
  samples: readonly Sample[],
  index: number,
  previous: Waypoint | undefined,
): boolean {
  const sample = samples[index]!;
  const nextSample = samples[index + 1];
  if (!previous || !nextSample || sample.followsBreak || nextSample.followsBreak) return true;
  return (
    (sample.t - previous.t >= MIN_WAYPOINT_INTERVAL_MS || nextSample.followsGap) &&
    sample.totalDistanceM > previous.totalDistanceM &&
    calculateDistanceM(previous, sample) >= MIN_WAYPOINT_DISTANCE_M
  );
}

export function createWaypoint(
  samples: readonly Sample[],
  index: number,
  previous: Waypoint | undefined,
  trailIndex: TrailIndex,
): Waypoint {
  const sample = samples[index]!;
  let heldSpeedKmh = 0;
  for (let stepIndex = (previous?.sampleIndex ?? index) + 1; stepIndex <= index; stepIndex++) {
    heldSpeedKmh = Math.max(heldSpeedKmh, samples[stepIndex]!.heldSpeedKmh);
  }
  return {
    t: sample.t,
    lat: sample.lat,
    lon: sample.lon,
    altM: sample.altM ?? NaN,
    sampleIndex: index,
    totalDistanceM: sample.totalDistanceM,
    totalMovingS: sample.totalMovingS,
    stepM: previous ? calculateDistanceM(previous, sample) : 0,
    stepS: previous ? (sample.t - previous.t) / 1000 : 0,
    heldSpeedKmh,
    followsBreak: sample.followsBreak,
    lifts: trailIndex.lifts.matchLines(sample),
    slopes: trailIndex.slopes.matchLines(sample),
  };
}
