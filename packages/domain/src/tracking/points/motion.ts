import { calculateDistanceM } from '../../geo';
import type { TrackPoint } from '../types';

export const MOTION_WINDOW_MS = 10_000;
/** Points further apart than this are on the two sides of a gap. */
export const MAX_POINT_INTERVAL_MS = 15_000;
const SPEED_WINDOW_MS = 2_000;
/** A device speed is supported up to this multiple of the positions' speed, plus the margin. */
const SPEED_SUPPORT_RATIO = 1.5;
const SPEED_SUPPORT_MARGIN_MS = 2;
/** Slower progress across the motion window is drift. */
const MIN_PROGRESS_SPEED_MS = 0.4;

function findWindowStart(points: readonly TrackPoint[], index: number, startT: number): number {
  let startIndex = index;
  while (startIndex > 0 && points[startIndex - 1]!.t >= startT) startIndex--;
  return startIndex;
}

function findWindowEnd(points: readonly TrackPoint[], index: number, endT: number): number {
  let endIndex = index;
  while (endIndex < points.length - 1 && points[endIndex + 1]!.t <= endT) endIndex++;
  return endIndex;
}

function calculateSpeedMs(from: TrackPoint, to: TrackPoint): number {
  return from === to ? 0 : (calculateDistanceM(from, to) * 1000) / (to.t - from.t);
}

/** The device's speed where the positions support it, and otherwise the speed of the positions. */
export function estimateSpeedMs(points: readonly TrackPoint[], index: number): number {
  const { t, speedMs } = points[index]!;
  const from = points[findWindowStart(points, Math.max(0, index - 1), t - SPEED_WINDOW_MS)]!;
  const to = points[findWindowEnd(points, index, t + SPEED_WINDOW_MS)]!;
  const positionSpeedMs = calculateSpeedMs(from, to);
  if (speedMs === null) return positionSpeedMs;
  const isSupported = speedMs <= positionSpeedMs * SPEED_SUPPORT_RATIO + SPEED_SUPPORT_MARGIN_MS;
  return isSupported ? speedMs : positionSpeedMs;
}

/** Whether the step that ends at `index` is GPS drift around a stationary phone. */
export function isDrift(points: readonly TrackPoint[], index: number): boolean {
  const { t } = points[index]!;
  const from = points[findWindowStart(points, index - 1, t - MOTION_WINDOW_MS)]!;
  const to = points[findWindowEnd(points, index, t + MOTION_WINDOW_MS)]!;
  const errorM = Math.max(from.accuracyM ?? 0, to.accuracyM ?? 0);
  const minProgressM = (MIN_PROGRESS_SPEED_MS * Math.min(to.t - from.t, 60_000)) / 1000;
  return calculateDistanceM(from, to) < Math.max(errorM, minProgressM);
}
