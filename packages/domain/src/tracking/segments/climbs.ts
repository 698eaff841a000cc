import { calculateDistanceM } from '../../geo';
import type { Waypoint } from '../points/waypoints';
import {
  findLegs,
  getDurationS,
  getGainM,
  isStop,
  sumStepsM,
  trimLevelEnds,
  type IndexRange,
} from './spans';

/** A smaller or shorter rise is terrain or noise, and does not split a run. */
const MIN_CLIMB_M = 25;
const MIN_CLIMB_DURATION_S = 45;
/** The altitude of a queue or a top station varies by this much. */
const STATION_TOLERANCE_M = 15;
const LEVEL_TOLERANCE_M = 3;
/** The distance between the outer ends of two ranges, over the sum of their own such distances. */
const MIN_ALIGNMENT = 0.98;
const MAX_DIP_SPEED_MS = 12;

/** Whether `second` continues the straight line of `first`. */
export function areAligned(
  waypoints: readonly Waypoint[],
  first: IndexRange,
  second: IndexRange,
): boolean {
  const getChordM = (start: number, end: number): number =>
    calculateDistanceM(waypoints[start]!, waypoints[end]!);
  const viaJointM = getChordM(first.start, first.end) + getChordM(first.end, second.end);
  return getChordM(first.start, second.end) >= MIN_ALIGNMENT * viaJointM;
}

/** Whether the drop between two rises is part of one ride: straight on, without a stop. */
function isDip(waypoints: readonly Waypoint[], first: IndexRange, second: IndexRange): boolean {
  return (
    getGainM(waypoints, { start: first.end, end: second.end }) > 0 &&
    getGainM(waypoints, { start: first.start, end: second.start }) > -MIN_CLIMB_M &&
    areAligned(waypoints, first, second) &&
    waypoints
      .slice(first.end + 1, second.start + 2)
      .every((waypoint) => !isStop(waypoint) && waypoint.stepM <= MAX_DIP_SPEED_MS * waypoint.stepS)
  );
}

function trimClimb(waypoints: readonly Waypoint[], rise: IndexRange): IndexRange {
  const betweenStations = trimLevelEnds(waypoints, rise, STATION_TOLERANCE_M, isStop);
  return trimLevelEnds(waypoints, betweenStations, LEVEL_TOLERANCE_M, () => true);
}

/** The sustained climbs of `range`, whatever their means. */
export function findClimbs(waypoints: readonly Waypoint[], range: IndexRange): IndexRange[] {
  const rises: IndexRange[] = [];
  for (const { start, end, isRising } of findLegs(
    range,
    (index) => waypoints[index]!.altM,
    MIN_CLIMB_M,
  )) {
    if (!isRising) continue;
    const previous = rises.at(-1);
    if (previous && isDip(waypoints, previous, { start, end })) previous.end = end;
    else rises.push({ start, end });
  }
  return rises
    .map((rise) => trimClimb(waypoints, rise))
    .filter((climb) => getDurationS(waypoints, climb) >= MIN_CLIMB_DURATION_S)
    .filter((climb) => sumStepsM(waypoints, climb) >= getGainM(waypoints, climb) / 2);
}
