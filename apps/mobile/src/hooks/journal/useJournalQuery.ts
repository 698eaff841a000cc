import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { JOURNAL_QUERY_KEY } from '../../services/api/queryKeys';
import type { Journal } from '../../services/journal';
import { useServices } from '../useServices';
import { useUser } from '../useUser';

/**
 * Reads the signed-in user's journal, and again after each change. `read` also receives its
 * previous result. A result is dropped with its last reader, since a day holds a whole track.
 */
export function useJournalQuery<Value>(
  key: readonly string[],
  read: (journal: Journal, userId: string, previousValue: Value | undefined) => Promise<Value>,
  signedOutValue: Value,
): UseQueryResult<Value> {
  const { journal } = useServices();
  const userId = useUser()?.id ?? null;
  return useQuery({
    queryKey: [JOURNAL_QUERY_KEY, userId, ...key],
    queryFn: ({ client, queryKey }) =>
      userId === null ? signedOutValue : read(journal, userId, client.getQueryData(queryKey)),
    staleTime: Infinity,
    gcTime: 0,
  });
}
