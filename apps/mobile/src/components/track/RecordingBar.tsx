import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useElapsedTimer } from '../../hooks/track/useElapsedTimer';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { FLOATING_SHADOW, radii, spacing } from '../../theme';
import { Figure, Icon, Text, Touchable } from '../ui';

const STATUS_ICONS = {
  recording: 'material:ski',
  paused: 'pause',
  interrupted: 'alert-circle',
  stopped: 'flag',
} as const;

function BarFigures(): ReactElement {
  const { formatHeight } = useFormatters();
  const timer = useElapsedTimer();
  const verticalM = useRecordingState(
    ({ live, summary }) => (live ?? summary?.analysis)?.stats.verticalM ?? 0,
  );
  return (
    <Figure value={`${timer} · ${formatHeight(verticalM).text}`} size={22} color="onPrimary" />
  );
}

/** Leads back to Track from the other tabs while a session is unsaved. */
export function RecordingBar({ onPress }: { onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useRecordingState((state) => state.status);
  if (status === 'loading' || status === 'idle' || status === 'otherAccount') return null;
  const label = t(`track.status.${status}`);
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('track.bar.label', { status: label })}
        onPress={onPress}
        style={styles.bar}
        testID="recording-bar"
      >
        <Icon name={STATUS_ICONS[status]} size={24} color="onPrimary" />
        <View style={styles.texts}>
          <Text variant="caption" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <BarFigures />
        </View>
        <Icon name="chevron-forward" size={18} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { padding: spacing.sm, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1 },
}));
