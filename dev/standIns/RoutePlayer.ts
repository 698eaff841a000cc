import type { TrackPoint } from '@traccia/domain/tracking';
import type { FakeLocationProvider } from './FakeLocationProvider';

export interface AdjustableClock {
  getTime(): number;
  /** An earlier time changes nothing. */
  advanceTo(time: number): Promise<void>;
}

export interface Route {
  name: string;
  points: readonly TrackPoint[];
}

const TICK_INTERVAL_MS = 250;
const MAX_TICK_DURATION_MS = 2000;
const MAX_BATCH_SIZE = 600;
const STATIONARY_FIX_INTERVAL_MS = 5000;

/**
 * Feeds a route to the location stand-in. The route is retimed to start now, and the clock advances
 * with it, so that no point lies in the future.
 */
export class RoutePlayer {
  route: Route | null = null;
  nextIndex = 0;
  speedFactor = 60;
  isPlaying = false;
  /** `playToEnd` is still delivering points, although `nextIndex` is already at the end. */
  isSkipping = false;

  /** Added to each point's `t`. `null` until the next point that plays fixes it. */
  private offsetMs: number | null = null;
  private lastTickTime = Date.now();

  constructor(
    private readonly location: FakeLocationProvider,
    private readonly clock: AdjustableClock,
  ) {}

  /** Puts the phone at the point at `nextIndex`, ready to play from there. */
  loadRoute(route: Route, nextIndex = 0): void {
    this.pause();
    this.route = route;
    this.nextIndex = nextIndex;
    const point = route.points[nextIndex] ?? route.points.at(-1);
    if (point) this.location.setPosition({ ...point, t: this.clock.getTime(), speedMs: 0 });
  }

  /** Plays at `speedFactor` times real time. No point plays until the app starts tracking. */
  play(): void {
    this.isPlaying = true;
  }

  pause(): void {
    this.isPlaying = false;
    this.offsetMs = null;
  }

  rewind(): void {
    if (this.route) this.loadRoute(this.route);
  }

  setSpeedFactor(speedFactor: number): void {
    this.speedFactor = speedFactor;
  }

  /** Plays the rest of the route without waiting. */
  async playToEnd(): Promise<void> {
    this.isPlaying = false;
    this.isSkipping = true;
    try {
      await this.playUntil(Infinity);
    } finally {
      this.isSkipping = false;
    }
  }

  /** Drives `play`. Call it once. */
  scheduleTicks(): void {
    setTimeout(() => void this.runTick().finally(() => this.scheduleTicks()), TICK_INTERVAL_MS);
  }

  private async runTick(): Promise<void> {
    // A tick takes longer than its interval while the app is busy.
    const elapsedMs = Math.min(Date.now() - this.lastTickTime, MAX_TICK_DURATION_MS);
    this.lastTickTime = Date.now();
    if (!this.location.isTracking) {
      this.offsetMs = null;
      this.repeatPosition();
      return;
    }
    if (!this.isPlaying) return;
    // The clock advances by `elapsedMs` on its own.
    await this.playUntil(this.clock.getTime() + elapsedMs * (this.speedFactor - 1));
  }

  /** A phone at rest keeps reporting its position, so its GPS signal does not look lost. */
  private repeatPosition(): void {
    const { position } = this.location;
    const t = this.clock.getTime();
    if (position && t - position.t >= STATIONARY_FIX_INTERVAL_MS) {
      this.location.setPosition({ ...position, t, speedMs: 0 });
    }
  }

  private async playUntil(time: number): Promise<void> {
    const points = this.route?.points ?? [];
    const nextPoint = points[this.nextIndex];
    if (!nextPoint) return;

    // Whole seconds, so that rounding a point's time gives the same result as for the original.
    this.offsetMs ??= Math.ceil((this.clock.getTime() - nextPoint.t) / 1000) * 1000;
    const { offsetMs } = this;
    const remainingPoints = points.slice(this.nextIndex);
    const futureIndex = remainingPoints.findIndex(({ t }) => t + offsetMs > time);
    const duePoints = remainingPoints
      .slice(0, futureIndex < 0 ? undefined : futureIndex)
      .map((point) => ({ ...point, t: point.t + offsetMs }));
    this.nextIndex += duePoints.length;

    for (let index = 0; index < duePoints.length; index += MAX_BATCH_SIZE) {
      const batch = duePoints.slice(index, index + MAX_BATCH_SIZE);
      await this.clock.advanceTo(Math.max(...batch.map(({ t }) => t)));
      await this.location.emitPoints(batch);
    }
    if (futureIndex < 0) this.pause();
    else await this.clock.advanceTo(time);
  }
}
