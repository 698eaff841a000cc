import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';
import type { MapPadding } from '../../platform/map';
import { applyOpacity, mapColors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** The edges of a full-bleed map that its `MapToolbar` and `MapPanel` cover. */
export function useMapPadding(): MapPadding {
  const insets = useSafeAreaInsets();
  return {
    top: insets.top + spacing.sm + TOUCH_TARGET_SIZE,
    right: spacing.xl,
    bottom: radii.sheet + spacing.sm,
    left: spacing.xl,
  };
}

/** Keeps the status bar legible over a screen's map, which is light in both themes. */
export function MapStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

/** The floating controls along the top of a full-bleed map. */
export function MapToolbar({
  leading,
  trailing,
}: {
  leading: ReactNode;
  trailing?: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[toolbarStyles.toolbar, { top: insets.top + spacing.sm }]}>
      <View style={[toolbarStyles.group, toolbarStyles.leading]}>{leading}</View>
      <View style={toolbarStyles.group}>{trailing}</View>
    </View>
  );
}

/** The sheet that follows a map and overlaps its bottom edge. */
export function MapPanel({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, style]}>{children}</View>;
}

const toolbarStyles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', gap: spacing.sm },
  leading: { flexShrink: 1 },
});

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    marginTop: -radii.sheet,
    padding: spacing.lg,
    gap: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -6px 8px -4px ${applyOpacity(mapColors.label, 0.18)}`,
  },
}));
