import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import type { SavedSession } from '../../services/journal';
import { Notice } from '../ui';

const EXPLAINED_CODES = [
  'invalid_track',
  'empty_track',
  'too_many_points',
  'invalid_image',
  'photo_unreadable',
  'too_many_photos',
] as const;

/** Says that a day is waiting to upload, or why the server refused it. */
export function UploadNotice({
  sessions,
}: {
  sessions: readonly SavedSession[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { journalSync } = useServices();
  const user = useUser();
  const retry = useMutation({
    mutationFn: (userId: string) => journalSync.retryRejectedUploads(userId),
  });
  const rejectionCode = sessions.find((session) => session.rejectionCode !== null)?.rejectionCode;

  if (rejectionCode && user) {
    const code = EXPLAINED_CODES.find((explained) => explained === rejectionCode) ?? 'other';
    return (
      <Notice
        tone="error"
        message={t(`journal.upload.rejections.${code}`)}
        action={{ label: t('common.retry'), onPress: () => retry.mutate(user.id) }}
      />
    );
  }
  if (sessions.every(({ uploadState }) => uploadState === 'uploaded')) return null;
  return (
    <Notice tone="neutral" icon="cloud-upload-outline" message={t('journal.upload.dayPending')} />
  );
}
