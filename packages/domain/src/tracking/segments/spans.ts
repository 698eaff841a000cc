import { calculateDistanceM } from '../../geo';
import type { Lift } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';

/** Waypoints `start` to `end`, both included. Adjacent ranges share one waypoint. */
export interface IndexRange {
  start: number;
  end: number;
}

/** A classified range. `download`, `climb` and `traverse` become `other` segments. */
export interface Span extends IndexRange {
  kind: 'lift' | 'download' | 'climb' | 'run' | 'vehicle' | 'traverse' | 'idle';
  lift?: Lift | undefined;
}

/** A step slower than this is a stop. */
const MIN_STEP_SPEED_MS = 0.4;

/** Whether the skier stood still for most of the step that ends at `waypoint`. */
export function isStop(waypoint: Waypoint): boolean {
  return waypoint.stepM < MIN_STEP_SPEED_MS * waypoint.stepS;
}

export function getDurationS(waypoints: readonly Waypoint[], { start, end }: IndexRange): number {
  return (waypoints[end]!.t - waypoints[start]!.t) / 1000;
}

export function getGainM(waypoints: readonly Waypoint[], { start, end }: IndexRange): number {
  return waypoints[end]!.altM - waypoints[start]!.altM;
}

export function sumStepsM(waypoints: readonly Waypoint[], { start, end }: IndexRange): number {
  let lengthM = 0;
  for (let index = start + 1; index <= end; index++) lengthM += waypoints[index]!.stepM;
  return lengthM;
}

/** The straight distance between the ends of `range` over the distance travelled. */
export function getStraightness(waypoints: readonly Waypoint[], range: IndexRange): number {
  return (
    calculateDistanceM(waypoints[range.start]!, waypoints[range.end]!) / sumStepsM(waypoints, range)
  );
}

/**
 * Removes the level ends of a climb or a descent: everything up to the last `isBoundary` step
 * within `toleranceM` of the start's altitude, and from the first one within it of the end's.
 */
export function trimLevelEnds(
  waypoints: readonly Waypoint[],
  range: IndexRange,
  toleranceM: number,
  isBoundary: (waypoint: Waypoint, removedS: number) => boolean,
): IndexRange {
  const isLevel = (start: number, end: number): boolean =>
    Math.abs(getGainM(waypoints, { start, end })) <= toleranceM;
  let { start, end } = range;
  for (let index = start + 1; index < end && isLevel(range.start, index); index++) {
    if (isBoundary(waypoints[index]!, getDurationS(waypoints, { start: range.start, end: index })))
      start = index;
  }
  for (let index = end - 1; index > start && isLevel(index, range.end); index--) {
    if (
      isBoundary(waypoints[index + 1]!, getDurationS(waypoints, { start: index, end: range.end }))
    )
      end = index;
  }
  return { start, end };
}

/** Returns `spans`, which are in order, with the results of `classify` for the rest of `range`. */
export function fillGaps(
  spans: readonly Span[],
  range: IndexRange,
  classify: (gap: IndexRange) => Span[],
): Span[] {
  const result: Span[] = [];
  let start = range.start;
  for (const span of spans) {
    if (span.start > start) result.push(...classify({ start, end: span.start }));
    result.push(span);
    start = span.end;
  }
  if (range.end > start) result.push(...classify({ start, end: range.end }));
  return result;
}

/**
 * Splits `range` into alternating rises and falls of `getValue`. A leg ends at its extreme, once
 * the value has moved `minChange` back from it.
 */
export function findLegs(
  range: IndexRange,
  getValue: (index: number) => number,
  minChange: number,
): (IndexRange & { isRising: boolean })[] {
  const legs: (IndexRange & { isRising: boolean })[] = [];
  let leg: (typeof legs)[number] | undefined;
  let low = { index: range.start, value: Infinity };
  let high = { index: range.start, value: -Infinity };
  for (let index = range.start; index <= range.end; index++) {
    const value = getValue(index);
    if (value < low.value) low = { index, value };
    if (value > high.value) high = { index, value };

    if (leg?.isRising !== true && value - low.value >= minChange) {
      leg = { start: low.index, end: index, isRising: true };
      legs.push(leg);
      high = { index, value };
    } else if (leg?.isRising !== false && high.value - value >= minChange) {
      leg = { start: high.index, end: index, isRising: false };
      legs.push(leg);
      low = { index, value };
    } else if (leg) {
      leg.end = leg.isRising ? high.index : low.index;
    }
  }
  return legs;
}
