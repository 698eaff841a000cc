import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** When the cached content was current, in epoch milliseconds. */
  updatedT: number;
  timeZone?: string;
  onRetry(): void;
}

/** Marks cached content that could not be refreshed. */
export function OfflineNotice({ updatedT, timeZone, onRetry }: OfflineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const time = useFormatters().formatRecentTime(updatedT, timeZone);
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t(isOnline ? 'common.refreshFailed' : 'common.offlineSince', { time })}
      action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
