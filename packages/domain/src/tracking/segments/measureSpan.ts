import type { MeasuredTrack } from '../points/MeasuredTrack';
import type { Waypoint } from '../points/waypoints';
import { calculateAvgSpeedKmh, roundSpeedKmh, type MeasuredSegment } from '../statistics';
import type { Segment } from '../types';
import { findLargestDrop } from './runs';
import { findMainSlope } from './mainSlope';
import { measureSlopeTimes } from './slopeTimes';
import { getGainM, type Span } from './spans';

function findMaxSpeedKmh(waypoints: readonly Waypoint[], span: Span): number {
  if (span.kind !== 'run' && span.kind !== 'traverse') return 0;
  let maxSpeedKmh = 0;
  for (let index = span.start + 1; index <= span.end; index++) {
    maxSpeedKmh = Math.max(maxSpeedKmh, waypoints[index]!.heldSpeedKmh);
  }
  return roundSpeedKmh(maxSpeedKmh);
}

/** Stage 5: the figures and the names of one span. */
export function measureSpan(track: MeasuredTrack, span: Span): MeasuredSegment {
  const { waypoints } = track;
  const first = waypoints[span.start]!;
  const last = waypoints[span.end]!;
  const distanceM = Math.round(last.totalDistanceM - first.totalDistanceM);
  const movingS = last.totalMovingS - first.totalMovingS;
  const maxSpeedKmh = findMaxSpeedKmh(waypoints, span);
  const base = { startT: first.t, endT: last.t, distanceM };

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
