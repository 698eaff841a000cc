import type { Waypoint } from '../points/waypoints';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import {
  getDurationS,
  getGainM,
  getStraightness,
  isStop,
  sumStepsM,
  type IndexRange,
  type Span,
} from './spans';

const MIN_VEHICLE_SPEED_MS = 7;
const MIN_FAST_DURATION_S = 60;
/** A position that flickers indoors is fast and goes nowhere. */
const MIN_FAST_STRAIGHTNESS = 0.3;
const MAX_LEVEL_DROP_M = 5;
const MIN_PARKING_DURATION_S = 120;
const MAX_WALKING_SPEED_MS = 2;
/** No road is steeper than this over this length. */
const MAX_ROAD_GRADIENT = 0.15;
const GRADIENT_LENGTH_M = 400;
/** A downhill trip leaves the resort when it ends this far from the trail map or is this long. */
const MIN_DEPARTURE_DISTANCE_M = 1000;
const MIN_DEPARTURE_LENGTH_M = 5000;

function isFast({ stepM, stepS }: Waypoint): boolean {
  return stepM > MIN_VEHICLE_SPEED_MS * stepS;
}

function isOffMap({ lifts, slopes }: Waypoint): boolean {
  return lifts.length === 0 && slopes.length === 0;
}

function isParking(waypoint: Waypoint): boolean {
  return isStop(waypoint) && waypoint.stepS >= MIN_PARKING_DURATION_S;
}

/** Every minute of `range` that is fast and away from the trail map. The minutes overlap. */
function findFastMinutes(waypoints: readonly Waypoint[], range: IndexRange): IndexRange[] {
  const minutes: IndexRange[] = [];
  let start = range.start;
  for (let end = range.start + 1; end <= range.end; end++) {
    if (!isFast(waypoints[end]!) || !isOffMap(waypoints[end]!)) start = end;
    for (; getDurationS(waypoints, { start, end }) >= MIN_FAST_DURATION_S; start++) {
      minutes.push({ start, end });
    }
  }
  return minutes.filter((minute) => getStraightness(waypoints, minute) >= MIN_FAST_STRAIGHTNESS);
}

/** Whether the way to `end` from no earlier than `minStart` descends more steeply than a road. */
function followsSteepDescent(
  waypoints: readonly Waypoint[],
  minStart: number,
  end: number,
): boolean {
  let start = end;
  let lengthM = 0;
  while (start > minStart && lengthM < GRADIENT_LENGTH_M) lengthM += waypoints[start--]!.stepM;
  return (
    -getGainM(waypoints, { start, end }) > MAX_ROAD_GRADIENT * Math.max(lengthM, GRADIENT_LENGTH_M)
  );
}

/** Extends `minute` both ways to where the skier can have got in and out. */
function extendToTrip(
  waypoints: readonly Waypoint[],
  minute: IndexRange,
  range: IndexRange,
): IndexRange {
  const isBoundary = (index: number): boolean => {
    const waypoint = waypoints[index]!;
    if (isFast(waypoint)) return false;
    const isWalking = waypoint.stepM < MAX_WALKING_SPEED_MS * waypoint.stepS;
    return (
      isParking(waypoint) ||
      waypoint.slopes.length > 0 ||
      (isWalking && followsSteepDescent(waypoints, range.start, index))
    );
  };
  let { start, end } = minute;
  while (start > range.start && !isBoundary(start)) start--;
  while (end < range.end && !isBoundary(end + 1)) end++;
  return { start, end };
}

/** Whether `trip` starts after parking, is nowhere steeper than a road and leaves the resort. */
function isDeparture(
  waypoints: readonly Waypoint[],
  trip: IndexRange,
  trailIndex: TrailIndex,
): boolean {
  const first = waypoints[trip.start]!;
  if (!isParking(first)) return false;
  for (let index = trip.start + 1; index <= trip.end; index++) {
    if (followsSteepDescent(waypoints, trip.start, index)) return false;
  }
  const isNearMap = (waypoint: Waypoint): boolean =>
    trailIndex.findNearestResortId(waypoint, MIN_DEPARTURE_DISTANCE_M) !== null;
  if (isNearMap(waypoints[trip.end]!)) return false;
  return isNearMap(first) || sumStepsM(waypoints, trip) >= MIN_DEPARTURE_LENGTH_M;
}

/** Road travel in a `range` that has no lift ride. Speed alone is no evidence. */
export function detectVehicles(
  waypoints: readonly Waypoint[],
  range: IndexRange,
  trailIndex: TrailIndex,
): Span[] {
  const minutes = findFastMinutes(waypoints, range);
  const drives: Span[] = [];
  let searchStart = range.start;
  for (const minute of minutes) {
    if (minute.start < searchStart) continue;
    const trip = extendToTrip(waypoints, minute, { start: searchStart, end: range.end });
    const hasLevelMinute = minutes.some(
      (candidate) =>
        candidate.start >= trip.start &&
        candidate.end <= trip.end &&
        getGainM(waypoints, candidate) >= -MAX_LEVEL_DROP_M,
    );
    if (hasLevelMinute || isDeparture(waypoints, trip, trailIndex))
      drives.push({ kind: 'vehicle', ...trip });
    searchStart = trip.end;
  }
  return drives;
}
