import type { Lift, LiftType } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import type { LineMatch } from '../trailIndex/LineIndex';
import { findLegs, getDurationS, getGainM, isStop, type IndexRange, type Span } from './spans';

/** A visit to a lift's line survives this many waypoints away from it, such as position spikes. */
const MAX_STRAY_WAYPOINT_COUNT = 4;
/** Moving this far back along the line ends a pass. */
const MIN_REVERSAL_M = 30;
/** The share of the line that a ride covers. GPS is poor inside stations. */
const MIN_COVERAGE = 0.7;
const MAX_MEAN_OFFSET_M = 25;
const MIN_RIDE_SPEED_MS = 0.5;
const MAX_RIDE_SPEED_MS: Record<LiftType, number> = { drag: 8, chair: 8, gondola: 10, cable: 15 };
/** A pass that loses more altitude than this goes downhill, whichever way the line is drawn. */
const MAX_RIDE_DROP_M = 15;
/** A download stays this close to the cable. A skier below it does not. */
const MAX_DOWNLOAD_MEAN_OFFSET_M = 10;
const MIN_PROGRESS_IN_PROGRESS_M = 60;

interface Visit {
  lift: Lift;
  indexes: number[];
  matches: LineMatch<Lift>[];
}

/** A movement in one direction along the line of a lift. */
interface Pass extends IndexRange {
  lift: Lift;
  isTowardTop: boolean;
  progressM: number;
  coverage: number;
  meanOffsetM: number;
}

function findVisits(waypoints: readonly Waypoint[], range: IndexRange): Visit[] {
  const visits: Visit[] = [];
  const latestVisits = new Map<Lift, Visit>();
  for (let index = range.start; index <= range.end; index++) {
    for (const match of waypoints[index]!.lifts) {
      let visit = latestVisits.get(match.feature);
      if (
        !visit ||
        index - visit.indexes[visit.indexes.length - 1]! > MAX_STRAY_WAYPOINT_COUNT + 1
      ) {
        visit = { lift: match.feature, indexes: [], matches: [] };
        latestVisits.set(match.feature, visit);
        visits.push(visit);
      }
      visit.indexes.push(index);
      visit.matches.push(match);
    }
  }
  return visits;
}

function findPasses(waypoints: readonly Waypoint[], { lift, indexes, matches }: Visit): Pass[] {
  const getAlongM = (position: number): number => matches[position]!.alongM;
  const legs = findLegs({ start: 0, end: indexes.length - 1 }, getAlongM, MIN_REVERSAL_M);
  return legs.map(({ start, end, isRising }) => {
    const progressM = Math.abs(getAlongM(end) - getAlongM(start));
    // The queue and the exit move along the line too, but slowly or sideways.
    const isRidden = (position: number): boolean => {
      const waypoint = waypoints[indexes[position]!]!;
      const stepProgressM = Math.abs(getAlongM(position) - getAlongM(position - 1));
      return !isStop(waypoint) && stepProgressM >= 0.7 * waypoint.stepM;
    };
    let first = start;
    let last = end;
    while (first < last - 1 && !isRidden(first + 1)) first++;
    while (last > first + 1 && !isRidden(last)) last--;

    let offsetSumM = 0;
    for (let position = first; position <= last; position++)
      offsetSumM += matches[position]!.offsetM;
    return {
      start: indexes[first]!,
      end: indexes[last]!,
      lift,
      isTowardTop: isRising,
      progressM,
      coverage: progressM / matches[0]!.lineLengthM,
      meanOffsetM: offsetSumM / (last - first + 1),
    };
  });
}

function classifyPass(waypoints: readonly Waypoint[], pass: Pass): 'lift' | 'download' | null {
  const speedMs = pass.progressM / getDurationS(waypoints, pass);
  if (speedMs < MIN_RIDE_SPEED_MS || speedMs > MAX_RIDE_SPEED_MS[pass.lift.type]) return null;
  if (pass.meanOffsetM > MAX_MEAN_OFFSET_M) return null;
  const gainM = getGainM(waypoints, pass);
  if (pass.isTowardTop ? !(gainM < -MAX_RIDE_DROP_M) : gainM > MAX_RIDE_DROP_M) return 'lift';
  const isDownload = pass.lift.type !== 'drag' && pass.meanOffsetM <= MAX_DOWNLOAD_MEAN_OFFSET_M;
  return isDownload ? 'download' : null;
}

function findAllPasses(waypoints: readonly Waypoint[], range: IndexRange): Pass[] {
  return findVisits(waypoints, range).flatMap((visit) => findPasses(waypoints, visit));
}

/** Among parallel lifts, the best pass covers the most distance at the smallest offset. */
function scorePass({ progressM, coverage, meanOffsetM }: Pass): number {
  return (progressM * coverage) / (meanOffsetM + MAX_MEAN_OFFSET_M);
}

/** Rides along a mapped lift from one end to the other, uphill or downhill, in time order. */
export function detectMappedRides(waypoints: readonly Waypoint[], range: IndexRange): Span[] {
  const passes = findAllPasses(waypoints, range)
    .filter((pass) => pass.coverage >= MIN_COVERAGE)
    .sort((a, b) => scorePass(b) - scorePass(a));
  const rides: Span[] = [];
  for (const pass of passes) {
    const kind = classifyPass(waypoints, pass);
    if (!kind) continue;
    // Chained lifts overlap a little at their shared station.
    let { start, end } = pass;
    for (const ride of rides) {
      if (ride.start <= start && ride.end > start) start = ride.end;
      else if (ride.start > start && ride.start < end) end = ride.start;
    }
    if (end - start >= MIN_COVERAGE * (pass.end - pass.start)) {
      rides.push({ kind, start, end, lift: pass.lift });
    }
  }
  return rides.sort((a, b) => a.start - b.start);
}

/** The unfinished uphill ride that `range` ends in, if there is one. */
export function detectRideInProgress(
  waypoints: readonly Waypoint[],
  range: IndexRange,
): Span | null {
  const [pass] = findAllPasses(waypoints, range)
    .filter((candidate) => candidate.end >= range.end - 1)
    .filter((candidate) => candidate.progressM >= MIN_PROGRESS_IN_PROGRESS_M)
    .filter((candidate) => classifyPass(waypoints, candidate) === 'lift')
    .sort((a, b) => a.meanOffsetM - b.meanOffsetM);
  return pass ? { kind: 'lift', start: pass.start, end: range.end, lift: pass.lift } : null;
}
