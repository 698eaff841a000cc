import type { TrackPoint } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveTime } from '../../hooks/track/useLiveTime';
import { useTheme } from '../../hooks/useTheme';
import {
  FLOATING_SHADOW,
  LARGE_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { FloatingPill, Icon, Touchable } from '../ui';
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

/** Its touch area for gloves extends to the screen's edge, away from the SOS pill. */
export function SettingsPill({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('settings.title')} onPress={onPress} style={styles.settings}>
      <View style={[styles.circle, { backgroundColor: colors.surface }]}>
        <Icon name="settings-outline" size={22} />
      </View>
    </Touchable>
  );
}

const TOUCH_MARGIN = (LARGE_TOUCH_TARGET_SIZE - TOUCH_TARGET_SIZE) / 2;

const styles = StyleSheet.create({
  sos: { padding: TOUCH_MARGIN, margin: -TOUCH_MARGIN },
  settings: {
    paddingVertical: TOUCH_MARGIN,
    marginVertical: -TOUCH_MARGIN,
    paddingLeft: spacing.xs,
    marginLeft: -spacing.xs,
    paddingRight: spacing.lg,
    marginRight: -spacing.lg,
  },
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
