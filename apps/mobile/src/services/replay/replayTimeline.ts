import { interpolatePoint } from '@traccia/domain/geo';
import { MINUTE_MS } from '@traccia/domain/time';
import {
  findRouteIndex,
  sliceRoute,
  type AnalyzedSession,
  type RoutePoint,
  type Segment,
} from '@traccia/domain/tracking';

/** A gap in the recording, such as a lift ride without points, plays for at most this long. */
const MAX_STEP_MS = MINUTE_MS;

interface Keyframe {
  /** The position in the replay, in milliseconds from its start at 1×. */
  t: number;
  point: RoutePoint;
  segment: Segment;
}

export interface ReplayTimeline {
  /** At least two. */
  keyframes: Keyframe[];
  durationMs: number;
}

export interface ReplayFrame extends RoutePoint {
  segment: Segment;
}

/**
 * Lays the movement of a day, or of the run that starts at `runStartT`, end to end: no idle
 * segment, no drive and no stop on a slope. Returns `null` when nothing moves.
 */
export function createReplayTimeline(
  sessions: readonly Pick<AnalyzedSession, 'route' | 'segments'>[],
  runStartT?: number,
): ReplayTimeline | null {
  const isPlayed = ({ type, startT }: Segment): boolean =>
    runStartT === undefined ? type !== 'idle' && type !== 'vehicle' : startT === runStartT;

  const keyframes: Keyframe[] = [];
  let durationMs = 0;
  for (const { route, segments } of sessions) {
    for (const segment of segments.filter(isPlayed)) {
      const points = sliceRoute(route, segment);
      points.forEach((point, index) => {
        const previous = points[index - 1];
        if (previous?.speedKmh === 0 && point.speedKmh === 0) return;
        if (previous) durationMs += Math.min(point.t - previous.t, MAX_STEP_MS);
        // A single point can exceed the run's maximum, which has to hold over three.
        const maxSpeedKmh =
          segment.type === 'run' && segment.maxSpeedKmh > 0 ? segment.maxSpeedKmh : Infinity;
        keyframes.push({
          t: durationMs,
          point: { ...point, speedKmh: Math.min(point.speedKmh, maxSpeedKmh) },
          segment,
        });
      });
    }
  }
  return durationMs > 0 ? { keyframes, durationMs } : null;
}

/** The skier at `positionMs`, which is from 0 to the timeline's duration. */
export function getReplayFrame({ keyframes }: ReplayTimeline, positionMs: number): ReplayFrame {
  const index = Math.max(1, findRouteIndex(keyframes, positionMs));
  const [from, to] = [keyframes[index - 1]!, keyframes[index]!];
  const fraction = to.t > from.t ? (positionMs - from.t) / (to.t - from.t) : 1;
  const interpolate = (start: number, end: number): number => start + (end - start) * fraction;
  const { altM } = to.point;
  return {
    ...interpolatePoint(from.point, to.point, fraction),
    t: interpolate(from.point.t, to.point.t),
    altM: altM === null ? null : interpolate(from.point.altM ?? altM, altM),
    speedKmh: interpolate(from.point.speedKmh, to.point.speedKmh),
    segment: to.segment,
  };
}

/** The highest speed around each of `count` evenly spaced positions, so that no peak is lost. */
export function sampleSpeeds(timeline: ReplayTimeline, count: number): number[] {
  const intervalMs = timeline.durationMs / (count - 1);
  const speedsKmh = Array.from(
    { length: count },
    (_, index) =>
      getReplayFrame(timeline, Math.min(index * intervalMs, timeline.durationMs)).speedKmh,
  );
  for (const { t, point } of timeline.keyframes) {
    const index = Math.round(t / intervalMs);
    speedsKmh[index] = Math.max(speedsKmh[index]!, point.speedKmh);
  }
  return speedsKmh;
}
