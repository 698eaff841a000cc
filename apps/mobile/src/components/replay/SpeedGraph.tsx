import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useReplayMinute, type ReplayPlayer } from '../../hooks/replay/useReplay';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { sampleSpeeds } from '../../services/replay/replayTimeline';
import { radii } from '../../theme';
import { ChartCanvas } from '../session/ChartCanvas';

const SAMPLE_COUNT = 160;
const DOT_SIZE = 10;
/** One swipe of a screen reader moves the replay by this share of its length. */
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Curve {
  speedsKmh: number[];
  height: number;
  scaleY(speedKmh: number): number;
  /** The curve's value at `progress`, from 0 to 1. */
  getSpeedKmh(progress: number): number;
}

const SpeedCurve = memo(function SpeedCurve({ curve }: { curve: Curve }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSpeed } = useFormatters();
  const { speedsKmh, height, scaleY } = curve;
  return (
    <ChartCanvas
      label={t('replay.graph', { speed: formatSpeed(Math.max(...speedsKmh)).text })}
      height={height}
    >
      {({ width, areaFill }) => {
        const createArea = area<number>(
          (_, index) => (index / (SAMPLE_COUNT - 1)) * width,
          height,
          scaleY,
        ).curve(curveMonotoneX);
        return (
          <>
            <Path d={createArea(speedsKmh) ?? ''} fill={areaFill} />
            <Path
              d={createArea.lineY1()(speedsKmh) ?? ''}
              fill="none"
              stroke={colors.primary}
              strokeWidth={1.75}
              strokeLinejoin="round"
            />
          </>
        );
      }}
    </ChartCanvas>
  );
});

function Cursor({
  player,
  curve,
  width,
}: {
  player: ReplayPlayer;
  curve: Curve;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const progress = useStore(
    player.store,
    ({ positionMs }) => positionMs / player.timeline.durationMs,
  );
  return (
    <View style={[styles.cursor, { transform: [{ translateX: progress * width }] }]}>
      <View
        style={[
          styles.dot,
          { transform: [{ translateY: curve.scaleY(curve.getSpeedKmh(progress)) }] },
        ]}
      />
    </View>
  );
}

interface SpeedGraphProps {
  player: ReplayPlayer;
  timeZone: string;
  height: number;
}

/** The speed over the whole replay. Touching or dragging it moves the replay. */
export function SpeedGraph({ player, timeZone, height }: SpeedGraphProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { timeline, store } = player;
  const { seekTo, setIsScrubbing } = store.getState();
  const [width, setWidth] = useState(0);
  const percent = useStore(store, ({ positionMs }) =>
    Math.round((100 * positionMs) / timeline.durationMs),
  );
  const minuteT = useReplayMinute(player);

  const curve = useMemo((): Curve => {
    const speedsKmh = sampleSpeeds(timeline, SAMPLE_COUNT);
    const scaleY = scaleLinear([0, Math.max(...speedsKmh)], [height - DOT_SIZE / 2, DOT_SIZE / 2]);
    const progresses = speedsKmh.map((_, index) => index / (SAMPLE_COUNT - 1));
    return { speedsKmh, height, scaleY, getSpeedKmh: scaleLinear(progresses, speedsKmh) };
  }, [timeline, height]);

  const scrub = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(width > 0)
        .minDistance(0)
        .onBegin(({ x }) => {
          setIsScrubbing(true);
          seekTo((x / width) * timeline.durationMs);
        })
        .onUpdate(({ x }) => seekTo((x / width) * timeline.durationMs))
        .onFinalize(() => setIsScrubbing(false)),
    [width, timeline, seekTo, setIsScrubbing],
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekTo(store.getState().positionMs + direction * ACCESSIBILITY_STEP * timeline.durationMs);
  }

  return (
    <GestureDetector gesture={scrub}>
      <View
        accessible
        // With `role="slider"`, iOS sets no trait and VoiceOver offers no increment.
        accessibilityRole="adjustable"
        aria-label={t('replay.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={formatTime(minuteT, timeZone)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <SpeedCurve curve={curve} />
        <Cursor player={player} curve={curve} width={width} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.onSurface,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: 1 - DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onSurface,
  },
}));
