import type { Lift } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import type { LineMatch } from '../trailIndex/LineIndex';
import { findLegs, isStop, type IndexRange } from './spans';

/** A visit to a lift's line survives this many waypoints away from it, such as position spikes. */
const MAX_STRAY_WAYPOINT_COUNT = 4;
/** Moving this far back along the line ends a pass. */
const MIN_REVERSAL_M = 25;
/** The share of a step's length that goes along the line, once the skier is on the lift. */
const MIN_STEP_ALIGNMENT = 0.7;

/** Consecutive waypoints near one lift: their indexes and their matches. */
interface Visit {
  indexes: number[];
  matches: LineMatch<Lift>[];
}

/** A movement in one direction along the line of a lift. */
export interface Pass extends IndexRange {
  lift: Lift;
  isTowardTop: boolean;
  progressM: number;
  /** The share of the line that the pass covers. */
  coverage: number;
  meanOffsetM: number;
}

function findVisits(waypoints: readonly Waypoint[], range: IndexRange): Visit[] {
  const visits: Visit[] = [];
  const latestVisits = new Map<Lift, Visit>();
  for (let index = range.start; index <= range.end; index++) {
    for (const match of waypoints[index]!.lifts) {
      let visit = latestVisits.get(match.feature);
      if (!visit || index - visit.indexes.at(-1)! - 1 > MAX_STRAY_WAYPOINT_COUNT) {
        visit = { indexes: [], matches: [] };
        latestVisits.set(match.feature, visit);
        visits.push(visit);
      }
      visit.indexes.push(index);
      visit.matches.push(match);
    }
  }
  return visits;
}

/** `leg` is a range of positions in `visit`. */
function createPass(
  waypoints: readonly Waypoint[],
  { indexes, matches }: Visit,
  leg: IndexRange,
): Pass {
  const getProgressM = (start: number, end: number): number =>
    matches[end]!.alongM - matches[start]!.alongM;
  // The queue and the exit move along the line too, but slowly or sideways.
  const isRidden = (position: number): boolean => {
    const waypoint = waypoints[indexes[position]!]!;
    const stepProgressM = Math.abs(getProgressM(position - 1, position));
    return !isStop(waypoint) && stepProgressM >= MIN_STEP_ALIGNMENT * waypoint.stepM;
  };
  let { start, end } = leg;
  while (start < end - 1 && !isRidden(start + 1)) start++;
  while (end > start + 1 && !isRidden(end)) end--;

  let offsetSumM = 0;
  for (let position = start; position <= end; position++) offsetSumM += matches[position]!.offsetM;
  const { feature: lift, lineLengthM } = matches[0]!;
  const legProgressM = getProgressM(leg.start, leg.end);
  return {
    start: indexes[start]!,
    end: indexes[end]!,
    lift,
    isTowardTop: legProgressM > 0,
    progressM: Math.abs(getProgressM(start, end)),
    coverage: Math.abs(legProgressM) / lineLengthM,
    meanOffsetM: offsetSumM / (end - start + 1),
  };
}

export function findPasses(waypoints: readonly Waypoint[], range: IndexRange): Pass[] {
  return findVisits(waypoints, range).flatMap((visit) =>
    findLegs(
      { start: 0, end: visit.matches.length - 1 },
      (position) => visit.matches[position]!.alongM,
      MIN_REVERSAL_M,
    ).map((leg) => createPass(waypoints, visit, leg)),
  );
}
