import { calculateDistanceM, type GeoPoint } from '../../geo';
import type { TrackPoint } from '../types';
import { KeptPoints } from './KeptPoints';

export const MAX_ACCURACY_M = 30;
const MAX_JUMP_SPEED_MS = 150 / 3.6;
/** No phone reports more often. The limit bounds the points in the later stages' time windows. */
const MIN_POINT_INTERVAL_MS = 100;
/** This many of the newest kept points can still turn out to be outliers. */
const REVOCABLE_POINT_COUNT = 3;
/** This many dropped points that agree with each other outvote the newest kept points. */
const QUORUM_POINT_COUNT = REVOCABLE_POINT_COUNT + 1;
/** First points this far from the next one are a position that the phone had cached. */
const CACHED_POSITION_DISTANCE_M = 3000;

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
  readonly kept = new KeptPoints();
  /** The first `confirmedCount` kept points never change. */
  confirmedCount = 0;
  /** The latest dropped jumps, as long as they agree with each other. */
  private rejectedPoints: TrackPoint[] = [];

  get lastPoint(): TrackPoint | null {
    return this.kept.length > 0 ? this.kept.points[this.kept.length - 1]! : null;
  }

  addPoint(point: TrackPoint): void {
    if (!hasValidCoordinates(point) || (point.accuracyM ?? 0) > MAX_ACCURACY_M) return;
    const { kept } = this;
    const last = kept.length - 1;
    if (last >= 0 && point.t < kept.times[last]! + MIN_POINT_INTERVAL_MS) return;
    kept.addPoint(point);
    if (last < 0) return;

    const stepM = kept.getPathM(last, last + 1);
    if (exceedsJumpSpeed(stepM, kept.getDurationMs(last, last + 1))) {
      kept.truncate(last + 1);
      this.rejectPoint(point);
      return;
    }
    if (this.confirmedCount === 0 && stepM > CACHED_POSITION_DISTANCE_M) {
      kept.truncate(0);
      kept.addPoint(point);
    }
    this.confirmPoints();
  }

  private confirmPoints(): void {
    this.confirmedCount = Math.max(this.confirmedCount, this.kept.length - REVOCABLE_POINT_COUNT);
    if (this.rejectedPoints.length > 0) this.rejectedPoints = [];
  }

  private rejectPoint(point: TrackPoint): void {
    const lastRejectedPoint = this.rejectedPoints.at(-1);
    if (lastRejectedPoint && point.t < lastRejectedPoint.t + MIN_POINT_INTERVAL_MS) return;
    if (lastRejectedPoint && isJump(lastRejectedPoint, point)) this.rejectedPoints = [];
    this.rejectedPoints.push(point);
    if (this.rejectedPoints.length === QUORUM_POINT_COUNT) this.acceptQuorum(this.rejectedPoints);
  }

  /** A jump from a confirmed point can remain. The next stage counts no distance across it. */
  private acceptQuorum(quorum: readonly TrackPoint[]): void {
    while (this.kept.length > this.confirmedCount && isJump(this.lastPoint!, quorum[0]!)) {
      this.kept.truncate(this.kept.length - 1);
    }
    quorum.forEach((point) => this.kept.addPoint(point));
    this.confirmPoints();
  }
}
