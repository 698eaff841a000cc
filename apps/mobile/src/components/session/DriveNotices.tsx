import type { Segment } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { NoticeCard } from './NoticeCard';

interface DriveNoticesProps {
  segments: readonly Segment[];
  timeZone: string;
  onPress?(): void;
}

export function DriveNotices({ segments, timeZone, onPress }: DriveNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormatters();
  return (
    <>
      {segments
        .filter(({ type }) => type === 'vehicle')
        .map(({ startT, endT, distanceM }) => (
          <NoticeCard
            key={startT}
            icon="car-outline"
            title={t('session.drive.title')}
            detail={t('session.drive.detail', {
              start: formatTime(startT, timeZone),
              end: formatTime(endT, timeZone),
              distance: formatDistance(distanceM).text,
            })}
            onPress={onPress}
          />
        ))}
    </>
  );
}
