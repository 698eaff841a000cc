import type { Segment, TimeRange } from './types';

/** A session whose points start or end within this time of its own ends has no idle time there. */
const MAX_EDGE_GAP_MS = 15_000;

function createIdleSegment(startT: number, endT: number): Segment {
  return { type: 'idle', startT, endT, distanceM: 0 };
}

/** Extends adjacent `segments` to cover `range`, and merges equal neighbours that have no name. */
export function createTimeline(segments: readonly Segment[], range: TimeRange): Segment[] {
  const firstT = segments[0]?.startT ?? range.endT;
  const lastT = segments.at(-1)?.endT ?? range.endT;
  const paddedSegments = [...segments];
  if (firstT - range.startT > (segments.length > 0 ? MAX_EDGE_GAP_MS : 0)) {
    paddedSegments.unshift(createIdleSegment(range.startT, firstT));
  }
  if (range.endT - lastT > MAX_EDGE_GAP_MS)
    paddedSegments.push(createIdleSegment(lastT, range.endT));

  const timeline: Segment[] = [];
  for (const segment of paddedSegments) {
    const previous = timeline.at(-1);
    if (previous?.type === segment.type && segment.type !== 'lift' && segment.type !== 'run') {
      previous.endT = segment.endT;
      previous.distanceM += segment.distanceM;
    } else {
      timeline.push({ ...segment });
    }
  }
  if (timeline.length > 0) {
    timeline[0]!.startT = range.startT;
    timeline.at(-1)!.endT = range.endT;
  }
  return timeline;
}
