import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface AccountActions {
  /** The days that exist only on this phone. */
  pendingDayCount: number;
  signOut: UseMutationResult<void, Error, void>;
  deleteAccount: UseMutationResult<void, Error, void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { account } = useServices();
  const showToast = useToast();
  const pendingDays = useJournalQuery(
    ['pendingDayCount'],
    (journal, userId) => journal.countPendingDays(userId),
    0,
  );
  const signOut = useMutation({ mutationFn: () => account.signOut() });
  const deleteAccount = useMutation({
    mutationFn: () => account.deleteAccount(),
    onSuccess: () => showToast(t('settings.accountDeleted')),
  });
  return { pendingDayCount: pendingDays.data ?? 0, signOut, deleteAccount };
}
