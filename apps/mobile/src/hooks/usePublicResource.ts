import { skipToken, useQuery } from '@tanstack/react-query';
import type { CachedCopy, PublicResource } from '../services/api/QueryCache';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export interface ResourceState<Value> {
  /** `undefined` while loading, and after a failure with nothing cached. */
  copy: CachedCopy<Value> | undefined;
  error: Error | null;
  /** `copy` comes from the cache, and the phone is offline or the refresh failed. */
  isOutdated: boolean;
  refresh(): Promise<unknown>;
}

/** Reads a public resource from the cache, and refreshes it when stale. `null` reads nothing. */
export function usePublicResource<Value>(resource: PublicResource<Value> | null): ResourceState<Value> {
  const { queryCache } = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery(
    resource ? queryCache.getQueryOptions(resource) : { queryKey: ['none'], queryFn: skipToken },
  );
  return { copy: data, error, isOutdated: data !== undefined && (!isOnline || error !== null), refresh: () => refetch() };
}
