import type { GeoPoint } from '../../geo';
import type { Lift, Slope } from '../../trailMaps';
import type { LineMatch } from '../trailIndex/LineIndex';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import type { Samples } from './Samples';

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
  lifts: readonly LineMatch<Lift>[];
  slopes: readonly LineMatch<Slope>[];
}

/** Stage 3: whether the sample at `index` is the next waypoint. Both sides of a break always are. */
export function isNextWaypoint(
  samples: Samples,
  index: number,
  previous: Waypoint | undefined,
): boolean {
  if (!previous || index === samples.length - 1) return true;
  const { kept, stepKinds, totalDistancesM } = samples;
  if (stepKinds[index] === 'break' || stepKinds[index + 1] === 'break') return true;
  return (
    (kept.times[index]! - previous.t >= MIN_WAYPOINT_INTERVAL_MS ||
      stepKinds[index + 1] === 'gap') &&
    totalDistancesM[index]! > previous.totalDistanceM &&
    kept.getChordM(previous.sampleIndex, index) >= MIN_WAYPOINT_DISTANCE_M
  );
}

export function createWaypoint(
  samples: Samples,
  index: number,
  previous: Waypoint | undefined,
  trailIndex: TrailIndex,
): Waypoint {
  const point = samples.kept.points[index]!;
  const previousIndex = previous?.sampleIndex ?? index;
  return {
    t: point.t,
    lat: point.lat,
    lon: point.lon,
    altM: samples.altitudesM[index]!,
    sampleIndex: index,
    totalDistanceM: samples.totalDistancesM[index]!,
    totalMovingS: samples.totalMovingTimesS[index]!,
    stepM: samples.kept.getChordM(previousIndex, index),
    stepS: samples.kept.getDurationMs(previousIndex, index) / 1000,
    heldSpeedKmh: samples.findMaxHeldSpeedKmh(previousIndex + 1, index),
    followsBreak: samples.stepKinds[index] === 'break',
    lifts: trailIndex.lifts.matchLines(point),
    slopes: trailIndex.slopes.matchLines(point),
  };
}
