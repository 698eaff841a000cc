import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { RouteOutline } from '@traccia/domain/journal';
import { useServices } from '../useServices';
import { useUser } from '../useUser';
import type { SavedDay } from './useJournal';

/**
 * An outline changes only with the day's sessions or the server's result for one, so the key holds
 * those, and the rows of a long list are not read again after every change to the journal.
 */
export function useDayOutline({ localDate, sessions }: SavedDay): RouteOutline | undefined {
  const { journal } = useServices();
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['dayOutline', userId, localDate, sessions.map(({ id, synced }) => [id, synced])],
    queryFn: userId === undefined ? skipToken : () => journal.getDayOutline(userId, localDate),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  }).data;
}
