import type { AdjustableClock } from '../../standIns/RoutePlayer';
import { devApiClient } from '../devApiClient';

/** The dev API's clock: real time plus an offset that only grows. */
export class SharedClock implements AdjustableClock {
  private offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  async advanceTo(time: number): Promise<void> {
    if (time <= this.getTime()) return;
    await devApiClient.advanceTo(time);
    this.moveOffset(time);
  }

  /** Catches up with an advance that another phone or a test made. */
  async synchronize(): Promise<void> {
    this.moveOffset((await devApiClient.getTime()).time);
  }

  private moveOffset(time: number): void {
    this.offsetMs = Math.max(this.offsetMs, Math.ceil(time - Date.now()));
  }
}
