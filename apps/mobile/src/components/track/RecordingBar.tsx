import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useElapsedTimer } from '../../hooks/track/useElapsedTimer';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';
import { FLOATING_SHADOW, radii, spacing } from '../../theme';
import { Figure, Icon, IconButton, Text, Touchable } from '../ui';

const BAR_HEIGHT = 56;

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
  const { recorder } = useServices();
  const status = useRecordingState((state) => state.status);
  if (status === 'loading' || status === 'idle' || status === 'otherAccount') return null;
  const label = t(`track.status.${status}`);
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <Touchable
          aria-label={t('track.bar.label', { status: label })}
          onPress={onPress}
          style={styles.summary}
          testID="recording-bar"
        >
          <Icon name={STATUS_ICONS[status]} size={24} color="onPrimary" />
          <View style={styles.texts}>
            <Text variant="caption" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <BarFigures />
          </View>
          {status !== 'recording' && status !== 'paused' && (
            <Icon name="chevron-forward" size={18} color="onPrimary" />
          )}
        </Touchable>
        {status === 'recording' && (
          <IconButton
            variant="primary"
            size={BAR_HEIGHT}
            icon="pause"
            label={t('track.bar.pause')}
            onPress={() => recorder.pause()}
          />
        )}
        {status === 'paused' && (
          <IconButton
            variant="primary"
            size={BAR_HEIGHT}
            icon="play"
            label={t('track.bar.resume')}
            onPress={() => recorder.resume()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { padding: spacing.sm, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: BAR_HEIGHT,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
}));
