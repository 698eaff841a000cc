import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { CardGroup } from './Card';

/** The pulsing container of a loading state. Fill it with blocks in the shape of the content. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = Math.min(height / 4, radii.card);
  return <View style={{ height, width, borderRadius, backgroundColor: colors.surfaceVariant }} />;
}

/** A card of list rows, each with a picture and two lines. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <CardGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock height={52} width={52} />
          <View style={styles.lines}>
            <SkeletonBlock height={16} width="60%" />
            <SkeletonBlock height={12} width="40%" />
          </View>
        </View>
      ))}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
