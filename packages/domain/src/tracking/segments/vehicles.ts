import type { Waypoint } from '../points/waypoints';
import { getDurationS, getGainM, isStop, type IndexRange, type Span } from './spans';

const MIN_VEHICLE_SPEED_MS = 7;
const MIN_EVIDENCE_DURATION_S = 60;
const MAX_LEVEL_DROP_M = 5;
const MIN_PARKING_DURATION_S = 120;

function isOffMap(waypoint: Waypoint): boolean {
  return waypoint.lifts.length === 0 && waypoint.slopes.length === 0;
}

/** The first minute in `range` that is fast, away from the trail map and not downhill. */
function findEvidence(waypoints: readonly Waypoint[], range: IndexRange): IndexRange | null {
  let start = range.start;
  for (let end = range.start + 1; end <= range.end; end++) {
    const waypoint = waypoints[end]!;
    if (waypoint.stepM <= MIN_VEHICLE_SPEED_MS * waypoint.stepS || !isOffMap(waypoint)) start = end;
    for (; getDurationS(waypoints, { start, end }) >= MIN_EVIDENCE_DURATION_S; start++) {
      if (getGainM(waypoints, { start, end }) >= -MAX_LEVEL_DROP_M) return { start, end };
    }
  }
  return null;
}

function isDriveBoundary(waypoint: Waypoint): boolean {
  return (
    (isStop(waypoint) && waypoint.stepS >= MIN_PARKING_DURATION_S) || waypoint.slopes.length > 0
  );
}

/** Road travel in a `range` that has no lift ride. */
export function detectVehicles(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const drives: Span[] = [];
  let searchStart = range.start;
  let evidence;
  while ((evidence = findEvidence(waypoints, { start: searchStart, end: range.end }))) {
    let { start, end } = evidence;
    while (start > searchStart && !isDriveBoundary(waypoints[start]!)) start--;
    while (end < range.end && !isDriveBoundary(waypoints[end + 1]!)) end++;
    drives.push({ kind: 'vehicle', start, end });
    searchStart = end;
  }
  return drives;
}
