import type { Segment, TimeRange } from './types';

/** A session whose points start or end within this time of its own ends has no idle time there. */
const MAX_EDGE_GAP_MS = 15_000;

/**
 * Covers `range` with `segments`, which are in time order, and with idle time between them.
 * Neighbours of one type are merged, runs and rides aside.
 */
export function createTimeline(segments: readonly Segment[], range: TimeRange): Segment[] {
  const timeline: Segment[] = [];

  function addSegment(segment: Segment): void {
    const previous = timeline.at(-1);
    if (previous?.type === segment.type && segment.type !== 'lift' && segment.type !== 'run') {
      previous.endT = segment.endT;
      previous.distanceM += segment.distanceM;
    } else {
      timeline.push({ ...segment });
    }
  }

  function addIdleTime(endT: number, maxIgnoredMs: number): void {
    const startT = timeline.at(-1)?.endT ?? range.startT;
    if (endT - startT > maxIgnoredMs) addSegment({ type: 'idle', startT, endT, distanceM: 0 });
  }

  for (const segment of segments) {
    addIdleTime(segment.startT, timeline.length === 0 ? MAX_EDGE_GAP_MS : 0);
    addSegment(segment);
  }
  addIdleTime(range.endT, timeline.length === 0 ? 0 : MAX_EDGE_GAP_MS);
  if (timeline.length > 0) {
    timeline[0]!.startT = range.startT;
    timeline.at(-1)!.endT = range.endT;
  }
  return timeline;
}
