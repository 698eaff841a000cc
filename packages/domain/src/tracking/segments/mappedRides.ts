import type { LiftType } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import { findPasses, type Pass } from './passes';
import { getDurationS, getGainM, isStop, sumStepsM, type IndexRange, type Span } from './spans';

/** The share of its line that a whole ride covers. GPS is poor inside stations. */
const MIN_COVERAGE = 0.7;
/** The mean distance from the line: at most this, and at most this share of a short ride. */
const MAX_OFFSET_M = 25;
const MAX_OFFSET_PER_PROGRESS = 0.25;
const MIN_RIDE_SPEED_MS = 0.5;
const MAX_RIDE_SPEED_MS: Record<LiftType, number> = { drag: 8, chair: 8, gondola: 10, cable: 15 };
/** A level lift can seem to lose this much altitude. A skier beside it loses more. */
const MAX_RIDE_DROP_M = 5;
const MAX_RIDE_DROP_PER_PROGRESS = 0.03;

/** A ride to or from a middle station climbs this much, and faster than anyone walks uphill. */
const MIN_PARTIAL_GAIN_M = 30;
const MIN_PARTIAL_SPEED_MS = 1.5;
const MIN_UNFINISHED_PROGRESS_M = 50;

/**
 * A download is close to the cable, no faster than it, straight and steady. A skier beside the
 * lift is not. GPS is less accurate in a cabin than on a chair, and nobody rides a drag lift down.
 */
const DOWNLOAD_LIMITS = {
  chair: { maxOffsetM: 8, maxSpeedMs: 6, minStraightness: 0.92, maxSpeedSpread: 1.5 },
  gondola: { maxOffsetM: 15, maxSpeedMs: 7.5, minStraightness: 0.85, maxSpeedSpread: 1.8 },
  cable: { maxOffsetM: 25, maxSpeedMs: 13, minStraightness: 0.85, maxSpeedSpread: 1.8 },
};

function getSpeedMs(waypoints: readonly Waypoint[], pass: Pass): number {
  return pass.progressM / getDurationS(waypoints, pass);
}

function followsLine(waypoints: readonly Waypoint[], pass: Pass): boolean {
  const speedMs = getSpeedMs(waypoints, pass);
  return (
    pass.meanOffsetM <= Math.min(MAX_OFFSET_M, MAX_OFFSET_PER_PROGRESS * pass.progressM) &&
    speedMs >= MIN_RIDE_SPEED_MS &&
    speedMs <= MAX_RIDE_SPEED_MS[pass.lift.type]
  );
}

/** A lift without altitudes can be drawn in either direction, so a clear gain overrides it. */
function isUphill(waypoints: readonly Waypoint[], pass: Pass): boolean {
  const gainM = getGainM(waypoints, pass) || 0;
  const maxDropM = Math.max(MAX_RIDE_DROP_M, MAX_RIDE_DROP_PER_PROGRESS * pass.progressM);
  return pass.isTowardTop ? gainM >= -maxDropM : gainM >= MIN_PARTIAL_GAIN_M;
}

function isDownload(waypoints: readonly Waypoint[], pass: Pass): boolean {
  if (pass.lift.type === 'drag') return false;
  const limits = DOWNLOAD_LIMITS[pass.lift.type];
  if (pass.meanOffsetM > limits.maxOffsetM) return false;
  if (pass.progressM < limits.minStraightness * sumStepsM(waypoints, pass)) return false;
  const speedsMs = waypoints
    .slice(pass.start + 1, pass.end + 1)
    .filter((waypoint) => !isStop(waypoint))
    .map(({ stepM, stepS }) => stepM / stepS)
    .sort((a, b) => a - b);
  const getPercentile = (share: number): number =>
    speedsMs[Math.floor(share * speedsMs.length)] ?? NaN;
  return (
    getPercentile(0.5) <= limits.maxSpeedMs &&
    getPercentile(0.9) <= limits.maxSpeedSpread * getPercentile(0.5)
  );
}

function classifyPass(waypoints: readonly Waypoint[], pass: Pass): 'lift' | 'download' | null {
  if (!followsLine(waypoints, pass)) return null;
  if (pass.coverage < MIN_COVERAGE) {
    const isPartialRide =
      getGainM(waypoints, pass) >= MIN_PARTIAL_GAIN_M &&
      getSpeedMs(waypoints, pass) >= MIN_PARTIAL_SPEED_MS;
    return isPartialRide ? 'lift' : null;
  }
  if (isUphill(waypoints, pass)) return 'lift';
  return isDownload(waypoints, pass) ? 'download' : null;
}

/** Among parallel lifts, the best pass covers the most distance at the smallest offset. */
function scorePass({ progressM, coverage, meanOffsetM }: Pass): number {
  return (progressM * coverage) / (meanOffsetM + MAX_OFFSET_M);
}

/** Rides along a mapped lift, uphill or downhill, in time order. */
export function detectMappedRides(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const rides: Span[] = [];
  for (const pass of findPasses(waypoints, range).sort((a, b) => scorePass(b) - scorePass(a))) {
    const kind = classifyPass(waypoints, pass);
    if (!kind) continue;
    // Chained lifts overlap a little at their shared station, and parallel lifts overlap fully.
    let { start, end } = pass;
    for (const ride of rides) {
      if (ride.start <= start && ride.end > start) start = ride.end;
      else if (ride.start > start && ride.start < end) end = ride.start;
    }
    if (end - start >= MIN_COVERAGE * (pass.end - pass.start)) {
      rides.push({ kind, start, end, lift: pass.lift });
      rides.sort((a, b) => a.start - b.start);
    }
  }
  return rides;
}

/** The uphill ride that `range` ends in, when it is too short to count yet. */
export function detectUnfinishedRide(
  waypoints: readonly Waypoint[],
  range: IndexRange,
): Span | null {
  const [pass] = findPasses(waypoints, range)
    .filter(({ end, progressM }) => end >= range.end - 1 && progressM >= MIN_UNFINISHED_PROGRESS_M)
    .filter((candidate) => followsLine(waypoints, candidate) && getGainM(waypoints, candidate) > 0)
    .sort((a, b) => a.meanOffsetM - b.meanOffsetM);
  return pass ? { kind: 'lift', start: pass.start, end: range.end, lift: pass.lift } : null;
}
