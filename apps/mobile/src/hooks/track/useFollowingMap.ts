import { calculateBounds, expandBounds, type GeoBounds, type GeoPoint } from '@traccia/domain/geo';
import { MINUTE_MS } from '@traccia/domain/time';
import { sliceRoute } from '@traccia/domain/tracking';
import { useEffect, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import type { RecordingState } from '../../store/recordingStore';
import { useServices } from '../useServices';
import { useWindowSize } from '../useWindowSize';
import { useRecordingSubscription } from './useRecordingState';

/** How much of the route the map fits. A short phone has room only for the current run. */
const HISTORY_MS = { normal: 90 * MINUTE_MS, short: 2 * MINUTE_MS };
const MARGIN_M = 200;
/** The map moves again when the skier comes this close to the edge of what it fitted. */
const EDGE_DISTANCE_M = 80;

interface FollowingMap {
  /** `null` if the hook mounted before the first point. */
  initialBounds: GeoBounds | null;
  isFollowing: boolean;
  setIsFollowing(isFollowing: boolean): void;
}

function calculateLiveBounds({ live }: RecordingState, historyMs: number): GeoBounds | null {
  if (!live?.lastPoint) return null;
  const { t } = live.lastPoint;
  const recentRoute = sliceRoute(live.getOverview().route, { startT: t - historyMs, endT: t });
  const bounds = calculateBounds([...recentRoute, live.lastPoint]);
  return bounds && expandBounds(bounds, MARGIN_M);
}

function isInside({ lat, lon }: GeoPoint, bounds: GeoBounds): boolean {
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon
  );
}

/** Keeps the skier in view, without rendering, until the user moves the map. */
export function useFollowingMap(mapRef: RefObject<MapHandle | null>): FollowingMap {
  const { store } = useServices().recorder;
  const subscribe = useRecordingSubscription();
  const historyMs = useWindowSize().isShort ? HISTORY_MS.short : HISTORY_MS.normal;
  const [initialBounds] = useState(() => calculateLiveBounds(store.getState(), historyMs));
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isFollowing) return undefined;
    let innerBounds: GeoBounds | null = null;
    function keepSkierInView(): void {
      const lastPoint = store.getState().live?.lastPoint;
      if (lastPoint && innerBounds && isInside(lastPoint, innerBounds)) return;
      const bounds = calculateLiveBounds(store.getState(), historyMs);
      if (!bounds) return;
      innerBounds = expandBounds(bounds, -EDGE_DISTANCE_M);
      mapRef.current?.fitBounds(bounds);
    }
    keepSkierInView();
    return subscribe(keepSkierInView);
  }, [isFollowing, historyMs, mapRef, store, subscribe]);

  return { initialBounds, isFollowing, setIsFollowing };
}
