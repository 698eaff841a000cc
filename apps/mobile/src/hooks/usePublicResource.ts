import { skipToken, useQuery } from '@tanstack/react-query';
import type { PublicResource } from '../services/api/QueryCache';
import { useResourceState, type ResourceState } from './useResourceState';
import { useServices } from './useServices';

/** Reads a public resource from the cache, and refreshes it when stale. `null` reads nothing. */
export function usePublicResource<Value>(
  resource: PublicResource<Value> | null,
): ResourceState<Value> {
  const { queryCache } = useServices();
  const query = useQuery(
    resource ? queryCache.getQueryOptions(resource) : { queryKey: ['none'], queryFn: skipToken },
  );
  return useResourceState(query.data, query);
}
