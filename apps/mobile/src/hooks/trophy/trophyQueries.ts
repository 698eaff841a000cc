import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  pinDayListSchema,
  rankingPageSchema,
  standingSchema,
  trophyCalendarSchema,
  type PinDay,
  type RankingPage,
  type RankingScope,
  type Standing,
  type TrophyCalendar,
} from '@traccia/domain/trophy';
import type { CachedCopy } from '../../services/api/QueryCache';
import { TROPHY_QUERY_KEY } from '../../services/api/queryKeys';
import { usePublicResource } from '../usePublicResource';
import type { ResourceState } from '../useResourceState';
import { useServices } from '../useServices';
import { useUser } from '../useUser';

/** The seasons and prizes. They are stored on the phone, so a summary shows its pins offline. */
export function useTrophyCalendar(): ResourceState<TrophyCalendar> {
  return usePublicResource({ path: '/trophy', schema: trophyCalendarSchema });
}

export function useStanding(seasonId: string | null): UseQueryResult<CachedCopy<Standing>> {
  const { api, platform } = useServices();
  const user = useUser();
  const path = `/trophy/seasons/${seasonId}/standing`;
  const fetchStanding = async (): Promise<CachedCopy<Standing>> => ({
    value: await api.requestJson('GET', path, standingSchema),
    receivedT: platform.clock.getTime(),
  });
  return useQuery({
    queryKey: [TROPHY_QUERY_KEY, user?.id, path],
    queryFn: user && seasonId ? fetchStanding : skipToken,
  });
}

/** A change of `uploadedSessionIds` fetches the days again, with the old ones as a placeholder. */
export function usePinDays(
  seasonId: string | null,
  uploadedSessionIds: string[] = [],
): UseQueryResult<PinDay[]> {
  const { api } = useServices();
  const user = useUser();
  const path = `/trophy/seasons/${seasonId}/pins`;
  return useQuery({
    queryKey: [TROPHY_QUERY_KEY, user?.id, path, uploadedSessionIds],
    queryFn: user && seasonId ? () => api.requestJson('GET', path, pinDayListSchema) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useRankingPages(
  seasonId: string,
  scope: RankingScope,
  limit: number,
): UseInfiniteQueryResult<InfiniteData<RankingPage>> {
  const { api } = useServices();
  const user = useUser();
  const path = `/trophy/seasons/${seasonId}/rankings/${scope}?limit=${limit}`;
  return useInfiniteQuery({
    queryKey: [TROPHY_QUERY_KEY, user?.id, path],
    queryFn: ({ pageParam }) =>
      api.requestJson('GET', pageParam ? `${path}&cursor=${pageParam}` : path, rankingPageSchema),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}
