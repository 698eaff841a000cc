import type { TrackPoint } from '@traccia/domain/tracking';
import type { Unsubscribe } from './system';

export interface LocationAccess {
  permission: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface LocationBatch {
  points: TrackPoint[];
  hasMockLocation: boolean;
}

export interface LocationProvider {
  getAccess(): Promise<LocationAccess>;
  requestWhileUsingAccess(): Promise<LocationAccess>;
  requestAlwaysAccess(): Promise<LocationAccess>;
  /** Foreground positions, for display only. */
  watchPosition(listener: (point: TrackPoint) => void): Unsubscribe;
  /** Starts the background task. `notification` is the text of Android's foreground service. */
  startTracking(notification: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
  /** Sets the receiver of the background task's batches. The task awaits it. */
  setBatchHandler(handler: (batch: LocationBatch) => Promise<void>): void;
}
