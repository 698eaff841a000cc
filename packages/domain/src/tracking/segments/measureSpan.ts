import type { MeasuredTrack } from '../points/MeasuredTrack';
import type { Waypoint } from '../points/waypoints';
import { calculateAvgSpeedKmh, roundSpeedKmh, type MeasuredSegment } from '../statistics';
import type { Segment, TimeRange } from '../types';
import { findLargestDrop } from './runs';
import { findMainSlope } from './mainSlope';
import { measureSlopeTimes } from './slopeTimes';
import { getGainM, type Span } from './spans';

/** A step that takes this long holds a wait. */
const MIN_WAIT_S = 20;

function findMaxSpeedKmh(waypoints: readonly Waypoint[], span: Span): number {
  if (span.kind !== 'run' && span.kind !== 'traverse') return 0;
  let maxSpeedKmh = 0;
  for (let index = span.start + 1; index <= span.end; index++) {
    maxSpeedKmh = Math.max(maxSpeedKmh, waypoints[index]!.heldSpeedKmh);
  }
  return roundSpeedKmh(maxSpeedKmh);
}

/** The times of `span`. A run or a ride leaves out a wait that lies within its first or last step. */
function findTimeRange(
  { waypoints, samples }: MeasuredTrack,
  { kind, start, end }: Span,
): TimeRange {
  const range = { startT: waypoints[start]!.t, endT: waypoints[end]!.t };
  if ((kind !== 'run' && kind !== 'lift') || end - start < 2) return range;
  const getSampleIndex = (index: number): number => waypoints[index]!.sampleIndex;
  if (waypoints[start + 1]!.stepS >= MIN_WAIT_S) {
    range.startT = samples.findDepartureTime(getSampleIndex(start), getSampleIndex(start + 1));
  }
  if (waypoints[end]!.stepS >= MIN_WAIT_S) {
    range.endT = samples.findArrivalTime(getSampleIndex(end - 1), getSampleIndex(end));
  }
  return range;
}

/** Stage 5: the figures and the names of one span. */
export function measureSpan(track: MeasuredTrack, span: Span): MeasuredSegment {
  const { waypoints } = track;
  const first = waypoints[span.start]!;
  const last = waypoints[span.end]!;
  const distanceM = Math.round(last.totalDistanceM - first.totalDistanceM);
  const movingS = last.totalMovingS - first.totalMovingS;
  const maxSpeedKmh = findMaxSpeedKmh(waypoints, span);
  const base = { ...findTimeRange(track, span), distanceM };

  function createSegment(): Segment {
    switch (span.kind) {
      case 'lift':
        return {
          type: 'lift',
          ...base,
          verticalM: Math.max(0, Math.round(getGainM(waypoints, span)) || 0),
          liftId: span.lift?.id ?? null,
          liftName: span.lift?.name ?? null,
          liftType: span.lift?.type ?? null,
        };
      case 'run': {
        const slope = findMainSlope(waypoints, span);
        return {
          type: 'run',
          ...base,
          verticalM: Math.round(-getGainM(waypoints, findLargestDrop(waypoints, span))),
          maxSpeedKmh,
          avgSpeedKmh: calculateAvgSpeedKmh(distanceM, movingS),
          slopeId: slope?.id ?? null,
          slopeName: slope?.name ?? null,
          difficulty: slope?.difficulty ?? null,
          slopeTimes: measureSlopeTimes(track, span),
        };
      }
      case 'idle':
      case 'vehicle':
        return { type: span.kind, ...base };
      default:
        return { type: 'other', ...base };
    }
  }

  return { segment: createSegment(), span, movingS, maxSpeedKmh };
}
