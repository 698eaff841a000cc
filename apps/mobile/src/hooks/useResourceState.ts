import type { UseQueryResult } from '@tanstack/react-query';
import type { CachedCopy } from '../services/api/QueryCache';
import { useIsOnline } from './useIsOnline';

export interface ResourceState<Value> {
  /** `undefined` while loading, and after a failure with nothing cached. */
  copy: CachedCopy<Value> | undefined;
  error: Error | null;
  /** `copy` comes from the cache, and the phone is offline or the refresh failed. */
  isOutdated: boolean;
  refresh(): Promise<unknown>;
}

/** What a screen needs to show `copy`, which comes from `query`. */
export function useResourceState<Value>(
  copy: CachedCopy<Value> | undefined,
  query: Pick<UseQueryResult, 'error' | 'refetch'>,
): ResourceState<Value> {
  const isOnline = useIsOnline();
  const { error, refetch } = query;
  const isOutdated = copy !== undefined && (!isOnline || error !== null);
  return { copy, error, isOutdated, refresh: () => refetch() };
}
