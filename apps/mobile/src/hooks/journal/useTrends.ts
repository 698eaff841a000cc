import {
  findPersonalRecords,
  groupDaysIntoSeasons,
  groupSessionsIntoDays,
  type JournalSeason,
  type PersonalRecord,
  type TrendMetric,
} from '@traccia/domain/journal';
import { useMemo, useState } from 'react';
import { useSavedSessions } from './useSavedSessions';
import { useShareDay } from './useShareDay';

interface TrendsState {
  status: 'pending' | 'error' | 'success';
  error: Error | null;
  retry(): void;
  /** Latest first. */
  seasons: JournalSeason[];
  /** `undefined` for an empty journal. */
  season: JournalSeason | undefined;
  /** The season before `season`, or for the earliest season the one after it. */
  comparedSeason: JournalSeason | undefined;
  selectSeason(startYear: number): void;
  metric: TrendMetric;
  selectMetric(metric: TrendMetric): void;
  records: PersonalRecord[];
  shareRecord(record: PersonalRecord): void;
}

export function useTrends(): TrendsState {
  const shareDay = useShareDay();
  const { data: sessions, status, error, refetch } = useSavedSessions();
  const [metric, selectMetric] = useState<TrendMetric>('verticalM');
  const [selectedStartYear, selectSeason] = useState<number>();

  const days = useMemo(() => groupSessionsIntoDays(sessions ?? []), [sessions]);
  const seasons = useMemo(() => groupDaysIntoSeasons(days), [days]);
  const records = useMemo(() => findPersonalRecords(sessions ?? []), [sessions]);
  const seasonIndex = Math.max(
    0,
    seasons.findIndex(({ startYear }) => startYear === selectedStartYear),
  );

  function shareRecord(record: PersonalRecord): void {
    const day = days.find(({ localDate }) => localDate === record.localDate);
    if (day) shareDay(day, record.metric);
  }

  return {
    status,
    error,
    retry: () => void refetch(),
    seasons,
    season: seasons[seasonIndex],
    comparedSeason: seasons[seasonIndex + 1] ?? seasons[seasonIndex - 1],
    selectSeason,
    metric,
    selectMetric,
    records,
    shareRecord,
  };
}
