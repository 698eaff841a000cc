import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  /** `null` shows the unavailable state. */
  uri: string | null;
  label: string;
  /** A sideways swipe while not zoomed: 1 for the next image, -1 for the previous one. */
  onSwipe(step: number): void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAt(targetScale: number): void {
    const overflowRatio = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAt(scale.get()));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      settleAt(scale.get());
      if (isSwipe) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => settleAt(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    }),
    [offsetX, offsetY, scale],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>
          {uri === null || hasFailed ? (
            <>
              <Icon name="image-outline" size={44} color="onSurfaceVariant" />
              <Text color="onSurfaceVariant">{t('common.imageUnavailable')}</Text>
            </>
          ) : (
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              contentFit="contain"
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
