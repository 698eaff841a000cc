import type { UseQueryResult } from '@tanstack/react-query';
import { useJournalQuery } from './useJournalQuery';

/** Whether this phone has read the signed-in user's journal from the server. */
export function useIsJournalRestored(): UseQueryResult<boolean> {
  return useJournalQuery(['isRestored'], (journal, userId) => journal.isRestored(userId), false);
}
