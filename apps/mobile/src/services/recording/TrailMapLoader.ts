import { calculateDistanceM } from '@traccia/domain/geo';
import type { TrackPoint } from '@traccia/domain/tracking';
import type { TrailMapCache } from '../trailMapCache';
import type { UnsavedSession } from './UnsavedSession';

const LOOKUP_DISTANCE_M = 2000;
/** A map that was unavailable offline is tried again after this. */
const LOOKUP_INTERVAL_MS = 120_000;

/** Gives sessions their trail maps. Recording never waits for it, since it can use the network. */
export class TrailMapLoader {
  private readonly lookupPoints = new WeakMap<UnsavedSession, TrackPoint>();

  constructor(
    private readonly cache: Pick<TrailMapCache, 'loadNear' | 'loadWithin'>,
    private readonly onLoad: () => void,
  ) {}

  async loadNearLastPoint(session: UnsavedSession): Promise<void> {
    const { lastPoint } = session;
    const lookupPoint = this.lookupPoints.get(session);
    if (!lastPoint) return;
    const isLookupCurrent =
      lookupPoint &&
      lastPoint.t - lookupPoint.t < LOOKUP_INTERVAL_MS &&
      calculateDistanceM(lookupPoint, lastPoint) < LOOKUP_DISTANCE_M;
    if (isLookupCurrent) return;
    this.lookupPoints.set(session, lastPoint);
    session.addTrailMaps(await this.cache.loadNear(lastPoint));
    this.onLoad();
  }

  async loadForRoute(session: UnsavedSession): Promise<void> {
    const bounds = session.getBounds();
    if (!bounds) return;
    session.addTrailMaps(await this.cache.loadWithin(bounds));
    this.onLoad();
  }
}
