import type { TrackPoint } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveTime } from '../../hooks/track/useLiveTime';
import { LARGE_TOUCH_TARGET_SIZE, TOUCH_TARGET_SIZE } from '../../theme';
import { FloatingPill, Touchable } from '../ui';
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
      accessibilityLabel={t(`track.gps.labels.${quality}`)}
    />
  );
}

/** It looks like the other pills, with a touch area for gloves around it. */
export function SosPill({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('track.emergency.openLabel')} onPress={onPress} style={styles.sos}>
      <View aria-hidden>
        <FloatingPill color="error" label={t('track.emergency.open')} />
      </View>
    </Touchable>
  );
}

const TOUCH_MARGIN = (LARGE_TOUCH_TARGET_SIZE - TOUCH_TARGET_SIZE) / 2;

const styles = StyleSheet.create({
  sos: { padding: TOUCH_MARGIN, margin: -TOUCH_MARGIN },
});
