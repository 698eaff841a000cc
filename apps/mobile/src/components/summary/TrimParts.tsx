import Slider from '@react-native-community/slider';
import type { AnalyzedSession, TimeRange } from '@traccia/domain/tracking';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TRIM_STEP_MS } from '../../hooks/session/useTrim';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { applyOpacity, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AltitudeProfile } from '../session/AltitudeProfile';
import { createProfile } from '../session/profileData';
import { Figure, IconButton, Row, Text } from '../ui';

interface TrimProfileProps {
  untrimmed: AnalyzedSession;
  fullRange: TimeRange;
  range: TimeRange;
}

/** The whole recording over time, with the parts outside `range` dimmed. */
export function TrimProfile({
  untrimmed,
  fullRange,
  range,
}: TrimProfileProps): ReactElement | null {
  const styles = useStyles();
  const profile = useMemo(() => createProfile([untrimmed], untrimmed.segments), [untrimmed]);
  if (!profile) return null;
  return (
    <View style={styles.profile}>
      <AltitudeProfile profile={profile} height={64} />
      <View style={[StyleSheet.absoluteFill, styles.masks]}>
        <View style={[styles.mask, { flex: range.startT - fullRange.startT }]} />
        <View style={[styles.selection, { flex: range.endT - range.startT }]} />
        <View style={[styles.mask, { flex: fullRange.endT - range.endT }]} />
      </View>
    </View>
  );
}

interface TrimSliderProps {
  edge: 'start' | 'end';
  valueT: number;
  fullRange: TimeRange;
  range: TimeRange;
  timeZone: string;
  onChange(t: number): void;
}

export function TrimSlider({
  edge,
  valueT,
  fullRange,
  range,
  timeZone,
  onChange,
}: TrimSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const label = t(`session.trim.${edge}`);
  const isStart = edge === 'start';
  // The native slider holds a 32-bit float, so it counts steps and not epoch milliseconds.
  const countSteps = (stepT: number): number =>
    Math.ceil((stepT - fullRange.startT) / TRIM_STEP_MS);

  return (
    <View>
      <Row>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon="remove"
          label={t('session.trim.earlier', { edge: label })}
          isDisabled={valueT <= fullRange.startT}
          onPress={() => onChange(valueT - TRIM_STEP_MS)}
        />
        <View style={styles.time}>
          <Figure value={formatTime(valueT, timeZone)} testID={`trim-${edge}`} />
        </View>
        <IconButton
          icon="add"
          label={t('session.trim.later', { edge: label })}
          isDisabled={valueT >= fullRange.endT}
          onPress={() => onChange(valueT + TRIM_STEP_MS)}
        />
      </Row>
      <Slider
        aria-label={label}
        aria-valuenow={countSteps(valueT)}
        aria-valuetext={formatTime(valueT, timeZone)}
        style={styles.slider}
        step={1}
        maximumValue={countSteps(fullRange.endT)}
        lowerLimit={isStart ? undefined : countSteps(range.startT) + 1}
        upperLimit={isStart ? countSteps(range.endT) - 1 : undefined}
        value={countSteps(valueT)}
        minimumTrackTintColor={isStart ? colors.outline : colors.primary}
        maximumTrackTintColor={isStart ? colors.primary : colors.outline}
        thumbTintColor={colors.primary}
        onValueChange={(stepCount) => onChange(fullRange.startT + stepCount * TRIM_STEP_MS)}
        testID={`trim-${edge}-slider`}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  profile: { paddingVertical: spacing.xs },
  masks: { flexDirection: 'row', pointerEvents: 'none' },
  mask: { backgroundColor: applyOpacity(colors.background, 0.75) },
  selection: {
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: spacing.sm,
  },
  label: { flex: 1 },
  time: { minWidth: 64, alignItems: 'center' },
  slider: { height: TOUCH_TARGET_SIZE },
}));
