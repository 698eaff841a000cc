import type { TrackPoint } from '@traccia/domain/tracking';
import type {
  LocationAccess,
  LocationBatch,
  LocationProvider,
} from '@traccia/mobile/src/platform/location';
import type { Unsubscribe } from '@traccia/mobile/src/platform/system';
import { ListenerSet } from './ListenerSet';

type BatchHandler = (batch: LocationBatch) => Promise<void>;

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = { permission: 'always', isPrecise: true, areServicesEnabled: true };
  /** The most that the user grants when the system asks. */
  promptAnswer: 'denied' | 'whileUsing' | 'always' = 'always';
  /** While set, `startTracking` rejects with it. */
  startError: Error | null = null;
  isTracking = false;
  position: TrackPoint | null = null;
  notification: { title: string; body: string } | null = null;

  private batchHandler: BatchHandler | null = null;
  private readonly positionListeners = new ListenerSet<TrackPoint>();

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestWhileUsingAccess(): Promise<LocationAccess> {
    if (this.access.permission === 'undetermined') {
      this.setPermission(this.promptAnswer === 'denied' ? 'denied' : 'whileUsing');
    }
    return this.access;
  }

  async requestAlwaysAccess(): Promise<LocationAccess> {
    if (this.access.permission === 'whileUsing' && this.promptAnswer === 'always') {
      this.setPermission('always');
    }
    return this.access;
  }

  watchPosition(listener: (point: TrackPoint) => void): Unsubscribe {
    if (this.position) listener(this.position);
    return this.positionListeners.add(listener);
  }

  async startTracking(notification: { title: string; body: string }): Promise<void> {
    if (this.startError) throw this.startError;
    this.isTracking = true;
    this.notification = notification;
  }

  async stopTracking(): Promise<void> {
    this.isTracking = false;
    this.notification = null;
  }

  setBatchHandler(handler: BatchHandler): void {
    this.batchHandler = handler;
  }

  setPermission(permission: LocationAccess['permission']): void {
    this.access = { ...this.access, permission };
  }

  /** Moves the phone without delivering a batch. */
  setPosition(point: TrackPoint): void {
    this.position = point;
    this.positionListeners.emit(point);
  }

  /** Moves the phone along `points` and, while the task runs, delivers them as one batch. */
  async emitPoints(points: readonly TrackPoint[], hasMockLocation = false): Promise<void> {
    const lastPoint = points.at(-1);
    if (lastPoint) this.setPosition(lastPoint);
    if (this.isTracking) await this.batchHandler?.({ points: [...points], hasMockLocation });
  }
}
