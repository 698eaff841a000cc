import { Pauses } from './Pauses';
import { MeasuredTrack } from './points/MeasuredTrack';
import { findResortId } from './resort';
import { classifyWaypoints } from './segments/classifyWaypoints';
import { detectUnfinishedRide } from './segments/mappedRides';
import { measureSpan } from './segments/measureSpan';
import { isStop, type Span } from './segments/spans';
import {
  addSegmentStats,
  EMPTY_STATS,
  SUSPECT_SPEED_KMH,
  type MeasuredSegment,
} from './statistics';
import { createTimeline } from './timeline';
import type { TrailIndex } from './trailIndex/TrailIndex';
import type {
  AnalyzedSession,
  RoutePoint,
  Run,
  SessionAnalysis,
  Segment,
  SessionStats,
  TimeRange,
  TrackPoint,
} from './types';

/** Segments are settled at a checkpoint, after at least this many further waypoints. */
const MIN_CHECKPOINT_INTERVAL = 48;
/** The current speed is 0 once the last point is older than this. */
const MAX_SPEED_AGE_MS = 15_000;
/** Above the speed of a queue and of GPS drift. */
const MAX_IDLE_SPEED_KMH = 5;

export interface LiveSnapshot {
  stats: SessionStats;
  currentSpeedKmh: number;
  /** The newest point that passed the filter. */
  lastPoint: TrackPoint | null;
  /** A lift ride shows here near its start, before it counts in `stats`. */
  currentSegment: Segment | null;
  /** The latest run before `currentSegment`. */
  lastRun: Run | null;
  /** The session's `startT` until the skier moves. */
  lastMovementT: number;
}

function sortByTime(points: readonly TrackPoint[]): readonly TrackPoint[] {
  const isSorted = points.every(({ t }, index) => index === 0 || t >= points[index - 1]!.t);
  return isSorted ? points : points.filter(({ t }) => !Number.isNaN(t)).sort((a, b) => a.t - b.t);
}

/**
 * The incremental analysis of one session. Segments up to the last finished lift ride are settled,
 * and only the open ones after it are classified again, so a point costs the same all day.
 * Checkpoints depend on the points alone, so batches and snapshots never change a result.
 */
export class SessionAnalyzer {
  private readonly track: MeasuredTrack;
  private readonly pauses = new Pauses();
  private readonly settledSegments: MeasuredSegment[] = [];
  private settledStats = EMPTY_STATS;
  /** Indexes of waypoints. */
  private openStart = 0;
  private nextCheckpoint = MIN_CHECKPOINT_INTERVAL;

  constructor(
    private readonly startT: number,
    private readonly trailIndex: TrailIndex,
  ) {
    this.track = new MeasuredTrack(trailIndex, this.pauses);
  }

  /** `points` can be in any order. Those before the session, in a pause or after `endT` are dropped. */
  addPoints(points: readonly TrackPoint[], endT = Infinity): void {
    this.track.reserve(points.length);
    for (const point of sortByTime(points)) {
      const { t } = point;
      if (t >= this.startT && t <= endT && !this.pauses.overlaps(t, t)) this.track.addPoint(point);
    }
  }

  /** To restore a session, call `pause` and `resume` for each pause and then add the points. */
  pause(t: number): void {
    this.pauses.start(t);
  }

  resume(t: number): void {
    this.pauses.end(t);
  }

  getSnapshot(nowT: number): LiveSnapshot {
    const openSegments = this.update();
    const { lastPoint, samples } = this.track;
    const hasSpeed = lastPoint && nowT - lastPoint.t <= MAX_SPEED_AGE_MS && !this.pauses.isPaused;
    const currentSpeedKmh = hasSpeed ? samples.speedsKmh[samples.length - 1]! : 0;
    const currentSegment = this.findCurrentSegment(openSegments, currentSpeedKmh);
    const isLastRun = ({ segment }: MeasuredSegment): boolean =>
      segment.type === 'run' && segment !== currentSegment;
    const lastRun = openSegments.findLast(isLastRun) ?? this.settledSegments.findLast(isLastRun);
    return {
      stats: this.calculateStats(openSegments, nowT),
      currentSpeedKmh,
      lastPoint,
      currentSegment,
      lastRun: lastRun?.segment.type === 'run' ? lastRun.segment : null,
      lastMovementT: this.findLastMovementT(),
    };
  }

  /** Every kept point, with its smoothed altitude and its speed. */
  createRoute(): RoutePoint[] {
    this.track.update();
    return this.track.samples.createRoute();
  }

  /** The complete analysis of the session if it ended at `endT`. More points can follow. */
  getAnalysis(endT: number): AnalyzedSession {
    return { ...this.getAnalysisWithoutRoute(endT), route: this.createRoute() };
  }

  getAnalysisWithoutRoute(endT: number): SessionAnalysis {
    const openSegments = this.update();
    const measuredSegments = [...this.settledSegments, ...openSegments];
    const segments = measuredSegments.map(({ segment }) => segment);
    const stats = this.calculateStats(openSegments, endT);
    return {
      stats,
      segments: createTimeline(segments, this.getTimeRange(endT)),
      resortId: findResortId(this.track.waypoints, measuredSegments, this.trailIndex),
      isSuspect: stats.maxSpeedKmh > SUSPECT_SPEED_KMH,
    };
  }

  /** Processes the points added since the last call, and returns the open segments. */
  private update(): MeasuredSegment[] {
    this.track.update();
    while (this.nextCheckpoint < this.track.settledWaypointCount) this.settleSegments();
    const { waypoints } = this.track;
    return this.classifyOpenRange(waypoints.length - 1).map((span) =>
      measureSpan(this.track, span),
    );
  }

  private classifyOpenRange(end: number): Span[] {
    return classifyWaypoints(this.track.waypoints, { start: this.openStart, end }, this.trailIndex);
  }

  private settleSegments(): void {
    const checkpoint = this.nextCheckpoint;
    const spans = this.classifyOpenRange(checkpoint);
    // Once a run follows a ride, no later point can extend the ride or change what precedes it.
    const lastRunIndex = spans.findLastIndex(({ kind }) => kind === 'run');
    const lastRideIndex = spans.findLastIndex(
      ({ kind }, index) => kind === 'lift' && index < lastRunIndex,
    );
    const segments = spans.slice(0, lastRideIndex + 1).map((span) => measureSpan(this.track, span));
    this.settledSegments.push(...segments);
    this.settledStats = addSegmentStats(this.settledStats, segments);
    this.openStart = spans[lastRideIndex]?.end ?? this.openStart;
    // The interval grows with the open range, which keeps a day without lifts linear in time.
    this.nextCheckpoint += Math.max(MIN_CHECKPOINT_INTERVAL, (checkpoint - this.openStart) >> 1);
  }

  private getTimeRange(endT: number): TimeRange {
    return { startT: this.startT, endT: Math.max(endT, this.track.lastPoint?.t ?? this.startT) };
  }

  private calculateStats(openSegments: readonly MeasuredSegment[], endT: number): SessionStats {
    return {
      ...addSegmentStats(this.settledStats, openSegments),
      durationS: this.pauses.calculateRecordingS(this.getTimeRange(endT)),
    };
  }

  private findCurrentSegment(
    openSegments: readonly MeasuredSegment[],
    speedKmh: number,
  ): Segment | null {
    const last = openSegments.at(-1);
    if (!last || last.segment.type === 'lift') return last?.segment ?? null;
    const { waypoints } = this.track;
    const ride = detectUnfinishedRide(waypoints, { start: last.span.start, end: last.span.end });
    if (ride) return measureSpan(this.track, ride).segment;
    // A movement is classified as idle until it is long enough to be a traverse or a run.
    const isDeparting = last.segment.type === 'idle' && speedKmh > MAX_IDLE_SPEED_KMH;
    return isDeparting ? { ...last.segment, type: 'other' } : last.segment;
  }

  private findLastMovementT(): number {
    const lastMovement = this.track.waypoints.findLast(
      (waypoint) => waypoint.stepS > 0 && !waypoint.followsBreak && !isStop(waypoint),
    );
    return lastMovement?.t ?? this.startT;
  }
}
