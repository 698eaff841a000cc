import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { MINUTE_MS } from '@traccia/domain/time';
import type { z } from 'zod';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Clock } from '../../platform/system';
import type { ApiClient } from './ApiClient';
import { BoundedCacheStorage } from './BoundedCacheStorage';

const PUBLIC_KEY = 'public';
const DEFAULT_MAX_AGE_MS = 5 * MINUTE_MS;
/** Change this when a cached response's schema changes, to discard the stored copies. */
const CACHE_FORMAT_VERSION = '1';

/** A `GET` route that anyone may read. Only these are stored on the phone. */
export interface PublicResource<Value> {
  path: string;
  schema: z.ZodType<Value>;
  /** Decides whether a copy needs refreshing. By default a copy is fresh for five minutes. */
  isStale?(copy: CachedCopy<Value>, t: number): boolean;
}

export interface CachedCopy<Value> {
  value: Value;
  receivedT: number;
}

/** The age is negative after the clock has been set back. */
function isOlderThanDefault(copy: CachedCopy<unknown>, t: number): boolean {
  return Math.abs(t - copy.receivedT) > DEFAULT_MAX_AGE_MS;
}

/** The react-query client, with public resources persisted under one key each. */
export class QueryCache {
  // With `networkMode: 'always'` an offline query fails at once and does not wait as paused.
  readonly client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  private readonly persister: ReturnType<typeof experimental_createQueryPersister<string>>;
  private readonly clock: Clock;

  constructor(
    { keyValueStorage, clock }: PlatformServices,
    private readonly api: ApiClient,
  ) {
    this.clock = clock;
    this.persister = experimental_createQueryPersister({
      storage: new BoundedCacheStorage(keyValueStorage),
      prefix: 'cache',
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
    });
  }

  getQueryOptions<Value>({
    path,
    schema,
    isStale = isOlderThanDefault,
  }: PublicResource<Value>): UseQueryOptions<CachedCopy<Value>> {
    return {
      queryKey: [PUBLIC_KEY, path],
      queryFn: async () => ({
        value: await this.api.requestJson('GET', path, schema),
        receivedT: this.clock.getTime(),
      }),
      staleTime: ({ state }) =>
        state.data && !isStale(state.data, this.clock.getTime()) ? Infinity : 0,
      persister: this.persister.persisterFn,
    };
  }

  /** Resolves the cached copy at once and refreshes it if stale. Without a copy it waits for the API. */
  async load<Value>(resource: PublicResource<Value>): Promise<Value> {
    const copy = await this.client.ensureQueryData({
      ...this.getQueryOptions(resource),
      revalidateIfStale: true,
    });
    return copy.value;
  }

  /** Marks the queries whose first key is `key` as stale, and resolves once the visible ones refetch. */
  invalidateQueries(key: string): Promise<void> {
    return this.client.invalidateQueries({ queryKey: [key] });
  }

  removePrivateQueries(): void {
    this.client.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== PUBLIC_KEY });
  }
}
