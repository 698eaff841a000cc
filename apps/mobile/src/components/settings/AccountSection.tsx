import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { CardGroup, ConfirmDialog, ListRow, Notice } from '../ui';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { pendingDayCount, signOut, deleteAccount } = useAccountActions();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);

  function closeDialog(): void {
    setOpenDialog(null);
    deleteAccount.reset();
  }

  return (
    <>
      <CardGroup>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('settings.signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('settings.deleteAccount')}
          onPress={() => setOpenDialog('delete')}
        />
      </CardGroup>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        icon="log-out-outline"
        title={t('settings.signOutTitle')}
        message={
          pendingDayCount > 0
            ? t('settings.signOutPending', { count: pendingDayCount })
            : t('settings.signOutMessage')
        }
        confirmLabel={t('settings.signOut')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        isDestructive
        icon="trash-outline"
        title={t('settings.deleteTitle')}
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteConfirm')}
        isLoading={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={closeDialog}
      >
        {deleteAccount.isError && (
          <Notice tone="error" message={getErrorMessage(deleteAccount.error)} />
        )}
      </ConfirmDialog>
    </>
  );
}
