import { calculateBounds, expandBounds, type GeoBounds, type GeoPoint } from '@traccia/domain/geo';
import { sliceRoute } from '@traccia/domain/tracking';
import { useEffect, useState, type RefObject } from 'react';
import type { MapHandle } from '../../platform/map';
import type { LiveState } from '../../store/recordingStore';
import { useServices } from '../useServices';

const VISIBLE_HISTORY_MS = 90 * 60_000;
const MARGIN_M = 200;
/** The map moves again when the skier comes this close to the edge of what it fitted. */
const EDGE_DISTANCE_M = 80;

/** The recent route and the current position. */
export function calculateLiveBounds({ overview, lastPoint }: LiveState): GeoBounds | null {
  if (!lastPoint) return null;
  const recentRoute = sliceRoute(overview.route, {
    startT: lastPoint.t - VISIBLE_HISTORY_MS,
    endT: lastPoint.t,
  });
  const bounds = calculateBounds([...recentRoute, lastPoint]);
  return bounds && expandBounds(bounds, MARGIN_M);
}

function isInside({ lat, lon }: GeoPoint, bounds: GeoBounds): boolean {
  return (
    lat >= bounds.minLat && lat <= bounds.maxLat && lon >= bounds.minLon && lon <= bounds.maxLon
  );
}

/** Keeps the skier in view, without rendering, until the user moves the map. */
export function useFollowingMap(
  mapRef: RefObject<MapHandle | null>,
): [boolean, (isFollowing: boolean) => void] {
  const { store } = useServices().recorder;
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isFollowing) return undefined;
    let innerBounds: GeoBounds | null = null;
    function keepSkierInView(): void {
      const { live } = store.getState();
      if (!live?.lastPoint || (innerBounds && isInside(live.lastPoint, innerBounds))) return;
      const bounds = calculateLiveBounds(live);
      if (!bounds) return;
      innerBounds = expandBounds(bounds, -EDGE_DISTANCE_M);
      mapRef.current?.fitBounds(bounds);
    }
    keepSkierInView();
    return store.subscribe(keepSkierInView);
  }, [isFollowing, mapRef, store]);

  return [isFollowing, setIsFollowing];
}
