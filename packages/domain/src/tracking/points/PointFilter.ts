import { calculateDistanceM, type GeoPoint } from '../../geo';
import type { TrackPoint } from '../types';

export const MAX_ACCURACY_M = 30;
const MAX_JUMP_SPEED_MS = 150 / 3.6;
/** This many of the newest kept points can still turn out to be outliers. */
const REVOCABLE_POINT_COUNT = 3;
/** This many dropped points that agree with each other outvote the newest kept points. */
const QUORUM_POINT_COUNT = REVOCABLE_POINT_COUNT + 1;
/** First points this far from the next one are a position that the phone had cached. */
const CACHED_POSITION_DISTANCE_M = 3000;

export interface KeptPoint extends TrackPoint {
  /** The distance from the previous kept point, and the sum of those distances so far. */
  stepM: number;
  pathM: number;
}

export function hasValidCoordinates({ lat, lon }: GeoPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export function exceedsJumpSpeed(distanceM: number, durationMs: number): boolean {
  return distanceM * 1000 > MAX_JUMP_SPEED_MS * durationMs;
}

function isJump(from: TrackPoint, to: TrackPoint): boolean {
  return exceedsJumpSpeed(calculateDistanceM(from, to), to.t - from.t);
}

/** Stage 1: drops invalid, inaccurate, repeated and outlying points. */
export class PointFilter {
  readonly points: KeptPoint[] = [];
  /** The first `confirmedCount` points never change. */
  confirmedCount = 0;
  /** The latest dropped jumps, as long as they agree with each other. */
  private rejectedPoints: TrackPoint[] = [];

  addPoint(point: TrackPoint): void {
    if (!hasValidCoordinates(point) || (point.accuracyM ?? 0) > MAX_ACCURACY_M) return;
    const lastPoint = this.points[this.points.length - 1];
    if (!lastPoint) return this.keepPoint(point, 0);
    if (point.t <= lastPoint.t) return;

    const stepM = calculateDistanceM(lastPoint, point);
    if (exceedsJumpSpeed(stepM, point.t - lastPoint.t)) return this.rejectPoint(point);
    if (this.confirmedCount === 0 && stepM > CACHED_POSITION_DISTANCE_M) {
      this.points.length = 0;
      return this.keepPoint(point, 0);
    }
    this.keepPoint(point, stepM);
  }

  private keepPoint({ t, lat, lon, altM, accuracyM, speedMs }: TrackPoint, stepM: number): void {
    const pathM = (this.points[this.points.length - 1]?.pathM ?? 0) + stepM;
    this.points.push({ t, lat, lon, altM, accuracyM, speedMs, stepM, pathM });
    this.confirmedCount = Math.max(this.confirmedCount, this.points.length - REVOCABLE_POINT_COUNT);
    if (this.rejectedPoints.length > 0) this.rejectedPoints = [];
  }

  private rejectPoint(point: TrackPoint): void {
    const lastRejectedPoint = this.rejectedPoints.at(-1);
    if (lastRejectedPoint && point.t <= lastRejectedPoint.t) return;
    if (lastRejectedPoint && isJump(lastRejectedPoint, point)) this.rejectedPoints = [];
    this.rejectedPoints.push(point);
    if (this.rejectedPoints.length === QUORUM_POINT_COUNT) this.acceptQuorum(this.rejectedPoints);
  }

  /** A jump from a confirmed point can remain. The next stage counts no distance across it. */
  private acceptQuorum(quorum: readonly TrackPoint[]): void {
    while (this.points.length > this.confirmedCount && isJump(this.points.at(-1)!, quorum[0]!)) {
      this.points.pop();
    }
    for (const point of quorum) {
      const lastPoint = this.points.at(-1);
      this.keepPoint(point, lastPoint ? calculateDistanceM(lastPoint, point) : 0);
    }
  }
}
