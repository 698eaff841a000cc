import type { Waypoint } from './points/waypoints';
import type { MeasuredSegment } from './statistics';
import type { TrailIndex } from './trailIndex/TrailIndex';

/** A session further than this from every lift and slope has no resort. */
const MAX_RESORT_DISTANCE_M = 1000;

/** The resort with most of the session's vertical or, without any, the one that it started in. */
export function findResortId(
  waypoints: readonly Waypoint[],
  segments: readonly MeasuredSegment[],
  trailIndex: TrailIndex,
): string | null {
  const verticalMByResortId = new Map<string, number>();
  for (const { span } of segments.filter(({ segment }) => segment.type === 'run')) {
    // Away from any lift and slope, the vertical goes to the resort where the skier last was.
    let resortIds: readonly string[] = [];
    for (let index = span.start + 1; index <= span.end; index++) {
      const { slopes, lifts, altM } = waypoints[index]!;
      const feature = (slopes[0] ?? lifts[0])?.feature;
      if (feature) resortIds = trailIndex.getResortIds(feature);
      const dropM = waypoints[index - 1]!.altM - altM || 0;
      for (const resortId of resortIds) {
        verticalMByResortId.set(resortId, (verticalMByResortId.get(resortId) ?? 0) + dropM);
      }
    }
  }
  const [leader] = [...verticalMByResortId].sort(([, a], [, b]) => b - a);
  if (leader) return leader[0];

  for (const { segment, span } of segments) {
    if (segment.type === 'vehicle') continue;
    const resortId = trailIndex.findNearestResortId(waypoints[span.start]!, MAX_RESORT_DISTANCE_M);
    if (resortId) return resortId;
  }
  return null;
}
