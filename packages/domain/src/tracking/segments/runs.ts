import type { Waypoint } from '../points/waypoints';
import { getGainM, isStop, type IndexRange, type Span } from './spans';

const MIN_RUN_DROP_M = 30;
/** Ground within this height of the top or the bottom of a descent is level. */
const LEVEL_TOLERANCE_M = 5;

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

/** The run in a `range` that has no climb. It lasts from the stop at the top to the one below. */
export function detectRun(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const drop = findLargestDrop(waypoints, range);
  if (!(-getGainM(waypoints, drop) >= MIN_RUN_DROP_M)) return [];

  let { start, end } = drop;
  const topM = waypoints[start]!.altM - LEVEL_TOLERANCE_M;
  const bottomM = waypoints[end]!.altM + LEVEL_TOLERANCE_M;
  while (waypoints[start + 1]!.altM >= topM) start++;
  while (waypoints[end - 1]!.altM <= bottomM) end--;
  while (start > range.start && !isStop(waypoints[start]!)) start--;
  while (end < range.end && !isStop(waypoints[end + 1]!)) end++;
  return [{ kind: 'run', start, end }];
}
