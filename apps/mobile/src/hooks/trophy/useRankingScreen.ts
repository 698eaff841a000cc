import type { RankingEntry, RankingScope } from '@traccia/domain/trophy';
import { useState } from 'react';
import { useRankingPages, useStanding } from './trophyQueries';
import { useRankingName } from './useRankingName';

const PAGE_SIZE = 50;

interface RankingScreenState {
  scope: RankingScope;
  setScope(scope: RankingScope): void;
  rankingName: string;
  /** `null` while the first page loads, and after it fails. */
  entries: RankingEntry[] | null;
  viewerEntry: RankingEntry | null;
  error: Error | null;
  isLoadingMore: boolean;
  loadMore(): void;
  /** Repeats the request that failed. */
  retry(): void;
  refresh(): Promise<unknown>;
}

export function useRankingScreen(seasonId: string, initialScope: RankingScope): RankingScreenState {
  const [scope, setScope] = useState(initialScope);
  const getRankingName = useRankingName(useStanding(seasonId).data?.value ?? null);
  const query = useRankingPages(seasonId, scope, PAGE_SIZE);
  const pages = query.data?.pages;
  return {
    scope,
    setScope,
    rankingName: getRankingName(scope),
    entries: pages?.flatMap((page) => page.entries) ?? null,
    viewerEntry: pages?.at(-1)?.viewerEntries.at(-1) ?? null,
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    refresh: () => query.refetch(),
  };
}
