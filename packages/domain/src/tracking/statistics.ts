import type { Span } from './segments/spans';
import type { Segment, SessionStats } from './types';

/** A session with a higher maximum speed is suspect. */
export const SUSPECT_SPEED_KMH = 130;

/** A segment with the values that the session's totals need. */
export interface MeasuredSegment {
  segment: Segment;
  span: Span;
  movingS: number;
  maxSpeedKmh: number;
}

export const EMPTY_STATS: SessionStats = {
  distanceM: 0,
  skiDistanceM: 0,
  durationS: 0,
  movingS: 0,
  maxSpeedKmh: 0,
  avgSpeedKmh: 0,
  verticalM: 0,
  liftCount: 0,
  runCount: 0,
};

export function roundSpeedKmh(speedKmh: number): number {
  return Math.round(speedKmh * 10) / 10;
}

export function calculateAvgSpeedKmh(distanceM: number, movingS: number): number {
  return movingS > 0 ? roundSpeedKmh((distanceM / movingS) * 3.6) : 0;
}

/** Returns `stats` with `segments` added. `durationS` is left to the caller. */
export function addSegmentStats(
  stats: SessionStats,
  segments: readonly MeasuredSegment[],
): SessionStats {
  const totals = { ...stats };
  for (const { segment, movingS, maxSpeedKmh } of segments) {
    if (segment.type === 'vehicle') continue;
    totals.distanceM += segment.distanceM;
    totals.movingS += Math.round(movingS);
    // Once there is a run, only runs set the maximum: the rest holds short drives and indoor noise.
    if (totals.runCount === 0) totals.maxSpeedKmh = Math.max(totals.maxSpeedKmh, maxSpeedKmh);
    if (segment.type === 'lift') totals.liftCount++;
    if (segment.type === 'run') {
      totals.maxSpeedKmh = Math.max(totals.runCount > 0 ? totals.maxSpeedKmh : 0, maxSpeedKmh);
      totals.runCount++;
      totals.skiDistanceM += segment.distanceM;
      totals.verticalM += segment.verticalM;
    }
  }
  totals.avgSpeedKmh = calculateAvgSpeedKmh(totals.distanceM, totals.movingS);
  return totals;
}
