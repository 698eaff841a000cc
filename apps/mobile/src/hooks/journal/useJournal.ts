import { groupBy } from '@traccia/domain/collections';
import {
  calculateVerticalChange,
  groupDaysIntoSeasons,
  groupSessionsIntoDays,
  type JournalSeason,
  type TrackedDay,
} from '@traccia/domain/journal';
import { getLocalDate } from '@traccia/domain/time';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { SavedSession } from '../../services/journal';
import { useCurrentTime } from '../useCurrentTime';
import { useServices } from '../useServices';
import { useUser } from '../useUser';
import { useIsJournalRestored } from './useIsJournalRestored';
import { useSavedSessions } from './useSavedSessions';

export type SavedDay = TrackedDay<SavedSession>;

export type JournalItem = { key: string } & (
  | { type: 'season'; season: JournalSeason; verticalChange: number | null }
  | { type: 'month'; localDate: string }
  | { type: 'day'; day: SavedDay; indexInMonth: number; monthDayCount: number }
);

interface JournalState {
  status: 'signedOut' | 'loading' | 'error' | 'restoreFailed' | 'empty' | 'ready';
  error: Error | null;
  /** Each season's totals, followed by its months and their days, latest first. */
  items: JournalItem[];
  rejectedDays: SavedDay[];
  hasSyncFailed: boolean;
  refresh(): Promise<unknown>;
}

function listMonthItems(days: readonly SavedDay[]): JournalItem[] {
  const daysByMonth = groupBy(days, ({ localDate }) => localDate.slice(0, 7));
  return [...daysByMonth].flatMap(([month, monthDays]): JournalItem[] => [
    { key: month, type: 'month', localDate: `${month}-01` },
    ...monthDays.map((day, indexInMonth): JournalItem => ({
      key: day.localDate,
      type: 'day',
      day,
      indexInMonth,
      monthDayCount: monthDays.length,
    })),
  ]);
}

function listJournalItems(days: readonly SavedDay[], currentDate: string): JournalItem[] {
  return groupDaysIntoSeasons(days).flatMap((season, _index, seasons): JournalItem[] => [
    {
      key: String(season.startYear),
      type: 'season',
      season,
      verticalChange: calculateVerticalChange(season, seasons, currentDate),
    },
    ...listMonthItems(season.days),
  ]);
}

export function useJournal(): JournalState {
  const { journalSync, platform } = useServices();
  const user = useUser();
  const currentDate = getLocalDate(useCurrentTime(), platform.device.getTimeZone());
  const hasSyncFailed = useStore(journalSync.store, ({ status }) => status === 'failed');
  const sessions = useSavedSessions();
  const isRestored = useIsJournalRestored();
  const days = useMemo(() => groupSessionsIntoDays(sessions.data ?? []), [sessions.data]);
  const items = useMemo(() => listJournalItems(days, currentDate), [days, currentDate]);
  const error = sessions.error ?? isRestored.error;

  function getStatus(): JournalState['status'] {
    if (user === null) return 'signedOut';
    if (days.length > 0) return 'ready';
    if (error) return 'error';
    if (sessions.isPending || isRestored.isPending) return 'loading';
    if (isRestored.data) return 'empty';
    return hasSyncFailed ? 'restoreFailed' : 'loading';
  }

  return {
    status: getStatus(),
    error,
    items,
    rejectedDays: days.filter((day) => day.sessions.some(({ rejectionCode }) => rejectionCode)),
    hasSyncFailed,
    refresh: () =>
      Promise.all([sessions.refetch(), isRestored.refetch(), journalSync.synchronize()]),
  };
}
