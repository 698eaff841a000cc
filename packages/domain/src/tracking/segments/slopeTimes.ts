import type { Slope } from '../../trailMaps';
import type { MeasuredTrack } from '../points/MeasuredTrack';
import type { LineMatch } from '../trailIndex/LineIndex';
import type { SlopeTime } from '../types';
import { sumStepsM, type IndexRange } from './spans';

/** On a shorter slope, GPS error would decide the time. */
const MIN_TIMED_LENGTH_M = 200;
/** Each gate lies this far inside its end of the slope, past the place where skiers stand. */
const GATE_INSET_M = 50;
/** A timed skier stays this close to the slope's line for this share of the way. */
const MAX_FOLLOWED_OFFSET_M = 40;
const MIN_FOLLOWED_SHARE = 0.85;
/** A route shorter than this share of the distance between the gates took a shortcut. */
const MIN_SKIED_SHARE = 0.8;

interface Attempt {
  startT: number;
  start: number;
  followedM: number;
}

/** The time at which the skier had covered `fraction` of the step that ends at waypoint `index`. */
function findStepTime(
  { samples, waypoints }: MeasuredTrack,
  index: number,
  fraction: number,
): number {
  const from = waypoints[index - 1]!;
  const to = waypoints[index]!;
  const distanceM = from.totalDistanceM + fraction * (to.totalDistanceM - from.totalDistanceM);
  const { kept, totalDistancesM } = samples;
  let start = from.sampleIndex;
  while (start < to.sampleIndex - 1 && totalDistancesM[start + 1]! < distanceM) start++;
  const stepM = totalDistancesM[start + 1]! - totalDistancesM[start]!;
  const stepFraction = stepM > 0 ? (distanceM - totalDistancesM[start]!) / stepM : 0;
  return Math.round(kept.times[start]! + stepFraction * kept.getDurationMs(start, start + 1));
}

/** When the step that ends at waypoint `index` crosses the gate at `gateM` along a slope. */
function findCrossingTime(
  track: MeasuredTrack,
  index: number,
  match: LineMatch<Slope>,
  gateM: number,
): number | null {
  if (match.alongM < gateM) return null;
  const previousMatch = track.waypoints[index - 1]!.slopes.find(
    ({ feature }) => feature === match.feature,
  );
  if (!previousMatch || previousMatch.alongM >= gateM) return null;
  return findStepTime(
    track,
    index,
    (gateM - previousMatch.alongM) / (match.alongM - previousMatch.alongM),
  );
}

/** The times of the slopes that `run` follows from the top gate to the bottom gate. */
export function measureSlopeTimes(track: MeasuredTrack, run: IndexRange): SlopeTime[] {
  const slopeTimes: SlopeTime[] = [];
  const attempts = new Map<Slope, Attempt>();
  for (let index = run.start + 1; index <= run.end; index++) {
    const { slopes, stepM } = track.waypoints[index]!;
    for (const match of slopes) {
      const { feature: slope, lineLengthM, offsetM } = match;
      if (lineLengthM < MIN_TIMED_LENGTH_M) continue;
      let attempt = attempts.get(slope);
      if (!attempt) {
        const startT = findCrossingTime(track, index, match, GATE_INSET_M);
        if (startT === null) continue;
        attempt = { startT, start: index - 1, followedM: 0 };
        attempts.set(slope, attempt);
      }
      if (offsetM <= MAX_FOLLOWED_OFFSET_M) attempt.followedM += stepM;

      const endT = findCrossingTime(track, index, match, lineLengthM - GATE_INSET_M);
      if (endT === null) continue;
      attempts.delete(slope);
      const skiedM = sumStepsM(track.waypoints, { start: attempt.start, end: index });
      if (attempt.followedM < MIN_FOLLOWED_SHARE * skiedM) continue;
      if (skiedM < MIN_SKIED_SHARE * (lineLengthM - 2 * GATE_INSET_M)) continue;
      const durationS = Math.round((endT - attempt.startT) / 100) / 10;
      slopeTimes.push({
        slopeId: slope.id,
        slopeName: slope.name,
        startT: attempt.startT,
        endT,
        durationS,
      });
    }
  }
  return slopeTimes;
}
