import { calculateDistanceM } from '../../geo';
import type { Lift } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import {
  findLegs,
  getDurationS,
  getGainM,
  isStop,
  sumStepsM,
  type IndexRange,
  type Span,
} from './spans';

/** A smaller rise is terrain or noise, and does not split a run. */
const MIN_CLIMB_M = 25;
const MIN_CLIMB_DURATION_S = 45;
const MIN_LIFT_CLIMB_M = 100;
const MIN_LIFT_SPEED_MS = 0.5;
const MAX_LIFT_SPEED_MS = 8;
const MAX_LIFT_TOP_DISTANCE_M = 150;
/** With no mapped lift this close, the shape of a climb decides. */
const UNMAPPED_RADIUS_M = 3000;
/** The straight distance over the distance travelled. */
const MIN_LIFT_STRAIGHTNESS = 0.85;
const LEVEL_TOLERANCE_M = 5;

/** Removes the level ground before and after a climb. */
function trimClimb(waypoints: readonly Waypoint[], climb: IndexRange): IndexRange {
  let { start, end } = climb;
  const bottomM = waypoints[start]!.altM + LEVEL_TOLERANCE_M;
  const topM = waypoints[end]!.altM - LEVEL_TOLERANCE_M;
  while (start < end - 1 && (waypoints[start + 1]!.altM < bottomM || isStop(waypoints[start + 1]!)))
    start++;
  while (end > start + 1 && (waypoints[end - 1]!.altM > topM || isStop(waypoints[end]!))) end--;
  return { start, end };
}

export function detectClimbs(waypoints: readonly Waypoint[], range: IndexRange): IndexRange[] {
  return findLegs(range, (index) => waypoints[index]!.altM, MIN_CLIMB_M)
    .filter((leg) => leg.isRising)
    .map((leg) => trimClimb(waypoints, leg))
    .filter((climb) => getDurationS(waypoints, climb) >= MIN_CLIMB_DURATION_S);
}

function findLiftByTop(waypoint: Waypoint, trailIndex: TrailIndex): Lift | undefined {
  const getDistanceM = (lift: Lift): number => calculateDistanceM(waypoint, lift.topGeo);
  return trailIndex.lifts
    .findCandidates(waypoint, MAX_LIFT_TOP_DISTANCE_M)
    .filter((lift) => getDistanceM(lift) <= MAX_LIFT_TOP_DISTANCE_M)
    .sort((a, b) => getDistanceM(a) - getDistanceM(b))[0];
}

/** Rides that show as a climb: those that end at a lift's top, and those in unmapped areas. */
export function detectClimbRides(
  waypoints: readonly Waypoint[],
  range: IndexRange,
  trailIndex: TrailIndex,
): Span[] {
  return detectClimbs(waypoints, range).flatMap((climb): Span[] => {
    const lengthM = sumStepsM(waypoints, climb);
    const speedMs = lengthM / getDurationS(waypoints, climb);
    if (getGainM(waypoints, climb) <= MIN_LIFT_CLIMB_M) return [];
    if (speedMs < MIN_LIFT_SPEED_MS || speedMs > MAX_LIFT_SPEED_MS) return [];

    const top = waypoints[climb.end]!;
    const lift = findLiftByTop(top, trailIndex);
    if (lift) return [{ kind: 'lift', ...climb, lift }];
    const straightness = calculateDistanceM(waypoints[climb.start]!, top) / lengthM;
    const isUnmappedLift =
      straightness >= MIN_LIFT_STRAIGHTNESS &&
      !trailIndex.lifts.findNearest(top, UNMAPPED_RADIUS_M);
    return isUnmappedLift ? [{ kind: 'lift', ...climb }] : [];
  });
}
