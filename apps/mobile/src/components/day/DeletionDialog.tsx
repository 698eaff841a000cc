import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deletion } from '../../hooks/journal/useDeletion';
import { ConfirmDialog, Notice } from '../ui';

interface DeletionDialogProps {
  subject: 'day' | 'photo';
  deletion: Deletion;
}

export function DeletionDialog({ subject, deletion }: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={deletion.target !== null}
      isDestructive
      icon="trash-outline"
      title={t(`journal.${subject}.deleteTitle`)}
      message={t(`journal.${subject}.deleteMessage`)}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      onConfirm={deletion.confirm}
      onCancel={deletion.cancel}
    >
      {deletion.hasFailed && <Notice tone="error" message={t('journal.day.deleteFailed')} />}
    </ConfirmDialog>
  );
}
