import type { TrackPoint } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveTime } from '../../hooks/track/useLiveTime';
import { FloatingPill } from '../ui';
import { getGpsQuality } from './gpsQuality';

const GPS_COLORS = {
  good: 'success',
  searching: 'onSurfaceVariant',
  weak: 'warning',
  lost: 'error',
} as const;

export function GpsPill({ point }: { point: TrackPoint | null }): ReactElement {
  const { t } = useTranslation();
  const quality = getGpsQuality(point, useLiveTime());
  return (
    <FloatingPill
      icon="locate-outline"
      iconColor={GPS_COLORS[quality]}
      label={t(`track.gps.${quality}`)}
      accessibilityLabel={t(quality === 'good' ? 'track.gps.goodLabel' : `track.gps.${quality}`)}
    />
  );
}

export function SosPill({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingPill
      color="error"
      label={t('track.emergency.open')}
      accessibilityLabel={t('track.emergency.openLabel')}
      onPress={onPress}
    />
  );
}
