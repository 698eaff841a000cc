import type { i18n } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import { findLocationBlocker, type LocationBlocker, type StartBlocker } from './startBlockers';

/** Starts and stops the phone's background location task. No method rejects. */
export class LocationTask {
  constructor(
    private readonly platform: Pick<PlatformServices, 'location' | 'device' | 'lifecycle'>,
    private readonly translator: i18n,
  ) {}

  findBlocker(): Promise<LocationBlocker | 'trackingFailed' | null> {
    return this.platform.location.getAccess().then(findLocationBlocker, () => 'trackingFailed');
  }

  /** Starting a task that already runs only renews it. */
  async start(): Promise<StartBlocker | null> {
    try {
      if (!(await this.canStartNow())) return 'backgroundRestricted';
      await this.platform.location.startTracking({
        title: this.translator.t('track.notifications.service.title'),
        body: this.translator.t('track.notifications.service.body'),
      });
      return null;
    } catch {
      return 'trackingFailed';
    }
  }

  /** After a failure the task delivers another batch, which makes the recorder stop it again. */
  async stop(): Promise<void> {
    await this.platform.location.stopTracking().catch(() => undefined);
  }

  private async canStartNow(): Promise<boolean> {
    const { location, device, lifecycle } = this.platform;
    if (lifecycle.isForeground()) return true;
    return device.os === 'ios' && (await location.getAccess()).permission === 'always';
  }
}
