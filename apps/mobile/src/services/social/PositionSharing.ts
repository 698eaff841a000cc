import { findResortAtPosition, type PositionUpdate } from '@traccia/domain/social';
import { MINUTE_MS } from '@traccia/domain/time';
import type { CoreServices } from '../createCoreServices';
import type { BatchEvent } from '../recording/Recorder';

const SHARING_INTERVAL_MS = MINUTE_MS;

/** Sends the skier's position about once a minute. The server checks consent and place again. */
export class PositionSharing {
  private lastCheckedT = -Infinity;

  constructor(private readonly core: Pick<CoreServices, 'accountStore' | 'api'>) {}

  /** A position that fails to send is dropped, since the next one replaces it. */
  async handleBatch(batch: BatchEvent, isInVehicle: boolean): Promise<void> {
    const { userId, status, lastPoint, hasMockLocation, trailMaps } = batch;
    const { user } = this.core.accountStore.getState();
    if (user?.id !== userId || !user.shareLocation) return;
    if (status !== 'recording' || !lastPoint || hasMockLocation || isInVehicle) return;

    // Point times set the interval, because timers do not fire in the background.
    if (Math.abs(lastPoint.t - this.lastCheckedT) < SHARING_INTERVAL_MS) return;
    this.lastCheckedT = lastPoint.t;
    if (findResortAtPosition(trailMaps, lastPoint) === null) return;

    const { lat, lon, t } = lastPoint;
    const body: PositionUpdate = { lat, lon, recordedAt: new Date(t).toISOString() };
    await this.core.api.send('PUT', '/me/position', { body, userId }).catch(() => undefined);
  }
}
