import { calculateDistanceM } from '../../geo';
import type { Waypoint } from '../points/waypoints';
import type { Span } from './spans';

function continuesRide(waypoints: readonly Waypoint[], earlier: Span, later: Span): boolean {
  const { lift } = earlier;
  if (!lift || later.lift !== lift || later.kind !== 'lift') return false;
  const getRemainingM = (index: number): number =>
    calculateDistanceM(waypoints[index]!, lift.topGeo);
  return (
    getRemainingM(later.start) < (getRemainingM(earlier.start) + getRemainingM(earlier.end)) / 2
  );
}

/** Joins the parts of a ride that poor GPS split: the same lift again, from higher up, with no run. */
export function joinSplitRides(waypoints: readonly Waypoint[], spans: readonly Span[]): Span[] {
  const joinedSpans: Span[] = [];
  let rideIndex = -1;
  for (const span of spans) {
    const ride = joinedSpans[rideIndex];
    if (ride && continuesRide(waypoints, ride, span)) {
      joinedSpans.splice(rideIndex, Infinity, { ...ride, end: span.end });
      continue;
    }
    if (span.kind === 'lift') rideIndex = joinedSpans.length;
    if (span.kind === 'run') rideIndex = -1;
    joinedSpans.push(span);
  }
  return joinedSpans;
}
