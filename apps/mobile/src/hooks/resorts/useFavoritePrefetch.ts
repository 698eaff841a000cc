import { useQueries } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import type { PublicResource } from '../../services/api/QueryCache';
import {
  getRentalsResource,
  getBulletinsResource,
  getCamerasResource,
  getSnowResource,
  getTrailMapResource,
  getWeatherResource,
} from '../../services/resorts/resources';
import { useServices } from '../useServices';
import { useSetting } from '../useSetting';

function listResources(resortId: string): PublicResource<unknown>[] {
  return [
    getTrailMapResource(resortId),
    getWeatherResource(resortId, 'base'),
    getWeatherResource(resortId, 'summit'),
    getSnowResource(resortId),
    getBulletinsResource(resortId),
    getRentalsResource(resortId),
  ];
}

/** Keeps every tab of the favourite resorts cached, so that they open offline. */
export function useFavoritePrefetch(): void {
  const { queryCache } = useServices();
  const favoriteIds = useSetting('favoriteResortIds');

  useQueries({
    queries: favoriteIds
      .flatMap(listResources)
      .map((resource) => queryCache.getQueryOptions(resource)),
    combine: () => null,
  });
  const imageUrls = useQueries({
    queries: favoriteIds.map((resortId) =>
      queryCache.getQueryOptions(getCamerasResource(resortId)),
    ),
    combine: (results) =>
      results
        .flatMap(({ data }) => data?.value ?? [])
        .flatMap(({ capturedAt, imageUrl }) => (capturedAt ? imageUrl : [])),
  });

  useEffect(() => {
    if (imageUrls.length > 0) void Image.prefetch(imageUrls, 'disk');
  }, [imageUrls]);
}
