import type { UseQueryResult } from '@tanstack/react-query';
import type { SavedSession } from '../../services/journal';
import { useJournalQuery } from './useJournalQuery';

/** The signed-in user's sessions in time order; none while signed out. */
export function useSavedSessions(): UseQueryResult<SavedSession[]> {
  return useJournalQuery(['sessions'], (journal, userId) => journal.listSessions(userId), []);
}
