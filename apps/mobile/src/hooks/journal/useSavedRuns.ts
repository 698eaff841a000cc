import type { UseQueryResult } from '@tanstack/react-query';
import type { SavedRun } from '../../services/journal';
import { useJournalQuery } from './useJournalQuery';

/** The signed-in user's runs in time order, those of suspect sessions aside. */
export function useSavedRuns(): UseQueryResult<SavedRun[]> {
  return useJournalQuery(['runs'], (journal, userId) => journal.listRuns(userId), []);
}
