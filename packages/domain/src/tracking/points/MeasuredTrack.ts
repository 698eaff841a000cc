import type { Pauses } from '../Pauses';
import type { TrailIndex } from '../trailIndex/TrailIndex';
import type { TrackPoint } from '../types';
import { PointFilter } from './PointFilter';
import { LOOKAHEAD_MS, Samples } from './Samples';
import { createWaypoint, isNextWaypoint, type Waypoint } from './waypoints';

/**
 * Runs the three per-point stages. Their newest results depend on points that have not arrived,
 * so `update` computes those again. Settled results never change.
 */
export class MeasuredTrack {
  private readonly filter = new PointFilter();
  readonly samples = new Samples(this.filter.kept);
  readonly waypoints: Waypoint[] = [];
  private settledSampleCount = 0;
  settledWaypointCount = 0;

  constructor(
    private readonly trailIndex: TrailIndex,
    private readonly pauses: Pauses,
  ) {}

  get lastPoint(): TrackPoint | null {
    return this.filter.lastPoint;
  }

  /** Makes room for `pointCount` more points. */
  reserve(pointCount: number): void {
    this.filter.kept.reserve(this.filter.kept.length + pointCount);
  }

  addPoint(point: TrackPoint): void {
    this.filter.addPoint(point);
  }

  update(): void {
    this.samples.measureFrom(this.settledSampleCount, this.pauses);
    this.updateWaypoints();
    this.settleResults();
  }

  private updateWaypoints(): void {
    const { samples, waypoints } = this;
    waypoints.length = this.settledWaypointCount;
    let previous = waypoints.at(-1);
    // A waypoint depends on the sample after it, so the last settled sample is examined again.
    for (let index = Math.max(0, this.settledSampleCount - 1); index < samples.length; index++) {
      if (isNextWaypoint(samples, index, previous)) {
        previous = createWaypoint(samples, index, previous, this.trailIndex);
        waypoints.push(previous);
      }
    }
  }

  private settleResults(): void {
    const { kept, confirmedCount } = this.filter;
    if (confirmedCount === 0) return;
    const settledT = kept.times[confirmedCount - 1]! - LOOKAHEAD_MS;
    while (kept.times[this.settledSampleCount]! < settledT) this.settledSampleCount++;
    // The last sample is always a waypoint and never settled, which ends this loop.
    while (this.waypoints[this.settledWaypointCount]!.sampleIndex < this.settledSampleCount - 1) {
      this.settledWaypointCount++;
    }
  }
}
