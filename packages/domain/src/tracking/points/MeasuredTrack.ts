import type { TrailIndex } from '../trailIndex/TrailIndex';
import type { TimeRange, TrackPoint } from '../types';
import { PointFilter } from './PointFilter';
import { createNextSample, LOOKAHEAD_MS, type Sample } from './samples';
import { createWaypoint, isNextWaypoint, type Waypoint } from './waypoints';

/**
 * Runs the three per-point stages. Their newest results depend on points that have not arrived,
 * so `update` computes those again. Settled results never change.
 */
export class MeasuredTrack {
  readonly samples: Sample[] = [];
  readonly waypoints: Waypoint[] = [];
  settledWaypointCount = 0;
  private settledSampleCount = 0;
  private readonly filter = new PointFilter();

  constructor(private readonly trailIndex: TrailIndex) {}

  get lastPoint(): TrackPoint | null {
    return this.filter.points.at(-1) ?? null;
  }

  addPoint(point: TrackPoint): void {
    this.filter.addPoint(point);
  }

  update(pauses: readonly TimeRange[]): void {
    const { samples, waypoints } = this;
    const { points, confirmedCount } = this.filter;
    samples.length = this.settledSampleCount;
    waypoints.length = this.settledWaypointCount;
    while (samples.length < points.length) samples.push(createNextSample(points, samples, pauses));

    // A waypoint depends on the sample after it, so the last settled sample is examined again.
    for (let index = Math.max(0, this.settledSampleCount - 1); index < samples.length; index++) {
      const previous = waypoints[waypoints.length - 1];
      if (isNextWaypoint(samples, index, previous)) {
        waypoints.push(createWaypoint(samples, index, previous, this.trailIndex));
      }
    }

    const settledT = (points[confirmedCount - 1]?.t ?? -Infinity) - LOOKAHEAD_MS;
    while ((samples[this.settledSampleCount]?.t ?? Infinity) < settledT) this.settledSampleCount++;
    while (
      (waypoints[this.settledWaypointCount]?.sampleIndex ?? Infinity) <
      this.settledSampleCount - 1
    ) {
      this.settledWaypointCount++;
    }
  }
}
