import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { GeoPoint } from '@traccia/domain/geo';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useServices } from '../useServices';

const NO_TRAIL_MAPS: TrailMap[] = [];

/** The trail maps around `position`. Reading them also stores them for use offline. */
export function useNearbyTrailMaps(position: GeoPoint | null): readonly TrailMap[] {
  const { trailMapCache } = useServices();
  const { data } = useQuery({
    // Two decimals are about a kilometre, so the lookup does not follow every point.
    queryKey: ['nearbyTrailMaps', position?.lat.toFixed(2), position?.lon.toFixed(2)],
    queryFn: position ? () => trailMapCache.loadNear(position) : skipToken,
    placeholderData: keepPreviousData,
  });
  return data ?? NO_TRAIL_MAPS;
}
