import {
  SessionAnalyzer,
  type AnalyzedSession,
  type TrackPoint,
  type TrailIndex,
} from '@traccia/domain/tracking';
import type { LiveState } from '../../store/recordingStore';
import type { RecordingHeader } from './recordingHeader';

const OVERVIEW_INTERVAL_MS = 30_000;

/** The analyzer of a running session, with its results split by how often they change. */
export class LiveAnalysis {
  private readonly analyzer: SessionAnalyzer;
  private current: Omit<LiveState, 'lastReceivedPoint'>;

  constructor(header: RecordingHeader, points: readonly TrackPoint[], trailIndex: TrailIndex) {
    this.analyzer = new SessionAnalyzer(header.startT, trailIndex);
    for (const pause of header.pauses) {
      this.analyzer.pause(pause.startT);
      this.analyzer.resume(pause.endT);
    }
    if (header.pausedT !== null) this.analyzer.pause(header.pausedT);
    this.analyzer.addPoints(points);
    this.current = this.createState(points.at(-1)?.t ?? header.startT);
  }

  get state(): Omit<LiveState, 'lastReceivedPoint'> {
    return this.current;
  }

  /** `points` is not empty and is in time order. */
  addPoints(points: readonly TrackPoint[]): void {
    this.analyzer.addPoints(points);
    const { t } = points.at(-1)!;
    const { getOverview, tail } = this.current;
    if (!tail[0] || t - tail[0].t >= OVERVIEW_INTERVAL_MS) {
      this.current = this.createState(t);
      return;
    }
    const snapshot = this.analyzer.getSnapshot(t);
    const { lastPoint } = snapshot;
    const hasNewPoint = lastPoint !== null && lastPoint !== tail.at(-1);
    this.current = { ...snapshot, getOverview, tail: hasNewPoint ? [...tail, lastPoint] : tail };
  }

  pause(t: number): void {
    this.analyzer.pause(t);
    this.current = this.createState(t);
  }

  resume(t: number): void {
    this.analyzer.resume(t);
    this.current = { ...this.current, tail: [] };
  }

  private createState(t: number): Omit<LiveState, 'lastReceivedPoint'> {
    const snapshot = this.analyzer.getSnapshot(t);
    let overview: AnalyzedSession | undefined;
    return {
      ...snapshot,
      getOverview: () => (overview ??= this.analyzer.getAnalysis(t)),
      tail: snapshot.lastPoint ? [snapshot.lastPoint] : [],
    };
  }
}
