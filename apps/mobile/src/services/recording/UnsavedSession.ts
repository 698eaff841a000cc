import { calculateBounds, type GeoBounds, type GeoPoint } from '@traccia/domain/geo';
import { HOUR_MS, MINUTE_MS } from '@traccia/domain/time';
import {
  createTrailIndex,
  hasValidCoordinates,
  MAX_ACCURACY_M,
  MAX_TRACK_POINT_COUNT,
  roundTrackPoint,
  type TrackPoint,
} from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import type { LocationBatch } from '../../platform/location';
import type { KeyValueStorage } from '../../platform/storage';
import type { RecordingState, RecordingStatus, SessionSummary } from '../../store/recordingStore';
import { createSummary } from './createSummary';
import { LiveAnalysis } from './LiveAnalysis';
import {
  createRecording,
  getLastActiveT,
  getSessionTime,
  isPausedAt,
  type RecordingHeader,
  type StopReason,
} from './recordingHeader';
import { SessionWriter, type StoredSession } from './recordingStorage';

export const AUTO_STOP_TIMEOUT_MS = 2 * HOUR_MS;
/** A relaunch that is quicker than this leaves no gap worth recording. */
const MIN_GAP_MS = MINUTE_MS;
/** Times that differ by less than this count as read from the same clock. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;
const POINT_INTERVAL_MS = 1000;

/** One session from Start until Save or Discard. Changes stay in memory until `write`. */
export class UnsavedSession {
  header: RecordingHeader;
  trailMaps: readonly TrailMap[] = [];
  /** Set for a session that was read from storage, until the location task is known to run. */
  isInterrupted = false;
  hasStorageError = false;

  private readonly points: TrackPoint[];
  private readonly writer: SessionWriter;
  private readonly isDamaged: boolean;
  private trailIndex = createTrailIndex([]);
  private lastReceivedPoint: TrackPoint | null = null;
  private cachedAnalysis: LiveAnalysis | null = null;
  private cachedSummary: SessionSummary | null = null;

  constructor(storage: KeyValueStorage, stored: StoredSession) {
    this.header = stored.header;
    this.points = stored.points;
    this.isDamaged = stored.isDamaged;
    this.writer = new SessionWriter(storage, stored);
  }

  get status(): RecordingStatus {
    if (this.header.stop) return 'stopped';
    if (this.header.pausedT !== null) return 'paused';
    return this.isInterrupted ? 'interrupted' : 'recording';
  }

  /** The newest point that passed the filter. */
  get lastPoint(): TrackPoint | null {
    return this.analysis.state.lastPoint;
  }

  private get analysis(): LiveAnalysis {
    this.cachedAnalysis ??= new LiveAnalysis(this.header, this.points, this.trailIndex);
    return this.cachedAnalysis;
  }

  private get autoStopT(): number {
    return this.analysis.state.lastMovementT + AUTO_STOP_TIMEOUT_MS;
  }

  private get lastActiveT(): number {
    return getLastActiveT(this.header, this.points.at(-1));
  }

  /** `clockT` is the phone's time when `batch` arrived. */
  addBatch(batch: LocationBatch, clockT: number): void {
    const sortedPoints = batch.points
      .filter(hasValidCoordinates)
      .map(roundTrackPoint)
      .sort((a, b) => a.t - b.t);
    this.updateClockOffset(sortedPoints, clockT);
    const receivedPoints = sortedPoints.map((point) => ({
      ...point,
      t: getSessionTime(this.header, point.t),
    }));
    const newestPoint = receivedPoints.at(-1);
    if (newestPoint && newestPoint.t > (this.lastReceivedPoint?.t ?? 0))
      this.lastReceivedPoint = newestPoint;

    if (newestPoint && this.status === 'paused') this.isInterrupted = false;

    let remainingPoints = this.selectNewPoints(receivedPoints);
    if (remainingPoints[0] && remainingPoints[0].t < this.autoStopT) {
      this.endInterruption(remainingPoints[0].t);
      if (batch.hasMockLocation && !this.header.hasMockLocation)
        this.updateHeader({ hasMockLocation: true });
    }
    // Movement postpones the automatic stop, so a long batch is added one timeout at a time.
    while (remainingPoints[0] && remainingPoints[0].t < this.autoStopT) {
      const { autoStopT } = this;
      const points = remainingPoints.filter(({ t }) => t < autoStopT);
      this.analysis.addPoints(points);
      for (const point of points) this.points.push(point);
      remainingPoints = remainingPoints.slice(points.length);
    }
  }

  pause(t: number): void {
    const pausedT = this.isInterrupted ? this.lastActiveT : Math.max(t, this.lastActiveT);
    this.analysis.pause(pausedT);
    this.updateHeader({ pausedT });
  }

  resume(t: number): void {
    const { pausedT, pauses } = this.header;
    if (pausedT === null) return this.endInterruption(t);
    const endT = Math.max(t, pausedT);
    this.analysis.resume(endT);
    this.updateHeader({ pausedT: null, pauses: [...pauses, { startT: pausedT, endT }] });
    this.isInterrupted = false;
  }

  findAutomaticStopReason(t: number): 'noMovement' | 'pointLimit' | null {
    if (this.points.length >= MAX_TRACK_POINT_COUNT) return 'pointLimit';
    return t >= this.autoStopT ? 'noMovement' : null;
  }

  stop(reason: StopReason, t: number): void {
    this.updateHeader({ stop: { reason, endT: this.findEndT(reason, t) } });
    this.cachedAnalysis = null;
  }

  updateHeader(changes: Partial<RecordingHeader>): void {
    this.header = { ...this.header, ...changes };
    this.cachedSummary = null;
  }

  /** Analyses the session again if `trailMaps` has a resort that is new to it. */
  addTrailMaps(trailMaps: readonly TrailMap[]): void {
    const knownIds = new Set(this.trailMaps.map(({ resortId }) => resortId));
    const newTrailMaps = trailMaps.filter(({ resortId }) => !knownIds.has(resortId));
    if (newTrailMaps.length === 0) return;
    this.trailMaps = [...this.trailMaps, ...newTrailMaps];
    this.trailIndex = createTrailIndex(this.trailMaps);
    this.cachedAnalysis = null;
    this.cachedSummary = null;
  }

  /** Where the skier is, also after walking somewhere during a pause. */
  getPosition(): GeoPoint | null {
    const point = this.lastReceivedPoint;
    const isUsable = point !== null && (point.accuracyM ?? 0) <= MAX_ACCURACY_M;
    return this.status === 'paused' && isUsable ? point : this.lastPoint;
  }

  getBounds(): GeoBounds | null {
    return calculateBounds(
      this.points.filter(({ accuracyM }) => (accuracyM ?? 0) <= MAX_ACCURACY_M),
    );
  }

  getState(deviceTimeZone: string): RecordingState {
    const { header, trailMaps, hasStorageError, isDamaged, status, lastReceivedPoint } = this;
    return {
      status,
      session: header,
      live: header.stop ? null : { ...this.analysis.state, lastReceivedPoint },
      summary: header.stop && this.getSummary(header.stop.endT, deviceTimeZone),
      trailMaps,
      hasStorageError,
      isDamaged,
    };
  }

  /** Never rejects. After a failure, the next call writes what this one could not. */
  async write(): Promise<void> {
    try {
      await this.writer.write(this.header, this.points);
      this.hasStorageError = false;
    } catch {
      this.hasStorageError = true;
    }
  }

  remove(): Promise<void> {
    return this.writer.remove();
  }

  /**
   * A point that agrees with the clock and still predates the session's last activity means that
   * the clock was set back. Without an offset, every point would be dropped until it catches up.
   */
  private updateClockOffset(sortedPoints: readonly TrackPoint[], clockT: number): void {
    const currentPoint = sortedPoints.find(({ t }) => Math.abs(t - clockT) < CLOCK_TOLERANCE_MS);
    if (!currentPoint || this.status === 'paused') return;
    const lagMs = this.lastActiveT - getSessionTime(this.header, currentPoint.t);
    if (lagMs < 2 * CLOCK_TOLERANCE_MS) return;
    this.updateHeader({ clockOffsetMs: this.header.clockOffsetMs + lagMs + POINT_INTERVAL_MS });
  }

  /** Stored points are in strict time order, so the live analysis and the summary see the same. */
  private selectNewPoints(sortedPoints: readonly TrackPoint[]): TrackPoint[] {
    const lastT = this.points.at(-1)?.t ?? -Infinity;
    return sortedPoints
      .filter(({ t }, index) => t > lastT && t !== sortedPoints[index - 1]?.t)
      .filter(({ t }) => t >= this.header.startT && !isPausedAt(this.header, t))
      .slice(0, MAX_TRACK_POINT_COUNT - this.points.length);
  }

  /** Records the time that the app was not running as a pause. */
  private endInterruption(t: number): void {
    if (this.status !== 'interrupted') return;
    if (t - this.lastActiveT >= MIN_GAP_MS) {
      this.pause(this.lastActiveT);
      this.resume(t);
    }
    this.isInterrupted = false;
  }

  private findEndT(reason: StopReason, t: number): number {
    if (reason === 'noMovement') return this.analysis.state.lastMovementT;
    if (reason === 'pointLimit' || this.status === 'interrupted') return this.lastActiveT;
    return Math.max(this.header.pausedT ?? t, this.lastActiveT);
  }

  private getSummary(endT: number, deviceTimeZone: string): SessionSummary {
    this.cachedSummary ??= createSummary(
      createRecording(this.header, this.points, endT),
      this.trailMaps,
      deviceTimeZone,
    );
    return this.cachedSummary;
  }
}
