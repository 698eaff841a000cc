import type { Waypoint } from '../points/waypoints';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import { detectClimbRides } from './climbRides';
import { findClimbs } from './climbs';
import { joinSplitRides } from './joinSplitRides';
import { detectMappedRides } from './mappedRides';
import { detectRun } from './runs';
import { fillGaps, isStop, type IndexRange, type Span } from './spans';
import { detectVehicles } from './vehicles';

/** A shorter movement between stops, such as a queue that advances, is idle time. */
const MIN_TRAVERSE_DISTANCE_M = 50;

type Detector = (
  waypoints: readonly Waypoint[],
  range: IndexRange,
  trailIndex: TrailIndex,
) => Span[];

function detectBreaks(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const breaks: Span[] = [];
  for (let end = range.start + 1; end <= range.end; end++) {
    if (waypoints[end]!.followsBreak) breaks.push({ kind: 'idle', start: end - 1, end });
  }
  return breaks;
}

function detectOtherClimbs(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  return findClimbs(waypoints, range).map((climb) => ({ kind: 'climb', ...climb }));
}

function detectTraverses(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const traverses: Span[] = [];
  let start = range.start;
  for (let end = range.start; end <= range.end; end++) {
    if (end < range.end && !isStop(waypoints[end + 1]!)) continue;
    const distanceM = waypoints[end]!.totalDistanceM - waypoints[start]!.totalDistanceM;
    if (distanceM >= MIN_TRAVERSE_DISTANCE_M) traverses.push({ kind: 'traverse', start, end });
    start = end + 1;
  }
  return traverses;
}

/** Ordered by the strength of their evidence. Each sees only what the earlier ones left. */
const DETECTORS: readonly Detector[] = [
  detectBreaks,
  detectMappedRides,
  detectClimbRides,
  detectVehicles,
  detectOtherClimbs,
  detectRun,
  detectTraverses,
];

/** Stage 4: covers `range` with spans, in time order and without overlap. */
export function classifyWaypoints(
  waypoints: readonly Waypoint[],
  range: IndexRange,
  trailIndex: TrailIndex,
): Span[] {
  let spans: Span[] = [];
  for (const detect of DETECTORS) {
    spans = fillGaps(spans, range, (gap) => detect(waypoints, gap, trailIndex));
  }
  spans = joinSplitRides(waypoints, spans);
  return fillGaps(spans, range, (gap) => [{ kind: 'idle', ...gap }]);
}
