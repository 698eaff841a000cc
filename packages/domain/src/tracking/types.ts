import type { GeoPoint } from '../geo';
import type { Difficulty, LiftType } from '../trailMaps';

/** One GPS fix. Times in this module are epoch milliseconds, and an unknown value is `null`. */
export interface TrackPoint extends GeoPoint {
  t: number;
  altM: number | null;
  accuracyM: number | null;
  speedMs: number | null;
}

export interface TimeRange {
  startT: number;
  endT: number;
}

/** Everything that the analysis of a session depends on, apart from the trail maps. */
export interface Recording extends TimeRange {
  points: readonly TrackPoint[];
  pauses: readonly TimeRange[];
  trim: TimeRange | null;
}

interface SegmentBase extends TimeRange {
  distanceM: number;
}

export interface LiftRide extends SegmentBase {
  type: 'lift';
  verticalM: number;
  liftId: string | null;
  liftName: string | null;
  liftType: LiftType | null;
}

export interface SlopeTime extends TimeRange {
  slopeId: string;
  slopeName: string | null;
  durationS: number;
}

export interface Run extends SegmentBase {
  type: 'run';
  verticalM: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  slopeId: string | null;
  slopeName: string | null;
  difficulty: Difficulty | null;
  slopeTimes: SlopeTime[];
}

export interface TransitSegment extends SegmentBase {
  type: 'idle' | 'vehicle' | 'other';
}

export type Segment = LiftRide | Run | TransitSegment;

export interface SessionStats {
  distanceM: number;
  skiDistanceM: number;
  durationS: number;
  movingS: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  verticalM: number;
  liftCount: number;
  runCount: number;
}

export interface SessionAnalysis {
  stats: SessionStats;
  /** In time order, covering the trimmed session without overlap. */
  segments: Segment[];
  resortId: string | null;
  isSuspect: boolean;
}

/** A point that passed the filter, with its smoothed altitude and the speed that the analyser uses. */
export interface RoutePoint extends GeoPoint {
  t: number;
  altM: number | null;
  speedKmh: number;
}

export interface AnalyzedSession extends SessionAnalysis {
  route: RoutePoint[];
}
