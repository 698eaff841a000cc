import type { Waypoint } from '../points/waypoints';
import { getGainM, isStop, sumStepsM, trimLevelEnds, type IndexRange, type Span } from './spans';

export const MIN_RUN_DROP_M = 30;
/** Ground within this height of the top or the bottom of a descent is level. */
const LEVEL_TOLERANCE_M = 4;
/** Spending this long within this height of the top or the bottom is a rest outside the run. */
const REST_TOLERANCE_M = 20;
const MIN_REST_DURATION_S = 600;
const MAX_WALKING_SPEED_MS = 2;

/** The highest and the later lowest waypoint with the largest difference in altitude. */
export function findLargestDrop(waypoints: readonly Waypoint[], range: IndexRange): IndexRange {
  let drop = { start: range.start, end: range.start };
  let dropM = 0;
  let top = range.start;
  for (let index = range.start + 1; index <= range.end; index++) {
    if (!(waypoints[index]!.altM <= waypoints[top]!.altM)) top = index;
    const candidateDropM = waypoints[top]!.altM - waypoints[index]!.altM;
    if (candidateDropM > dropM) {
      drop = { start: top, end: index };
      dropM = candidateDropM;
    }
  }
  return drop;
}

function isWalking({ stepM, stepS }: Waypoint): boolean {
  return stepM < MAX_WALKING_SPEED_MS * stepS;
}

function isRest(waypoint: Waypoint, removedS: number): boolean {
  return isStop(waypoint) && removedS >= MIN_REST_DURATION_S;
}

function isRun(waypoints: readonly Waypoint[], range: IndexRange): boolean {
  const dropM = -getGainM(waypoints, findLargestDrop(waypoints, range));
  // A drop that is higher than it is long is an altitude error.
  return dropM >= MIN_RUN_DROP_M && sumStepsM(waypoints, range) >= dropM;
}

/** `descent` from the last to the first walking step on the level ground at its ends. */
function fitToMovement(
  waypoints: readonly Waypoint[],
  descent: IndexRange,
  range: IndexRange,
): IndexRange {
  let { start, end } = trimLevelEnds(waypoints, descent, LEVEL_TOLERANCE_M, () => true);
  while (start > range.start && !isWalking(waypoints[start]!)) start--;
  while (end < range.end && !isWalking(waypoints[end + 1]!)) end++;
  return isRun(waypoints, { start, end }) ? { start, end } : descent;
}

/** The run in a `range` that has no climb. */
export function detectRun(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const drop = findLargestDrop(waypoints, range);
  if (!isRun(waypoints, drop)) return [];
  const descent = trimLevelEnds(
    waypoints,
    fitToMovement(waypoints, drop, range),
    REST_TOLERANCE_M,
    isRest,
  );
  return isRun(waypoints, descent)
    ? [{ kind: 'run', ...fitToMovement(waypoints, descent, range) }]
    : [];
}
