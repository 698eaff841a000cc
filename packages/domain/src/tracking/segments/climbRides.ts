import { calculateDistanceM } from '../../geo';
import type { Lift } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import { areAligned, findClimbs } from './climbs';
import {
  getDurationS,
  getGainM,
  getStraightness,
  isStop,
  sumStepsM,
  type IndexRange,
  type Span,
} from './spans';

const MIN_LIFT_CLIMB_M = 100;
const MIN_LIFT_SPEED_MS = 0.5;
const MAX_LIFT_SPEED_MS = 8;
const MAX_LIFT_TOP_DISTANCE_M = 150;
/** With no mapped lift this close, the shape of a climb decides. */
const UNMAPPED_RADIUS_M = 3000;
const MIN_LIFT_STRAIGHTNESS = 0.85;
/** Movement between two stops that gains less is a queue or a walk between stations. */
const MIN_SECTION_GAIN_M = 15;

/** Splits `climb` where it stops and continues in another direction, as chained lifts do. */
function findSections(waypoints: readonly Waypoint[], climb: IndexRange): IndexRange[] {
  const sections: IndexRange[] = [];
  let start = climb.start;
  for (let end = climb.start; end <= climb.end; end++) {
    if (end < climb.end && !isStop(waypoints[end + 1]!)) continue;
    const section = { start, end };
    const previous = sections.at(-1);
    start = end + 1;
    if (getGainM(waypoints, section) < MIN_SECTION_GAIN_M) continue;
    if (previous && areAligned(waypoints, previous, section)) previous.end = end;
    else sections.push(section);
  }
  return sections;
}

function findLiftByTop(waypoint: Waypoint, trailIndex: TrailIndex): Lift | undefined {
  const getDistanceM = (lift: Lift): number => calculateDistanceM(waypoint, lift.topGeo);
  return trailIndex.lifts
    .findCandidates(waypoint, MAX_LIFT_TOP_DISTANCE_M)
    .filter((lift) => getDistanceM(lift) <= MAX_LIFT_TOP_DISTANCE_M)
    .sort((a, b) => getDistanceM(a) - getDistanceM(b))[0];
}

function classifyClimb(
  waypoints: readonly Waypoint[],
  climb: IndexRange,
  trailIndex: TrailIndex,
): Span[] {
  const speedMs = sumStepsM(waypoints, climb) / getDurationS(waypoints, climb);
  if (getGainM(waypoints, climb) <= MIN_LIFT_CLIMB_M) return [];
  if (speedMs < MIN_LIFT_SPEED_MS || speedMs > MAX_LIFT_SPEED_MS) return [];

  const top = waypoints[climb.end]!;
  const lift = findLiftByTop(top, trailIndex);
  const isRide =
    lift !== undefined ||
    (getStraightness(waypoints, climb) >= MIN_LIFT_STRAIGHTNESS &&
      !trailIndex.lifts.findNearest(top, UNMAPPED_RADIUS_M));
  return isRide ? [{ kind: 'lift', ...climb, lift }] : [];
}

/** Rides that show as a climb: those that end at a lift's top, and those in unmapped areas. */
export function detectClimbRides(
  waypoints: readonly Waypoint[],
  range: IndexRange,
  trailIndex: TrailIndex,
): Span[] {
  return findClimbs(waypoints, range).flatMap((climb) => {
    const rides = findSections(waypoints, climb).flatMap((section) =>
      classifyClimb(waypoints, section, trailIndex),
    );
    return rides.length > 0 ? rides : classifyClimb(waypoints, climb, trailIndex);
  });
}
