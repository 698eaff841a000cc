import type { Slope } from '../../trailMaps';
import type { Waypoint } from '../points/waypoints';
import type { SlopeTime } from '../types';
import { sumStepsM, type IndexRange } from './spans';

const MIN_MAIN_SLOPE_SHARE = 0.5;
/** Each gate lies this far inside its end of the slope, or a tenth of a short slope's length. */
const GATE_INSET_M = 50;
const MAX_GATE_INSET_SHARE = 0.1;
/** The share of the distance between the gates that a timed skier spends on the slope. */
const MIN_FOLLOWED_SHARE = 0.9;

/** The slope that covers most of `run`. Of two that do, the one that is more often nearer. */
export function findMainSlope(waypoints: readonly Waypoint[], run: IndexRange): Slope | null {
  const tallies = new Map<Slope, { coveredM: number; score: number }>();
  for (let index = run.start + 1; index <= run.end; index++) {
    const { slopes, stepM } = waypoints[index]!;
    for (const { feature, offsetM } of slopes) {
      let tally = tallies.get(feature);
      if (!tally) tallies.set(feature, (tally = { coveredM: 0, score: 0 }));
      tally.coveredM += stepM;
      tally.score += stepM / (offsetM + 20);
    }
  }
  const minCoveredM = MIN_MAIN_SLOPE_SHARE * sumStepsM(waypoints, run);
  const candidates = [...tallies].filter(([, tally]) => tally.coveredM >= minCoveredM);
  return candidates.sort(([, a], [, b]) => b.score - a.score)[0]?.[0] ?? null;
}

interface Attempt {
  startT: number;
  startIndex: number;
  followedM: number;
}

/** The times of the slopes that `run` follows from the top gate to the bottom gate. */
export function measureSlopeTimes(waypoints: readonly Waypoint[], run: IndexRange): SlopeTime[] {
  const slopeTimes: SlopeTime[] = [];
  const attempts = new Map<Slope, Attempt>();
  for (let index = run.start + 1; index <= run.end; index++) {
    const from = waypoints[index - 1]!;
    const to = waypoints[index]!;
    for (const { feature: slope, alongM, lineLengthM } of to.slopes) {
      const fromAlongM = from.slopes.find((match) => match.feature === slope)?.alongM;
      if (fromAlongM === undefined) continue;
      const getCrossingT = (gateM: number): number | null =>
        fromAlongM < gateM && alongM >= gateM
          ? Math.round(from.t + ((to.t - from.t) * (gateM - fromAlongM)) / (alongM - fromAlongM))
          : null;

      const insetM = Math.min(GATE_INSET_M, MAX_GATE_INSET_SHARE * lineLengthM);
      const startT = getCrossingT(insetM);
      if (startT !== null) attempts.set(slope, { startT, startIndex: index - 1, followedM: 0 });
      const attempt = attempts.get(slope);
      if (!attempt) continue;
      attempt.followedM += to.stepM;

      const endT = getCrossingT(lineLengthM - insetM);
      if (endT === null) continue;
      attempts.delete(slope);
      const skiedM = sumStepsM(waypoints, { start: attempt.startIndex, end: index });
      if (attempt.followedM < MIN_FOLLOWED_SHARE * skiedM) continue;
      slopeTimes.push({
        slopeId: slope.id,
        slopeName: slope.name,
        startT: attempt.startT,
        endT,
        durationS: Math.round((endT - attempt.startT) / 100) / 10,
      });
    }
  }
  return slopeTimes;
}
