import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ApiError } from '../../services/api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Content that could not load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const isCausedByOffline = !isOnline && error instanceof ApiError;
  return (
    <EmptyState
      icon={isCausedByOffline ? 'cloud-offline' : 'alert-circle'}
      tone="warning"
      title={t(isCausedByOffline ? 'common.errors.offlineTitle' : 'common.errors.loadTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
