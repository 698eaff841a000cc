import type { Slope } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import { sumStepsM, type IndexRange } from './spans';

const MIN_MAIN_SLOPE_SHARE = 0.5;
/** Keeps a waypoint right on a slope's line from outweighing all the others. */
const OFFSET_BIAS_M = 20;

/** The slope that covers most of `run`. Of two that do, the one that is more often nearer. */
export function findMainSlope(waypoints: readonly Waypoint[], run: IndexRange): Slope | null {
  const tallies = new Map<Slope, { coveredM: number; score: number }>();
  for (let index = run.start + 1; index <= run.end; index++) {
    const { slopes, stepM } = waypoints[index]!;
    for (const { feature, offsetM } of slopes) {
      let tally = tallies.get(feature);
      if (!tally) tallies.set(feature, (tally = { coveredM: 0, score: 0 }));
      tally.coveredM += stepM;
      tally.score += stepM / (offsetM + OFFSET_BIAS_M);
    }
  }
  const minCoveredM = MIN_MAIN_SLOPE_SHARE * sumStepsM(waypoints, run);
  const candidates = [...tallies].filter(([, tally]) => tally.coveredM >= minCoveredM);
  return candidates.sort(([, a], [, b]) => b.score - a.score)[0]?.[0] ?? null;
}
