import { skipToken, useQuery } from '@tanstack/react-query';
import type { LoadedDay } from '../../services/journal';
import { useServices } from '../useServices';
import { useUser } from '../useUser';
import { useJournalQuery } from './useJournalQuery';

export interface LoadedDayState {
  /** `null` until `status` is `success`, and then for a date without sessions. */
  day: LoadedDay | null;
  status: 'pending' | 'error' | 'success';
  /** Of the tracks and photos that a restored day lacks. */
  downloadState: 'complete' | 'downloading' | 'failed';
  error: Error | null;
  retry(): void;
}

function isDownloaded({ sessions }: LoadedDay): boolean {
  return sessions.every(
    ({ recording, photos }) => recording !== null && photos.every(({ path }) => path !== null),
  );
}

/** Reads a day from the phone, and downloads what the phone does not have yet. */
export function useLoadedDay(localDate: string): LoadedDayState {
  const { journalSync } = useServices();
  const userId = useUser()?.id;
  const dayQuery = useJournalQuery<LoadedDay | null>(
    ['day', localDate],
    (journal, ownerId, previousDay) => journal.loadDay(ownerId, localDate, previousDay),
    null,
  );
  const day = dayQuery.data ?? null;
  const isComplete = day === null || isDownloaded(day);

  const downloadQuery = useQuery({
    queryKey: ['dayDownload', userId, localDate],
    queryFn:
      isComplete || userId === undefined
        ? skipToken
        : () => journalSync.downloadDay(userId, day).then(() => null),
    gcTime: 0,
  });
  const hasDownloadFailed = !isComplete && downloadQuery.isError && !downloadQuery.isFetching;

  return {
    day,
    status: dayQuery.status,
    downloadState: isComplete ? 'complete' : hasDownloadFailed ? 'failed' : 'downloading',
    error: dayQuery.error ?? downloadQuery.error,
    retry: () => {
      void dayQuery.refetch();
      if (!isComplete) void downloadQuery.refetch();
      // The download also fails for a day that another phone has deleted.
      void journalSync.synchronize();
    },
  };
}
