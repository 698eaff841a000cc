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

export function hasValidCoordinates({ lat, lon }: GeoPoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export function isJump(from: TrackPoint, to: TrackPoint): boolean {
  return calculateDistanceM(from, to) > (MAX_JUMP_SPEED_MS * (to.t - from.t)) / 1000;
}

/** Stage 1: drops invalid, inaccurate, repeated and outlying points. */
export class PointFilter {
  readonly points: TrackPoint[] = [];
  /** The first `confirmedCount` points never change. */
  confirmedCount = 0;
  /** The latest dropped jumps, as long as they agree with each other. */
  private rejectedPoints: TrackPoint[] = [];

  addPoint(point: TrackPoint): void {
    if (!hasValidCoordinates(point) || (point.accuracyM ?? 0) > MAX_ACCURACY_M) return;
    const lastPoint = this.points[this.points.length - 1];
    if (lastPoint && point.t <= lastPoint.t) return;

    if (lastPoint && this.isCachedPosition(lastPoint, point) && !isJump(lastPoint, point)) {
      this.points.length = 0;
    } else if (lastPoint && isJump(lastPoint, point)) {
      this.rejectPoint(point);
      return;
    }
    this.keepPoint(point);
  }

  private isCachedPosition(lastPoint: TrackPoint, point: TrackPoint): boolean {
    return (
      this.confirmedCount === 0 && calculateDistanceM(lastPoint, point) > CACHED_POSITION_DISTANCE_M
    );
  }

  private keepPoint(point: TrackPoint): void {
    this.points.push(point);
    this.confirmedCount = Math.max(this.confirmedCount, this.points.length - REVOCABLE_POINT_COUNT);
    if (this.rejectedPoints.length > 0) this.rejectedPoints = [];
  }

  private rejectPoint(point: TrackPoint): void {
    const lastRejectedPoint = this.rejectedPoints.at(-1);
    if (lastRejectedPoint && point.t <= lastRejectedPoint.t) return;
    if (lastRejectedPoint && isJump(lastRejectedPoint, point)) this.rejectedPoints = [];
    this.rejectedPoints.push(point);
    if (this.rejectedPoints.length < QUORUM_POINT_COUNT) return;

    // A jump to a confirmed point can remain. The next stage counts no distance across it.
    const quorum = this.rejectedPoints;
    while (this.points.length > this.confirmedCount && isJump(this.points.at(-1)!, quorum[0]!)) {
      this.points.pop();
    }
    quorum.forEach((quorumPoint) => this.keepPoint(quorumPoint));
  }
}
