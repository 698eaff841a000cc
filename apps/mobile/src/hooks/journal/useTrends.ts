import { useNavigation } from '@react-navigation/native';
import {
  findPersonalRecords,
  groupDaysIntoSeasons,
  groupSessionsIntoDays,
  type JournalSeason,
  mergeStats,
  type PersonalRecord,
  type TrendMetric,
} from '@traccia/domain/journal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useUser } from '../useUser';
import { useSavedSessions } from './useSavedSessions';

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { journal } = useServices();
  const user = useUser();
  const showToast = useToast();
  const { data: sessions, status, error, refetch } = useSavedSessions();
  const [metric, selectMetric] = useState<TrendMetric>('verticalM');
  const [selectedStartYear, selectSeason] = useState<number>();

  const seasons = useMemo(
    () => groupDaysIntoSeasons(groupSessionsIntoDays(sessions ?? [])),
    [sessions],
  );
  const records = useMemo(() => findPersonalRecords(sessions ?? []), [sessions]);
  const seasonIndex = Math.max(
    0,
    seasons.findIndex(({ startYear }) => startYear === selectedStartYear),
  );

  function shareRecord({ metric: recordMetric, localDate, resortName }: PersonalRecord): void {
    if (!user || !sessions) return;
    const stats = mergeStats(
      sessions
        .filter((session) => session.localDate === localDate && !session.isSuspect)
        .map((session) => session.stats),
    );
    journal.getDayOutline(user.id, localDate).then(
      (outline) =>
        navigation.navigate('Share', { localDate, resortName, stats, outline, recordMetric }),
      () => showToast(t('common.errors.unknown'), 'error'),
    );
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
