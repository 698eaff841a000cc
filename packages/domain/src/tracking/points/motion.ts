import type { KeptPoints } from './KeptPoints';
import { calculateMedianOf3 } from './median';
import type { SlidingWindow } from './SlidingWindow';

/** Points further apart than this are on the two sides of a gap. */
export const MAX_POINT_INTERVAL_MS = 15_000;
export const MIN_MOVING_SPEED_MS = 1;

const SPEED_WINDOW_MS = 2_000;
/** The positions support a device speed up to this multiple of their own, plus the margin. */
const SUPPORT_RATIO = 1.5;
const SUPPORT_MARGIN_MS = 2;
const MAX_RESTING_PROGRESS_M = 0.5;

export const DRIFT_WINDOW_MS = 10_000;
/** Slower progress across the drift window is drift. Across a gap, a minute's worth is enough. */
const MIN_PROGRESS_SPEED_MS = 0.4;
const MAX_PROGRESS_DURATION_MS = 60_000;
const MIN_PROGRESS_PER_ACCURACY = 1.5;
/** Progress over the distance travelled. Jitter travels far and makes no progress. */
const MIN_STRAIGHTNESS = 0.25;

const MIN_SPIKE_STEP_M = 15;
const MAX_SPIKE_STRAIGHTNESS = 0.4;

function isSupported(deviceSpeedMs: number, positionSpeedMs: number): boolean {
  return deviceSpeedMs <= positionSpeedMs * SUPPORT_RATIO + SUPPORT_MARGIN_MS;
}

function getStepSpeedMs(kept: KeptPoints, index: number): number {
  return (kept.getPathM(index - 1, index) * 1000) / kept.getDurationMs(index - 1, index);
}

/** The median speed of the three steps around `index`, which one corrected position cannot raise. */
function getSustainedStepSpeedMs(kept: KeptPoints, index: number): number {
  const hasNeighbors =
    index > 1 &&
    index < kept.length - 1 &&
    kept.getDurationMs(index, index + 1) <= MAX_POINT_INTERVAL_MS;
  if (!hasNeighbors) return Infinity;
  return calculateMedianOf3(
    getStepSpeedMs(kept, index - 1),
    getStepSpeedMs(kept, index),
    getStepSpeedMs(kept, index + 1),
  );
}

/**
 * The device's speed where the positions support it, and otherwise the speed of the positions.
 * Phones report 0 on slow lifts, so 0 stands only where the position rests on one side of it.
 */
export function estimateSpeedMs(kept: KeptPoints, index: number): number {
  const { speedMs } = kept.points[index]!;
  if (speedMs && isSupported(speedMs, getStepSpeedMs(kept, index))) return speedMs;

  const start = kept.findWindowStart(index, SPEED_WINDOW_MS);
  const end = kept.findWindowEnd(index, SPEED_WINDOW_MS);
  if (speedMs === 0 && end > index) {
    const progressM = Math.min(kept.getChordM(start, index), kept.getChordM(index, end));
    if (progressM < MAX_RESTING_PROGRESS_M) return 0;
  }
  const positionSpeedMs = (kept.getChordM(start, end) * 1000) / kept.getDurationMs(start, end);
  return speedMs && isSupported(speedMs, positionSpeedMs)
    ? speedMs
    : Math.min(positionSpeedMs, getSustainedStepSpeedMs(kept, index));
}

function isLeap(kept: KeptPoints, start: number): boolean {
  return (
    kept.getPathM(start, start + 1) >= MIN_SPIKE_STEP_M &&
    kept.getDurationMs(start, start + 1) <= MAX_POINT_INTERVAL_MS
  );
}

/** Whether the position leaps to the point at `index` and straight back, as it does indoors. */
function isSpike(kept: KeptPoints, index: number): boolean {
  return (
    index > 0 &&
    index < kept.length - 1 &&
    isLeap(kept, index - 1) &&
    isLeap(kept, index) &&
    kept.getChordM(index - 1, index + 1) <
      MAX_SPIKE_STRAIGHTNESS * kept.getPathM(index - 1, index + 1)
  );
}

function isDrift(kept: KeptPoints, index: number, { start, end }: SlidingWindow): boolean {
  const progressM = kept.getChordM(start, end);
  const durationMs = Math.min(kept.getDurationMs(start, end), MAX_PROGRESS_DURATION_MS);
  if (progressM * 1000 < MIN_PROGRESS_SPEED_MS * durationMs) return true;

  const { points } = kept;
  if ((points[index]!.speedMs ?? 0) >= MIN_MOVING_SPEED_MS) return false;
  const accuracyM = Math.max(
    points[start]!.accuracyM ?? 0,
    points[index]!.accuracyM ?? 0,
    points[end]!.accuracyM ?? 0,
  );
  return (
    progressM < MIN_PROGRESS_PER_ACCURACY * accuracyM ||
    progressM < MIN_STRAIGHTNESS * kept.getPathM(start, end)
  );
}

/** Whether the step that ends at `index` is GPS error and no movement of the phone. */
export function isNoise(kept: KeptPoints, index: number, driftWindow: SlidingWindow): boolean {
  driftWindow.moveTo(index);
  return isDrift(kept, index, driftWindow) || isSpike(kept, index - 1) || isSpike(kept, index);
}
