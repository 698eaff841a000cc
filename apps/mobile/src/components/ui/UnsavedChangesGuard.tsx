import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** The form was saved, so the screen closes without a question. */
  isFinished: boolean;
}

/** Asks before the user leaves a form screen with unsaved changes. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setExitAction(data.action));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ConfirmDialog
      isVisible={exitAction !== null}
      isDestructive
      icon="create-outline"
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keepEditing')}
      onConfirm={() => {
        setExitAction(null);
        if (exitAction) navigation.dispatch(exitAction);
      }}
      onCancel={() => setExitAction(null)}
    />
  );
}
