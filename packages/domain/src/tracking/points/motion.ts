import { calculateDistanceM } from '../../geo';
import type { KeptPoint } from './PointFilter';

/** Points further apart than this are on the two sides of a gap. */
export const MAX_POINT_INTERVAL_MS = 15_000;
export const MIN_MOVING_SPEED_MS = 1;

const SPEED_WINDOW_MS = 2_000;
/** One speed supports another up to this multiple of itself, plus the margin. */
const SUPPORT_RATIO = 1.5;
const SUPPORT_MARGIN_MS = 2;

const DRIFT_WINDOW_MS = 10_000;
/** Slower progress across the drift window is drift. Across a gap, a minute's worth is enough. */
const MIN_PROGRESS_SPEED_MS = 0.4;
const MAX_PROGRESS_DURATION_MS = 60_000;
const MIN_PROGRESS_PER_ACCURACY = 1.5;
/** Progress over the distance travelled. Jitter travels far and makes no progress. */
const MIN_STRAIGHTNESS = 0.25;

const MIN_SPIKE_STEP_M = 15;
const MAX_SPIKE_STRAIGHTNESS = 0.4;

function findWindowStart(points: readonly KeptPoint[], index: number, startT: number): KeptPoint {
  let startIndex = index;
  while (startIndex > 0 && points[startIndex - 1]!.t >= startT) startIndex--;
  return points[startIndex]!;
}

function findWindowEnd(points: readonly KeptPoint[], index: number, endT: number): KeptPoint {
  let endIndex = index;
  while (endIndex < points.length - 1 && points[endIndex + 1]!.t <= endT) endIndex++;
  return points[endIndex]!;
}

function getSupportedSpeedMs(speedMs: number): number {
  return speedMs * SUPPORT_RATIO + SUPPORT_MARGIN_MS;
}

/**
 * The device's speed where the positions support it, and otherwise the speed of the positions.
 * A device speed of 0 is no measurement: phones report it on slow lifts.
 */
export function estimateSpeedMs(points: readonly KeptPoint[], index: number): number {
  const { t, speedMs } = points[index]!;
  const from = findWindowStart(points, index - 1, t - SPEED_WINDOW_MS);
  const to = findWindowEnd(points, index, t + SPEED_WINDOW_MS);
  const positionSpeedMs = (calculateDistanceM(from, to) * 1000) / (to.t - from.t);
  return speedMs && speedMs <= getSupportedSpeedMs(positionSpeedMs) ? speedMs : positionSpeedMs;
}

/** Whether the position leaps to `points[index]` and straight back, as it does indoors. */
function isSpike(points: readonly KeptPoint[], index: number): boolean {
  const point = points[index]!;
  if (point.stepM < MIN_SPIKE_STEP_M) return false;
  const before = points[index - 1]!;
  const after = points[index + 1];
  return (
    after !== undefined &&
    after.stepM >= MIN_SPIKE_STEP_M &&
    Math.max(point.t - before.t, after.t - point.t) <= MAX_POINT_INTERVAL_MS &&
    calculateDistanceM(before, after) < MAX_SPIKE_STRAIGHTNESS * (point.stepM + after.stepM)
  );
}

function isDrift(points: readonly KeptPoint[], index: number): boolean {
  const point = points[index]!;
  const from = findWindowStart(points, index - 1, point.t - DRIFT_WINDOW_MS);
  const to = findWindowEnd(points, index, point.t + DRIFT_WINDOW_MS);
  const progressM = calculateDistanceM(from, to);
  const durationMs = Math.min(to.t - from.t, MAX_PROGRESS_DURATION_MS);
  if (progressM * 1000 < MIN_PROGRESS_SPEED_MS * durationMs) return true;
  if ((point.speedMs ?? 0) >= MIN_MOVING_SPEED_MS) return false;

  const accuracyM = Math.max(from.accuracyM ?? 0, point.accuracyM ?? 0, to.accuracyM ?? 0);
  return (
    progressM < MIN_PROGRESS_PER_ACCURACY * accuracyM ||
    progressM < MIN_STRAIGHTNESS * (to.pathM - from.pathM)
  );
}

/** Whether the step that ends at `index` is GPS error and no movement of the phone. */
export function isNoise(points: readonly KeptPoint[], index: number): boolean {
  return isDrift(points, index) || isSpike(points, index - 1) || isSpike(points, index);
}
