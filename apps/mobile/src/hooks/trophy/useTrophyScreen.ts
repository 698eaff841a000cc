import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { User } from '@traccia/domain/accounts';
import {
  getSeasonStatus,
  selectSeasons,
  type SeasonStatus,
  type Standing,
  type TrophyCalendar,
} from '@traccia/domain/trophy';
import { useCallback } from 'react';
import { TROPHY_QUERY_KEY } from '../../services/api/queryKeys';
import { useCurrentTime } from '../useCurrentTime';
import { useIsOnline } from '../useIsOnline';
import type { ResourceState } from '../useResourceState';
import { useUser } from '../useUser';
import { useStanding, useTrophyCalendar } from './trophyQueries';

type Season = TrophyCalendar['seasons'][number];

export interface TrophyScreenState {
  user: User | null;
  calendar: ResourceState<TrophyCalendar>;
  /** The season that the screen is about, or `null` when there is none. */
  season: Season | null;
  status: SeasonStatus | null;
  /** Between seasons, the one after `season`. */
  nextSeason: Season | null;
  /** `null` while signed out, while loading and after `standingError`. */
  standing: Standing | null;
  standingError: Error | null;
  /** When the content was current, if it cannot be refreshed. */
  outdatedSinceT: number | null;
  refresh(): Promise<unknown>;
}

export function useTrophyScreen(): TrophyScreenState {
  const user = useUser();
  const nowT = useCurrentTime();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const calendar = useTrophyCalendar();

  // Between seasons a racer sees the final results, and everyone else what they can still join.
  const { latest, upcoming } = selectSeasons(calendar.copy?.value.seasons ?? [], nowT);
  const season = user?.trophyJoined ? (latest ?? upcoming) : (upcoming ?? latest);
  const standing = useStanding(season?.id ?? null);

  const refreshRankings = useCallback(
    () => queryClient.invalidateQueries({ queryKey: [TROPHY_QUERY_KEY] }, { cancelRefetch: false }),
    [queryClient],
  );
  useFocusEffect(
    useCallback(() => {
      void refreshRankings();
    }, [refreshRankings]),
  );

  const isOutdated = calendar.isOutdated || (standing.data && (standing.isError || !isOnline));
  return {
    user,
    calendar,
    season,
    status: season && getSeasonStatus(season, nowT),
    nextSeason: season === upcoming ? null : upcoming,
    standing: standing.data?.value ?? null,
    standingError: standing.error,
    outdatedSinceT: isOutdated ? ((standing.data ?? calendar.copy)?.receivedT ?? null) : null,
    refresh: () => Promise.all([calendar.refresh(), refreshRankings()]),
  };
}
